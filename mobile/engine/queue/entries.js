import { ENTITIES } from '../../../domain/sync/entities.js';

// An entry of the queue is one change: `{seq, id, action, entity, recordId, fields, state, stamp, at, …}`, with the
// `siteId`, `gaugeId` and `readingId` that its record lies under.
//   action  create, edit, delete, or upload (a photo)
//   state   waiting; unsure (its time must be confirmed); refused (see `error`);
//           sent (acknowledged, but its effect has not come back in the feed yet)
//   trueAt  its time by the server's clock, once that is settled
//   replayed  acknowledged once, and queued again after a restore
//   mayBeUnknown  a delete of a record that the server may never have heard of

export const creates = ({ action }) => action === 'create' || action === 'upload';
export const isUnsent = ({ state }) => state !== 'sent';
export const isRefused = ({ state }) => state === 'refused';
export const isStuck = ({ state }) => state === 'refused' || state === 'unsure';
export const isUpload = ({ action }) => action === 'upload';

const lineage = ({ recordId, readingId, gaugeId, siteId }) => [recordId, readingId, gaugeId, siteId];

/** Whether the entry is about this record, or about anything on it. */
export const isUnder = (entry, recordId) => lineage(entry).includes(recordId);

/** Whether the entry can only be applied once one of these records exists. */
export function needsAnyOf(entry, recordIds) {
  if (recordIds.size === 0) return false;
  const { references, mentions } = ENTITIES[entry.entity];
  const named = [...references, ...mentions].flatMap(({ idsIn }) => idsIn(entry.fields));
  return [...lineage(entry), ...named].some((id) => recordIds.has(id));
}

/** The waiting entries that cannot go, because a record that they need was refused or waits for the user. */
export function blockedEntries(queue) {
  const held = new Set();
  const blocked = new Set();
  for (const entry of queue) {
    if (entry.state === 'waiting' && needsAnyOf(entry, held)) blocked.add(entry);
    if ((blocked.has(entry) || isStuck(entry)) && entry.action === 'create') held.add(entry.recordId);
  }
  return blocked;
}

export function readyChanges(queue) {
  const blocked = blockedEntries(queue);
  return queue.filter((entry) => entry.state === 'waiting' && !isUpload(entry) && !blocked.has(entry));
}

export function nextUpload(queue) {
  const unborn = queue.filter((entry) => entry.action === 'create' && isUnsent(entry));
  const unbornIds = new Set(unborn.map(({ recordId }) => recordId));
  const ready = queue.filter((entry) => isUpload(entry) && entry.state === 'waiting' && !needsAnyOf(entry, unbornIds));
  // A photo that keeps failing lets the others go first.
  return ready.sort((a, b) => (a.attempts ?? 0) - (b.attempts ?? 0))[0];
}

export const waitingAgain = ({ error, attempts, ...entry }) => ({ ...entry, state: 'waiting' });

/**
 * What later deletes have made pointless: uploads, and stuck changes with all that waits on them. A delete that so
 * cancels its record's creation still goes, since a lost reply may hide that the server has the record.
 */
export function supersession(queue) {
  const remove = new Set();
  const put = [];
  for (const deletion of queue.filter((entry) => entry.action === 'delete' && !isRefused(entry))) {
    const cancelled = new Set();
    for (const entry of queue.filter((other) => other.seq < deletion.seq && isUnder(other, deletion.recordId))) {
      if (!isUpload(entry) && !isStuck(entry) && !needsAnyOf(entry, cancelled)) continue;
      remove.add(entry);
      if (creates(entry)) cancelled.add(entry.recordId);
    }
    if (cancelled.has(deletion.recordId)) put.push({ ...deletion, mayBeUnknown: true });
  }
  return { put, remove: [...remove] };
}
