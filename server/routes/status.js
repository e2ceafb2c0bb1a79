import { anyone } from '../http/access.js';
import { createHealthCheck, publicConfig } from '../services/status.js';

export function register(http, app) {
  http.get(
    '/health',
    { config: anyone, schema: { summary: 'Answers 200 when the server can save, else 503' } },
    createHealthCheck(app),
  );
  http.get('/config', { config: anyone, schema: { summary: 'Which outside services are set' } }, async () =>
    publicConfig(app),
  );
}
