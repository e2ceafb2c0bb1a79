import { memberOf } from '../http/access.js';
import { analyseGauge } from '../services/analysis.js';

export function register(http, app) {
  http.get(
    '/gauges/:id/analysis',
    { config: memberOf('gauge'), schema: { summary: 'Whether a gauge is drifting or only following the seasons' } },
    ({ record }) => analyseGauge(app.db, record),
  );
}
