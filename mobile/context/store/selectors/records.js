import { isOpenAlert } from '../../../../domain/alerts.js';
import { groupBy } from '../../../../domain/collections.js';
import { ENTITIES } from '../../../../domain/sync/entities.js';
import { mayManage, mayOwn } from '../../../../domain/roles.js';
import { createMemo, createSteadyLists, NONE } from './memo.js';
import { overlaid } from './overlay.js';

const rememberEntries = createMemo();
const rememberSiteEntries = createMemo();
const rememberRecords = createMemo();
const rememberIds = createMemo();
const rememberGroups = createMemo();
const steady = createSteadyLists();
const NO_RECORDS = {};

/** The entries for one entity. The list stays identical while they do, so saving a reading recomputes no site. */
function selectEntries({ queue }, entity) {
  const byEntity = rememberEntries(queue, NONE, () => groupBy(queue, (entry) => entry.entity));
  return steady(entity, byEntity.get(entity) ?? NONE);
}

// Keys under which an entity with nothing stored is remembered.
const emptyKeys = {};

/** Stays identical until a record comes or goes, so that a new reading does not recompute all that lies on gauges. */
const idsOf = (entity, records) =>
  records && rememberIds(records, NONE, () => steady(`${entity} ids`, [...records.keys()]));

function recordsIn(state, entity) {
  const stored = state.records.entities[entity] ?? NO_RECORDS;
  const entries = selectEntries(state, entity);
  const userId = state.session.user?.id;
  const sites = entity === 'site' ? null : selectRecords(state, 'site');
  // A guest's link is of no use without its gauge.
  const needsGauge = ENTITIES[entity].ancestors.includes('gauge') || entity === 'link';
  const gauges = needsGauge ? selectRecords(state, 'gauge') : null;

  const key = stored === NO_RECORDS ? (emptyKeys[entity] ??= {}) : stored;
  return rememberRecords(key, [entries, userId, idsOf('site', sites), idsOf('gauge', gauges)], () => {
    const records = overlaid(Object.values(stored), entries, userId);
    for (const { id, siteId, gaugeId } of records.values()) {
      if ((sites && !sites.has(siteId)) || (gauges && gaugeId && !gauges.has(gaugeId))) records.delete(id);
    }
    return records;
  });
}

const recordsByState = new WeakMap();

/** Id → record for a site-level entity. Whatever lies on a site or gauge that is gone is left out. */
export function selectRecords(state, entity) {
  if (!recordsByState.has(state)) recordsByState.set(state, {});
  return (recordsByState.get(state)[entity] ??= recordsIn(state, entity));
}

export const selectRecord = (state, entity, id) => selectRecords(state, entity).get(id);

/** The records of an entity whose `field` has this value, or all of them without a field. */
export function selectGroup(state, entity, field, value) {
  const records = selectRecords(state, entity);
  const byField = rememberGroups(records, NONE, () => ({}));
  byField[field] ??= groupBy(records.values(), (record) => record[field]);
  return byField[field].get(value) ?? NONE;
}

/** The queue's entries on one site. */
export const selectSiteEntries = ({ queue }, siteId) =>
  rememberSiteEntries(queue, NONE, () => groupBy(queue, (entry) => entry.siteId)).get(siteId) ?? NONE;

export function selectActor(state, siteId) {
  const userId = state.session.user?.id;
  const site = selectRecord(state, 'site', siteId);
  const member = selectGroup(state, 'member', 'siteId', siteId).find((one) => one.userId === userId);
  // A site made on this phone has no members until the server has seen it.
  const role = member?.role ?? (site ? (site.isNew ? 'owner' : 'member') : null);
  return { role, userId, mayManage: mayManage(role), mayOwn: mayOwn(role) };
}

export const selectOpenAlertCount = (state, field, id) =>
  selectGroup(state, 'alert', field, id).filter(isOpenAlert).length;
