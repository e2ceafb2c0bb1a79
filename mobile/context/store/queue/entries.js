import { groupBy } from '../../../database/groupBy.js';

// An entry of the queue is one change: `{seq, id, action, entity, recordId, fields, state, stamp, at, …}`, with the
// `siteId`, `gaugeId` and `readingId` that its record lies under.
//   action  create, edit, delete, or upload (a photo)
//   state   waiting; unsure (its time must be confirmed); refused (see `error`);
//           sent (acknowledged, but its effect has not come back in the feed yet)
//   trueAt  its time by the server's clock, once that is settled
//   replayed  acknowledged once, and queued again after a restore

export const creates = ({ action }) => action === 'create' || action === 'upload';
export const isUnsent = ({ state }) => state !== 'sent';
export const isRefused = ({ state }) => state === 'refused';
export const isUpload = ({ action }) => action === 'upload';

const lineage = ({ recordId, readingId, gaugeId, siteId }) => [recordId, readingId, gaugeId, siteId];

/** Whether the entry is about this record, or about anything on it. */
export const isUnder = (entry, recordId) => lineage(entry).includes(recordId);

/** Whether the entry can only be applied once one of these records exists. */
export function needsAnyOf(entry, recordIds) {
  if (recordIds.size === 0) return false;
  const { zoneId, replacements } = entry.fields;
  const steps = replacements?.flatMap(({ closingId, openingId }) => [closingId, openingId]) ?? [];
  return [...lineage(entry), zoneId, ...steps].some((id) => recordIds.has(id));
}

/** The waiting entries that cannot go, because a record that they need was refused or waits for the user. */
export function blockedEntries(queue) {
  const held = new Set();
  const blocked = new Set();
  for (const entry of queue) {
    if (entry.state === 'waiting' && needsAnyOf(entry, held)) blocked.add(entry);
    const stuck = blocked.has(entry) || isRefused(entry) || entry.state === 'unsure';
    if (stuck && entry.action === 'create') held.add(entry.recordId);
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

/** The entries that a later delete has made pointless: uploads, refusals, and all of a record that never got through. */
export function supersededEntries(queue) {
  const superseded = new Set();
  const byRecord = groupBy(queue, ({ recordId }) => recordId);
  for (const deletion of queue.filter((entry) => entry.action === 'delete' && !isRefused(entry))) {
    const neverStored = byRecord
      .get(deletion.recordId)
      .some((entry) => entry.action === 'create' && entry.state !== 'waiting' && isUnsent(entry) && !entry.replayed);
    for (const entry of queue) {
      if (entry.seq > deletion.seq || !isUnder(entry, deletion.recordId)) continue;
      if (neverStored || isUpload(entry) || (isRefused(entry) && !entry.replayed)) superseded.add(entry);
    }
  }
  return [...superseded];
}
