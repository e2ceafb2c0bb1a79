import { z } from 'zod';
import { id } from '../../domain/schemas/fields.js';
import { memberOf } from '../http/access.js';
import { queryCount, queryTime, readingKey, timeRange } from '../http/query.js';
import { conditionsAt } from '../services/conditions/lookUp.js';
import { listReadings } from '../services/readings/list.js';
import { chartSeries } from '../services/series/chart.js';

export function register(http, app) {
  const get = (name, summary, querystring, service) =>
    http.get(`/gauges/:id/${name}`, { config: memberOf('gauge'), schema: { summary, querystring } }, (request) =>
      service(app, request.record, request.query),
    );

  const page = timeRange.safeExtend({
    limit: queryCount(1000, 100),
    after: readingKey.optional(),
    readingId: id.optional().describe('Only this reading'),
  });
  get('readings', "A page of a gauge's readings, newest first", page, listReadings);
  const chart = timeRange.safeExtend({ points: queryCount(10_000, 500) });
  get('series', "Chart buckets of a gauge's approved readings", chart, chartSeries);
  get('conditions', 'Temperature and humidity at a gauge', z.object({ time: queryTime.optional() }), conditionsAt);
}
