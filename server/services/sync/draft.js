import { distinct, groupBy, indexById } from '../../../domain/collections.js';
import { id as idSchema } from '../../../domain/schemas/fields.js';
import { locate } from '../../data/feed.js';
import { FEED_TABLES } from '../../data/feedTables.js';
import { gauges, gaugesOnSites } from '../../data/gauges.js';
import { rolesBySite } from '../access.js';

const REFERENCES = ['siteId', 'zoneId', 'gaugeId', 'readingId'];

/** The records that a sync touches, as they were and as its changes have left them so far. */
class Draft {
  #entries = new Map();
  #steps = 0;
  history = [];

  constructor(transaction, userId, roles, found) {
    Object.assign(this, { now: transaction.now, userId, roles, found: indexById(found) });
  }

  /** Whether this is the very change that made its reading, earlier or in this sync. */
  madeReading({ id, recordId }) {
    return (this.found.get(recordId) ?? this.get('reading', recordId))?.changeId === id;
  }

  load(entity, rows) {
    for (const row of rows) {
      if (!this.#entries.has(row.id)) this.#entries.set(row.id, { entity, before: row, after: row });
    }
  }

  /** The record, if it is of this entity and on one of the user's sites. */
  get(entity, id) {
    const entry = this.#entries.get(id);
    return entry?.entity === entity ? entry.after : undefined;
  }

  isTaken(id) {
    return this.found.has(id) || this.#entries.has(id);
  }

  /** Takes a new row. A row that the draft gave out is never changed in place. */
  put(entity, row) {
    const { before = null, step = this.#steps++ } = this.#entries.get(row.id) ?? {};
    this.#entries.set(row.id, { entity, before, after: row, step });
  }

  #of(entity) {
    return [...this.#entries.values()].filter((entry) => entry.entity === entity);
  }

  all(entity) {
    return this.#of(entity).map(({ after }) => after);
  }

  /** As `{before, after, step}`: `before` is null for a new record, and `step` orders records by their first change. */
  changed(entity) {
    return this.#of(entity).filter(({ before, after }) => before !== after);
  }
}

function idsNamedBy(changes) {
  const references = new Set();
  for (const { fields } of changes) for (const name of REFERENCES) references.add(fields?.[name]);
  const valid = [...references].map((value) => idSchema.safeParse(value).data).filter(Boolean);
  return [...new Set([...changes.map(({ recordId }) => recordId), ...valid])];
}

/** Locks the user's sites that these changes touch, and loads all that applying them needs. */
export async function loadDraft(transaction, userId, changes) {
  const { db } = transaction;
  const found = await locate(db, Object.values(FEED_TABLES), idsNamedBy(changes));
  const ownSiteIds = [...(await rolesBySite(db, userId, distinct(found, 'siteId'))).keys()];
  await transaction.lockSites(ownSiteIds);
  // Read again under the lock: the user may have been removed while waiting for it.
  const roles = await rolesBySite(db, userId, ownSiteIds);
  const draft = new Draft(transaction, userId, roles, found);

  const reachable = found.filter(({ siteId }) => roles.has(siteId));
  const siteOf = new Map(reachable.map(({ id, siteId }) => [id, siteId]));
  for (const [entity, group] of groupBy(reachable, (item) => item.entity)) {
    const rows = await FEED_TABLES[entity].byIds(db, distinct(group, 'id'));
    for (const row of rows) row.siteId = siteOf.get(row.id);
    draft.load(entity, rows);
  }

  const children = reachable.map(({ entity, id }) => draft.get(entity, id)).filter(Boolean);
  const missingGaugeIds = distinct(children, 'gaugeId').filter((id) => !draft.get('gauge', id));
  draft.load('gauge', await gauges.byIds(db, missingGaugeIds));

  // Deleting a site or a zone depends on all the site's gauges.
  const emptied = changes.filter(({ entity, deleted }) => deleted && (entity === 'site' || entity === 'zone'));
  const emptiedSiteIds = emptied.map(({ recordId }) => siteOf.get(recordId)).filter(Boolean);
  if (emptiedSiteIds.length > 0) draft.load('gauge', await gaugesOnSites(db, emptiedSiteIds));
  return draft;
}
