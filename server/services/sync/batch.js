import { distinct, groupBy, indexById } from '../../../domain/collections.js';
import { id as idSchema } from '../../../domain/schemas/fields.js';
import { ENTITIES } from '../../../domain/sync/entities.js';
import { locate, rowsWithValue } from '../../data/feed.js';
import { FEED_TABLES } from '../../data/feedTables.js';
import { gauges, gaugesOnSites } from '../../data/gauges.js';
import { rolesBySite } from '../access.js';
import { loadGaugeContext } from './gaugeRules.js';
import { referencesTo } from './references.js';

/** The records that a sync touches, as they were and as its changes have left them so far. */
class Batch {
  #entries = new Map();
  #steps = 0;
  #replaced = null;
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

  /** Takes a new row. A row that the batch gave out is never changed in place. */
  put(entity, row) {
    this.#replaced?.push([row.id, this.#entries.get(row.id)]);
    const { before = null, step = this.#steps++ } = this.#entries.get(row.id) ?? {};
    this.#entries.set(row.id, { entity, before, after: row, step });
  }

  /** Returns the function that undoes all that is put from now on. */
  checkpoint() {
    const replaced = (this.#replaced = []);
    const notes = this.history.length;
    return () => {
      this.history.length = notes;
      for (const [id, entry] of replaced.reverse()) {
        if (entry) this.#entries.set(id, entry);
        else this.#entries.delete(id);
      }
    };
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

  /** As `{entity, after}`, the records that these changes deleted. */
  deleted() {
    return [...this.#entries.values()].filter(
      ({ before, after }) => after.deletedAt !== null && before?.deletedAt == null,
    );
  }
}

function idsNamedBy(changes) {
  const named = new Set();
  for (const { entity, fields } of changes) {
    const { ancestorFields, references } = ENTITIES[entity];
    named.add(fields?.[ancestorFields[0]]);
    for (const { idsIn } of references) for (const id of idsIn(fields)) named.add(id);
  }
  const valid = [...named].map((value) => idSchema.safeParse(value).data).filter(Boolean);
  return [...new Set([...changes.map(({ recordId }) => recordId), ...valid])];
}

/** Loads and returns what the deletions among these changes bear on: records that refer to theirs, and a site's gauges. */
async function loadDependants(db, batch, changes) {
  const deletions = changes.filter(({ deleted, entity, recordId }) => deleted && batch.get(entity, recordId));
  const loaded = [];
  for (const [target, group] of groupBy(deletions, ({ entity }) => entity)) {
    const siteIds = group.map(({ recordId }) => batch.get(target, recordId).siteId);
    if (target === 'site') batch.load('gauge', await gaugesOnSites(db, siteIds));
    for (const { entity, field } of referencesTo(target)) {
      loaded.push(await rowsWithValue(db, FEED_TABLES[entity], field, siteIds));
      batch.load(entity, loaded.at(-1));
    }
  }
  return loaded.flat();
}

/** Locks the user's sites that these changes touch, and loads all that applying them needs. */
export async function loadBatch(transaction, userId, changes) {
  const { db } = transaction;
  const found = await locate(db, idsNamedBy(changes));
  const ownSiteIds = [...(await rolesBySite(db, userId, distinct(found, 'siteId'))).keys()];
  await transaction.lockSites(ownSiteIds);
  // Read again under the lock: the user may have been removed while waiting for it.
  const roles = await rolesBySite(db, userId, ownSiteIds);
  const batch = new Batch(transaction, userId, roles, found);

  const reachable = found.filter(({ siteId }) => roles.has(siteId));
  const siteOf = new Map(reachable.map(({ id, siteId }) => [id, siteId]));
  for (const [entity, group] of groupBy(reachable, (item) => item.entity)) {
    const rows = await FEED_TABLES[entity].byIds(db, distinct(group, 'id'));
    for (const row of rows) row.siteId = siteOf.get(row.id);
    batch.load(entity, rows);
  }

  const dependants = await loadDependants(db, batch, changes);
  const loaded = [...reachable.map(({ entity, id }) => batch.get(entity, id)).filter(Boolean), ...dependants];
  const missingGaugeIds = distinct(loaded, 'gaugeId').filter((id) => !batch.get('gauge', id));
  batch.load('gauge', await gauges.byIds(db, missingGaugeIds));
  await loadGaugeContext(db, batch, changes);
  return batch;
}
