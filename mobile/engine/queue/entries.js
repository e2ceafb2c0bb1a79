import { ENTITIES } from '../../../domain/sync/entities.js';
import { inGroups } from '../../../domain/sync/protocol.js';

// An entry of the queue is one change: `{seq, id, action, entity, recordId, fields, state, stamp, at, …}`, with the
// `siteId`, `gaugeId` and `readingId` that its record lies under.
//   action  create, edit, delete, or upload (a record with its file, or another file for a record that it `replaces`)
//   state   waiting; unsure (its time must be confirmed); refused (see `error`);
//           sent (acknowledged, but its effect has not come back in the feed yet)
//   group   shared by neighbours that are stored, sent and applied all or none
//   needsNewerServer  it waits, because this server would drop part of it
//   unchanged  of an edited reading, its value and time before, to show if the reading has gone
//   fromExif  the photo's time is not by this device's clock
//   trueAt  its time by the server's clock, once that is settled
//   replayed  acknowledged once, and queued again after a restore
//   mayBeUnknown  a delete of a record that the server may never have heard of

export const creates = ({ action, replaces }) => action === 'create' || (action === 'upload' && !replaces);
export const isUnsent = ({ state }) => state !== 'sent';
export const isRefused = ({ state }) => state === 'refused';
export const isStuck = ({ state }) => state === 'refused' || state === 'unsure';
export const isUpload = ({ action }) => action === 'upload';
export const uploadedFileId = ({ recordId, fields }) => fields.fileId ?? recordId;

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

const fieldKeys = ({ recordId, fields }) => Object.keys(fields).map((name) => `${recordId} ${name}`);

/**
 * The waiting entries that must stay behind those that `staysBack`: the rest of their group, whatever needs a record
 * that they create, and later edits of the same fields, which they would undo by arriving afterwards.
 */
function entriesBehind(queue, staysBack) {
  const unborn = new Set();
  const pendingFields = new Set();
  const behind = new Set();
  const mustWait = (entry) =>
    needsAnyOf(entry, unborn) || (pendingFields.size > 0 && fieldKeys(entry).some((key) => pendingFields.has(key)));

  for (const group of inGroups(queue.filter(isUnsent))) {
    if (!group.some((entry) => staysBack(entry) || mustWait(entry))) continue;
    for (const entry of group) {
      if (creates(entry)) unborn.add(entry.recordId);
      if (entry.state !== 'waiting') continue;
      behind.add(entry);
      if (entry.action === 'edit') for (const key of fieldKeys(entry)) pendingFields.add(key);
    }
  }
  return behind;
}

const cannotGo = (entry) => isStuck(entry) || entry.needsNewerServer;

/** The waiting entries that cannot go until the user mends something, or the server is upgraded. */
export const blockedEntries = (queue) => entriesBehind(queue, cannotGo);

export function readyChanges(queue) {
  const behind = entriesBehind(queue, (entry) => cannotGo(entry) || isUpload(entry));
  return queue.filter((entry) => entry.state === 'waiting' && !behind.has(entry));
}

export function nextUpload(queue) {
  const unborn = new Set();
  const ready = [];
  for (const entry of queue.filter(isUnsent)) {
    if (isUpload(entry) && !cannotGo(entry) && !needsAnyOf(entry, unborn)) ready.push(entry);
    // One record's files go in their order.
    if (creates(entry) || isUpload(entry)) unborn.add(entry.recordId);
  }
  // A file that keeps failing lets the others go first.
  return ready.sort((a, b) => (a.attempts ?? 0) - (b.attempts ?? 0))[0];
}

export const waitingAgain = ({ error, attempts, ...entry }) => ({ ...entry, state: 'waiting' });

/** The entries that name this record, without it, as the server would leave them on its deletion. */
const withoutReferencesTo = (queue, recordId) =>
  queue.flatMap((entry) =>
    ENTITIES[entry.entity].references
      .filter(({ field, idsIn }) => field !== ENTITIES[entry.entity].goesWith && idsIn(entry.fields).includes(recordId))
      .map(({ field }) => ({ ...entry, fields: { ...entry.fields, [field]: null } })),
  );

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
      if (!isUpload(entry) && !cannotGo(entry) && !needsAnyOf(entry, cancelled)) continue;
      remove.add(entry);
      if (creates(entry)) cancelled.add(entry.recordId);
    }
    if (!cancelled.has(deletion.recordId)) continue;
    put.push({ ...deletion, mayBeUnknown: true }, ...withoutReferencesTo(queue, deletion.recordId));
  }
  return { put, remove: [...remove] };
}
