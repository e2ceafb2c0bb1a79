import { sql } from 'kysely';
import { groupBy } from '../../domain/collections.js';
import { byTakenAt } from '../../domain/time.js';
import { builtOnce } from './builtOnce.js';
import { jsonListOf, tableOf } from './dialect.js';
import { defineFeedTable } from './table.js';

export const readings = defineFeedTable('reading', 'readings', {
  gaugeId: 'plain',
  takenAt: 'time',
  value: 'plain',
  asRead: 'plain',
  tempC: 'plain',
  tempOrigin: 'plain',
  humidityPct: 'plain',
  humidityOrigin: 'plain',
  source: 'plain',
  approval: 'plain',
  confidence: 'plain',
  comment: 'plain',
  commentShared: 'flag',
  visitId: 'plain',
  authorId: 'user',
  guestName: 'plain',
  edited: 'flag',
  // The change that made it, if a sync did.
  changeId: 'plain',
  createdAt: 'time',
});

/** Narrows a query on readings to those that count: in charts, latest values, rates, alerts and exports. */
export const counted = (query) => query.where('approval', '=', 'approved').where('deletedAt', 'is', null);

function pageQuery(query, gaugeId, { from, to, after, limit, newestFirst = false }) {
  const direction = newestFirst ? 'desc' : 'asc';
  let page = query.where('gaugeId', '=', gaugeId).orderBy('takenAt', direction).orderBy('id', direction).limit(limit);
  // Of two bounds on one side, SQLite would seek to either and scan from there, so only the nearer is given.
  if (from != null && (!after || newestFirst)) page = page.where('takenAt', '>=', from);
  if (to != null && (!after || !newestFirst)) page = page.where('takenAt', '<=', to);
  if (after) page = page.where(sql`("takenAt", "id")`, newestFirst ? '<' : '>', sql`(${after.takenAt}, ${after.id})`);
  return page;
}

/**
 * A page of a gauge's readings in time order. `from` and `to` are inclusive, and `after` is the last reading of the
 * page before. Pending and rejected readings come only with `anyApproval`, and deleted ones never.
 */
export function readingsPage(db, gaugeId, { anyApproval = false, ...page }) {
  const query = anyApproval ? readings.select(db).where('deletedAt', 'is', null) : counted(readings.select(db));
  return readings.all(pageQuery(query, gaugeId, page));
}

/** As `readingsPage`, with only what charts and rules need of each. */
export function pointsPage(db, gaugeId, page) {
  const query = db.selectFrom('readings').select(['id', 'takenAt', 'value', 'tempC', 'humidityPct']);
  return pageQuery(counted(query), gaugeId, page).execute();
}

/** As `readingsPage`, with only the columns that an export holds. */
export function exportPage(db, gaugeId, page) {
  const columns = ['id', 'takenAt', 'value', 'asRead', 'tempC', 'tempOrigin', 'humidityPct', 'source', 'comment'];
  return pageQuery(counted(db.selectFrom('readings').select(columns)), gaugeId, page).execute();
}

// Subqueries alone, each in the key's order: given a join or a sort, PostgreSQL may go through all of a gauge's readings.
const nearestToTargets = builtOnce((db, targets) => {
  // SQLite would plan the statement anew each time if its limit were a parameter.
  const one = counted(db.selectFrom('readings')).whereRef('readings.gaugeId', '=', 'target.gaugeId').limit(sql.lit(1));
  const nextTime = one.select('takenAt').whereRef('takenAt', '>', 'target.at').orderBy('takenAt');
  const lastUpTo = (time) =>
    one
      .select(jsonListOf(db, ['id', 'takenAt', 'value', 'asRead']).as('reading'))
      .where('takenAt', '<=', time)
      .orderBy('takenAt', 'desc')
      .orderBy('id', 'desc');
  return db
    .selectFrom(tableOf(db, 'target', { gaugeId: 'uuid', at: 'bigint' }, targets))
    .select(['gaugeId', lastUpTo(sql.ref('target.at')).as('before'), lastUpTo(nextTime).as('after')]);
});

/** The approved readings just before and just after each `{gaugeId, at}`, by gauge and in time order. */
export async function readingsAround(db, targets) {
  const found = new Map();
  for (const { gaugeId, before, after } of targets.length > 0 ? await nearestToTargets(db, targets) : []) {
    for (const json of [before, after].filter(Boolean)) {
      const [id, takenAt, value, asRead] = JSON.parse(json);
      found.set(id, { id, gaugeId, takenAt, value, asRead });
    }
  }
  return groupBy([...found.values()].sort(byTakenAt), ({ gaugeId }) => gaugeId);
}
