import { groupBy } from '../../../domain/collections.js';
import { REFUSED_WITH_GROUP } from '../../../domain/sync/protocol.js';
import { toMs } from '../../../domain/time.js';
import { isRefused, needsAnyOf } from '../queue/entries.js';
import { refuseLostEdits } from '../stranded.js';

/** A refused edit must not return later and undo a newer edit of the same fields that has been applied. */
function withoutOverridden(entry, laterEdits) {
  const overridden = (name) => laterEdits.some(({ seq, fields }) => seq > entry.seq && name in fields);
  return { ...entry, fields: Object.fromEntries(Object.entries(entry.fields).filter(([name]) => !overridden(name))) };
}

function judge(queue, batch, reply, { addedIds, siteIds }) {
  const results = new Map(reply.results.map((result) => [result.id, result]));
  const times = new Map(batch.map(({ id, trueAt }) => [id, trueAt]));
  const refusedIds = new Set();

  return queue.map((entry) => {
    const result = times.has(entry.id) && results.get(entry.id);
    if (!result) return entry;
    const timed = { ...entry, trueAt: times.get(entry.id), at: times.get(entry.id) };
    if (result.status === 'applied') return { ...timed, state: 'sent' };

    // It is not at fault if what it needs was refused, or has only just turned up.
    const blameless =
      result.error.code === REFUSED_WITH_GROUP || needsAnyOf(entry, refusedIds) || needsAnyOf(entry, addedIds);
    if (entry.action === 'create') refusedIds.add(entry.recordId);
    if (blameless) return entry;

    // On a site that the user has lost, "not found" says nothing about the record.
    const nothingToDelete = entry.mayBeUnknown && result.error.code === 'not_found' && siteIds.includes(entry.siteId);
    return nothingToDelete ? { ...timed, state: 'sent' } : { ...timed, state: 'refused', error: result.error };
  });
}

/**
 * Marks the changes that a reply names. An acknowledged one leaves the queue once the feed has caught up, so that
 * its record is never missing from the screen, and is then kept in case the server is restored from a backup.
 */
export function takeResults(account, batch, reply, page) {
  return account.queue.update(async (queue) => {
    const answered = judge(queue, batch, reply, page);
    const judged = reply.more ? answered : await refuseLostEdits(account, answered);
    const sent = judged.filter(({ state }) => state === 'sent');
    const appliedTo = groupBy(sent, ({ recordId }) => recordId);
    const settled = reply.more ? [] : sent;

    const put = [];
    const remove = [...settled];
    judged.forEach((entry, index) => {
      if (isRefused(entry) && entry.action === 'edit' && appliedTo.has(entry.recordId)) {
        const rest = withoutOverridden(entry, appliedTo.get(entry.recordId));
        (Object.keys(rest.fields).length > 0 ? put : remove).push(rest);
      } else if (entry !== queue[index] && (reply.more || entry.state !== 'sent')) put.push(entry);
    });

    await account.db.kept.put(settled.map((entry) => ({ ...entry, confirmedAt: toMs(reply.serverTime) })));
    return { put, remove };
  });
}
