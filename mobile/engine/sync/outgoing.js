import { inGroups } from '../../../domain/sync/protocol.js';
import { needsNewerServer } from '../../../domain/sync/versions.js';
import { toIso } from '../../../domain/time.js';
import { keptPace, trueTime } from '../clock.js';

// Under the 1 MB that proxies accept by default, even if every character takes three bytes.
const MAX_BATCH_CHARACTERS = 300_000;

export const wireChange = ({ id, entity, recordId, action, fields, group, trueAt }) => ({
  id,
  group,
  entity,
  recordId,
  at: toIso(trueAt),
  ...(action === 'delete' ? { deleted: true } : { fields }),
});

const takesItsTime = ({ entity, action, fields }) => entity === 'reading' && action === 'create' && !fields.takenAt;

/** The next changes to send, with their times by the server's clock, and those whose time only the user can tell. */
export function nextBatch(ready, now, size) {
  const batch = [];
  const unsure = [];
  let characters = 0;
  for (const group of inGroups(ready)) {
    const timed = group.map((entry) => {
      const { at, sure } = entry.trueAt == null ? trueTime(entry.stamp, now) : { at: entry.trueAt, sure: true };
      if (!sure && takesItsTime(entry)) unsure.push({ ...entry, state: 'unsure', at: Math.round(at) });
      return { ...entry, trueAt: Math.round(at) };
    });
    characters += JSON.stringify(timed.map(wireChange)).length;
    const fits = characters <= MAX_BATCH_CHARACTERS && batch.length + timed.length <= size;
    if (!fits && batch.length > 0) break;
    batch.push(...timed);
  }
  return { batch, unsure };
}

/** This moment as an anchor, if the device's clock has not been set since the server's was last seen. */
export function presentAnchor(account) {
  const moment = account.now();
  return account.anchor && keptPace(account.anchor, moment) ? { ...moment, skew: account.anchor.skew } : null;
}

/** Marks the entries that a server at this protocol cannot take whole, and frees those that it can. Gives the queue. */
export function holdForProtocol(account, protocol) {
  if (!protocol) return account.queue.read();
  const isMarkedWrongly = (entry) =>
    entry.state === 'waiting' && needsNewerServer(entry, protocol) !== Boolean(entry.needsNewerServer);
  return account.queue.update((queue) => ({
    put: queue.filter(isMarkedWrongly).map((entry) => ({ ...entry, needsNewerServer: !entry.needsNewerServer })),
  }));
}
