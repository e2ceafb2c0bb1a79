import { groupBy } from '../../../../domain/collections.js';
import { withOrigins } from '../../../../domain/conditions.js';
import { ENTITIES } from '../../../../domain/sync/entities.js';
import { toIso } from '../../../../domain/time.js';
import { creates, isRefused, isUnsent } from '../../../engine/queue/entries.js';
import { createMemo, NONE } from './memo.js';

// What the user sees is the server's records with the queue laid over them. Neither is changed to get it.

/** What the server will make of a new record, before the fields that it was given. */
function newRecord(entry, userId) {
  const { entity, recordId, at } = entry;
  const { schema, initial, ancestorFields } = ENTITIES[entity];
  return {
    ...Object.fromEntries(Object.keys(schema.edit.shape).map((name) => [name, null])),
    ...schema.defaults,
    ...initial,
    ...Object.fromEntries(ancestorFields.map((name) => [name, entry[name]])),
    ...(entity === 'site' && { ownerId: userId }),
    ...(entity === 'reading' && { takenAt: toIso(at) }),
    entity,
    id: recordId,
    authorId: userId,
    createdAt: toIso(at),
    isNew: true,
  };
}

function overlay(stored, entries, userId) {
  let record = stored;
  for (const entry of entries) {
    if (entry.action === 'delete' && !isRefused(entry)) return undefined;
    const base = creates(entry) ? !record && newRecord(entry, userId) : record;
    if (base)
      record = {
        ...base,
        ...withOrigins(null, entry.fields),
        ...entry.fields,
        ...ENTITIES[entry.entity].schema.implied?.(base, entry.fields),
      };
  }
  if (!record) return undefined;
  const refused = entries.find(isRefused);
  if (refused) return { ...record, syncState: 'refused', refusal: { changeId: refused.id, ...refused.error } };
  return { ...record, syncState: entries.some(isUnsent) ? 'local' : 'synced' };
}

const rememberRecord = createMemo();

/** Id → record as the user sees it, for these stored records and these entries of the queue. */
export function overlaid(storedRecords, entries, userId) {
  const entriesOf = groupBy(entries, ({ recordId }) => recordId);
  const shown = new Map();
  const show = (id, stored) => {
    const own = entriesOf.get(id) ?? NONE;
    const record = rememberRecord(stored ?? own[0], own, () => overlay(stored, own, userId));
    entriesOf.delete(id);
    if (record) shown.set(id, record);
  };
  for (const stored of storedRecords) show(stored.id, stored);
  for (const id of entriesOf.keys()) show(id, undefined);
  return shown;
}
