import { z } from 'zod';
import { spreadOut } from '../../domain/collections.js';
import { memberOf } from '../http/access.js';
import { queryCount } from '../http/query.js';
import { analyseGauge } from '../services/analysis.js';

const EVERY_DAY = 100_000;

export function register(http, app) {
  const schema = {
    summary: 'Whether a gauge is moving, or only following the seasons',
    description: '`points` limits how many days are listed, and does not change the verdict.',
    querystring: z.object({ points: queryCount(EVERY_DAY, EVERY_DAY) }),
  };
  http.get('/gauges/:id/analysis', { config: memberOf('gauge'), schema }, async ({ record, query }) => {
    const analysis = await analyseGauge(app.db, record);
    return { ...analysis, points: spreadOut(analysis.points, query.points) };
  });
}
