import { createAction } from '@reduxjs/toolkit';
import { groupBy } from '../../../../domain/collections.js';
import { ENTITIES, siteIdOf } from '../../../../domain/sync/entities.js';
import { isGaugeDetail } from '../../../database/records.js';
import { accountClosed } from './session.js';

// What the server has said, without the queue. Written by hand, since Immer would walk and freeze thousands of records.

export const recordsArrived = createAction('recordsArrived');
export const sitesRemoved = createAction('sitesRemoved');
export const gaugesLoaded = createAction('gaugesLoaded');
export const loggedPageArrived = createAction('loggedPageArrived');

const initialState = {
  /** Entity → id → record. */
  entities: {},
  /** Gauge id → id → reading, reply or photo, for the gauges that have been opened. */
  details: {},
  /** Gauge id → `{readings, next, total}`: the pages fetched of readings that the feed does not carry. */
  logged: {},
  /** Site or gauge id → how many syncs have brought something for it. */
  revisions: {},
  /** Gauge id → `{revision, added}`: how often its history has changed, and the measurements added at its end since. */
  histories: {},
};

function merged(byId, records) {
  const next = { ...byId };
  for (const record of records) {
    if (!record.deleted) next[record.id] = record;
    // A sensor that moved leaves a tombstone on its old site, which must not remove it from the new one.
    else if (next[record.id]?.siteId === record.siteId) delete next[record.id];
  }
  return next;
}

const filtered = (byId, keep) => Object.fromEntries(Object.entries(byId).filter(([id, value]) => keep(value, id)));

function withoutGauges(state, gone) {
  if (gone.size === 0) return state;
  const stays = (value, gaugeId) => !gone.has(gaugeId);
  return { ...state, details: filtered(state.details, stays), logged: filtered(state.logged, stays) };
}

// Fewer than a page of readings, so that the phone holds them all and can add them to a chart by itself.
const MOST_ADDED = 50;
const HISTORY_FIELDS = [...Object.keys(ENTITIES.gauge.schema.edit.shape), 'firstTakenAt', 'verdict'];

/**
 * A sensor's message seldom changes what the server would say of its gauge's history. It counts as a change only once
 * the measurements added at the end come to a hundredth of it.
 */
function historyAfter({ revision, added } = { revision: 0, added: 0 }, before, record) {
  const changed = { revision: revision + 1, added: 0 };
  if (record.entity !== 'gauge' || !before?.latest || !record.latest) return changed;
  const growth = record.readingCount - before.readingCount;
  const isAtEnd = growth === 0 || (growth > 0 && record.latest.takenAt > before.latest.takenAt);
  const isFew = added + growth > 0 && added + growth < Math.min(MOST_ADDED, record.readingCount / 100);
  const isSame = (name) => JSON.stringify(record[name]) === JSON.stringify(before[name]);
  return isAtEnd && isFew && HISTORY_FIELDS.every(isSame) ? { revision, added: added + growth } : changed;
}

function historiesAfter({ histories, entities }, records) {
  const next = { ...histories };
  for (const record of records) {
    const gaugeId = (record.entity === 'gauge' && record.id) || (record.entity === 'reading' && record.gaugeId);
    if (gaugeId) next[gaugeId] = historyAfter(next[gaugeId], entities.gauge?.[gaugeId], record);
  }
  return next;
}

function arrive(state, records) {
  const kinds = groupBy(records, ({ entity }) => (isGaugeDetail(entity) ? 'detail' : entity));
  const next = { ...state, entities: { ...state.entities }, revisions: { ...state.revisions } };
  for (const [kind, arrived] of kinds)
    if (kind !== 'detail') next.entities[kind] = merged(state.entities[kind], arrived);

  for (const [gaugeId, arrived] of groupBy(kinds.get('detail') ?? [], (record) => record.gaugeId)) {
    if (state.details[gaugeId]) next.details = { ...next.details, [gaugeId]: merged(state.details[gaugeId], arrived) };
    if (state.logged[gaugeId]) {
      const inFeed = new Set(arrived.map(({ id }) => id));
      const readings = state.logged[gaugeId].readings.filter(({ id }) => !inFeed.has(id));
      next.logged = { ...next.logged, [gaugeId]: { ...state.logged[gaugeId], readings } };
    }
  }

  for (const record of records) {
    for (const id of [siteIdOf(record), record.entity === 'gauge' ? record.id : record.gaugeId]) {
      if (id) next.revisions[id] = (state.revisions[id] ?? 0) + 1;
    }
  }
  next.histories = historiesAfter(state, records);
  const deletedGauges = kinds.get('gauge')?.filter(({ deleted }) => deleted);
  return withoutGauges(next, new Set(deletedGauges?.map(({ id }) => id)));
}

function removeSites(state, siteIds) {
  const gone = new Set(siteIds);
  const entities = Object.entries(state.entities).map(([entity, byId]) => [
    entity,
    filtered(byId, (record) => !gone.has(siteIdOf(record))),
  ]);
  const gauges = Object.values(state.entities.gauge ?? {}).filter(({ siteId }) => gone.has(siteId));
  return withoutGauges({ ...state, entities: Object.fromEntries(entities) }, new Set(gauges.map(({ id }) => id)));
}

export function recordsReducer(state = initialState, { type, payload }) {
  switch (type) {
    case recordsArrived.type:
      return arrive(state, payload);
    case sitesRemoved.type:
      return removeSites(state, payload);
    case gaugesLoaded.type: {
      const loaded = payload.map(([gaugeId, records]) => [gaugeId, merged({}, records)]);
      return { ...state, details: { ...state.details, ...Object.fromEntries(loaded) } };
    }
    case loggedPageArrived.type:
      return { ...state, logged: { ...state.logged, [payload.gaugeId]: payload.pages } };
    case accountClosed.type:
      return initialState;
    default:
      return state;
  }
}
