import { clockShift } from '../../../domain/sync/merge.js';
import { fieldErrors } from '../../../domain/schemas/fields.js';
import { changeSchema, inGroups, REFUSED_WITH_GROUP } from '../../../domain/sync/protocol.js';
import { EARLIEST_TIME } from '../../../domain/time.js';
import { appliedAmong, rememberApplied } from '../../data/appliedChanges.js';
import { invalidFields, Refusal } from '../../errors.js';
import { holdUser } from '../access.js';
import { hashSecret } from '../secrets.js';
import { transact } from '../transaction.js';
import { applyChange } from './applyChange.js';
import { commitBatch } from './commitBatch.js';
import { loadBatch } from './batch.js';

/** Each change with its time on the server's clock and its writer, or the refusal of a malformed one. */
function parseChanges(userId, { deviceId, sentAt, changes }, now) {
  const shift = sentAt ? clockShift(Date.parse(sentAt), now) : 0;
  // Names the device without naming the user, who may one day ask to be forgotten.
  const writer = hashSecret(`${userId} ${deviceId}`).slice(0, 8);
  return changes.map((given) => {
    const { data: change, error } = changeSchema.safeParse(given);
    if (error) return Object.assign(invalidFields(fieldErrors(error)), { group: given.group });
    change.at = Math.max(EARLIEST_TIME, Math.min(now, Date.parse(change.at) + shift));
    change.writer = writer;
    return change;
  });
}

function refusalOf(batch, change) {
  try {
    applyChange(batch, change);
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

const refusedWithGroup = () =>
  new Refusal(409, REFUSED_WITH_GROUP, 'A change that was saved with this one was refused');

/** Returns each change's refusal or null, and the ids to remember as `applied`. */
function applyAll(batch, changes, appliedBefore) {
  const applied = new Set();
  function applyOnce(change) {
    if (change instanceof Refusal) return change;
    if (appliedBefore.has(change.id) || applied.has(change.id) || batch.madeReading(change)) return null;
    const refusal = refusalOf(batch, change);
    // Most changes make a reading, which remembers its own change. That spares a write to a random page for each.
    if (!refusal && !batch.madeReading(change)) applied.add(change.id);
    return refusal;
  }
  function applyWhole(group) {
    const fresh = group.filter(({ id }) => !applied.has(id));
    const undo = batch.checkpoint();
    const refusals = group.map(applyOnce);
    if (!refusals.some(Boolean)) return refusals;
    undo();
    for (const { id } of fresh) applied.delete(id);
    return refusals.map((refusal) => refusal ?? refusedWithGroup());
  }
  const refusals = inGroups(changes).flatMap((group) => (group.length > 1 ? applyWhole(group) : applyOnce(group[0])));
  return { refusals, applied };
}

/** Applies a device's changes in their order, in one transaction. They are merged in memory and written in bulk. */
export async function pushChanges(app, userId, request) {
  if (request.changes.length === 0) return { results: [] };
  const parsed = parseChanges(userId, request, app.now());
  const wellFormed = parsed.filter((change) => !(change instanceof Refusal));

  return transact(app, async (transaction) => {
    // One user's syncs take turns, so a change sent twenty times at once is seen as applied by nineteen.
    await holdUser(transaction, userId);
    const ids = wellFormed.map(({ id }) => id);
    const appliedBefore = await appliedAmong(transaction.db, ids);
    const fresh = wellFormed.filter(({ id }) => !appliedBefore.has(id));
    const batch = await loadBatch(transaction, userId, fresh);

    const { refusals, applied } = applyAll(batch, parsed, appliedBefore);
    const results = request.changes.map(({ id }, index) =>
      refusals[index] ? { id, status: 'refused', error: refusals[index].toJSON() } : { id, status: 'applied' },
    );

    await commitBatch(transaction, batch);
    await rememberApplied(transaction.db, [...applied]);
    const deletedSites = batch.changed('site').filter(({ after }) => after.deletedAt !== null);
    return { results, transaction, deletedSiteIds: deletedSites.map(({ after }) => after.id) };
  });
}
