import { sql } from 'kysely';
import { alerts } from './alerts.js';

/** The limits that were passed up to `to`, and were not yet back inside before `from`. Newest first. */
export function breachesBetween(db, siteId, { from, to }) {
  const passedAt = sql`coalesce("takenAt", "createdAt")`;
  const query = alerts
    .select(db)
    .where('siteId', '=', siteId)
    .where('seq', 'is not', null)
    .where('kind', '=', 'threshold')
    .where('deletedAt', 'is', null)
    .where('withdrawnAt', 'is', null)
    .where(passedAt, '<=', to)
    .$if(from !== null, (all) => all.where((is) => is.or([is(passedAt, '>=', from), is('runEnd', '>=', from)])));
  return alerts.all(query.orderBy(passedAt, 'desc').orderBy('level', 'desc'));
}
