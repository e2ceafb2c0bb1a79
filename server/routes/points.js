import { memberOf } from '../http/access.js';
import { queryCount, timeRange } from '../http/query.js';
import { pointMovement } from '../services/readings/points.js';

export function register(http, app) {
  const schema = {
    summary: "A point's movement from its baseline, oldest first",
    description:
      'Each of `movements` is `{at, x, y}`, with `z` for three axes. For three studs it is `{at, opening, shear, warning}`: ' +
      "C's movement away from the line AB, and along it toward B. `warning` is `ab-changed`, `no-triangle` (both are " +
      'then null) or null. Readings within an hour of each other count as taken together. Pass `next` as `from` until it is null.',
    querystring: timeRange.safeExtend({ limit: queryCount(10_000, 10_000) }),
  };
  http.get('/points/:id/movement', { config: memberOf('point'), schema }, (request) =>
    pointMovement(app, request.record, request.query),
  );
}
