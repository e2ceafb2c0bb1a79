import { MAX_CHANGES_PER_SYNC } from '../../../domain/limits.js';
import { inGroups } from '../../../domain/sync/protocol.js';
import { MINUTE, toIso, toMs } from '../../../domain/time.js';
import { offlineError } from '../../api/errors.js';
import { anchorAt, keptPace, serverTimeOf, trueTime } from '../clock.js';
import { readyChanges } from '../queue/entries.js';
import { takePage } from './feed.js';
import { readPlace } from './place.js';
import { takeResults } from './results.js';
import { startOver } from './restore.js';

// Under the 1 MB that proxies accept by default, even if every character takes three bytes.
const MAX_BATCH_CHARACTERS = 300_000;

// A page of a first sync is a few megabytes.
const TIMEOUT = 2 * MINUTE;

const wireChange = ({ id, entity, recordId, action, fields, group, trueAt }) => ({
  id,
  group,
  entity,
  recordId,
  at: toIso(trueAt),
  ...(action === 'delete' ? { deleted: true } : { fields }),
});

const takesItsTime = ({ entity, action, fields }) => entity === 'reading' && action === 'create' && !fields.takenAt;

/** The next changes to send, with their times by the server's clock, and those whose time only the user can tell. */
function nextBatch(ready, now) {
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
    const fits = characters <= MAX_BATCH_CHARACTERS && batch.length + timed.length <= MAX_CHANGES_PER_SYNC;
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

const isSyncReply = (reply) =>
  Array.isArray(reply?.results) && Array.isArray(reply.records) && reply.epoch != null && toMs(reply.serverTime) > 0;

/** One call of `POST /sync`. Returns whether another is needed. */
async function exchange(account) {
  const place = await readPlace(account);
  const ready = readyChanges(await account.queue.read());

  // After a restart or a change of the clock, the first call only learns the server's time.
  const now = presentAnchor(account);
  const { batch, unsure } = now ? nextBatch(ready, now) : { batch: [], unsure: [] };
  if (unsure.length > 0) {
    await account.queue.update((queue) => ({ put: unsure.filter(({ id }) => queue.some((entry) => entry.id === id)) }));
    return true;
  }

  const moment = now ?? account.now();
  const body = {
    deviceId: place.deviceId,
    sentAt: toIso(now ? serverTimeOf(now) : moment.wall),
    cursor: place.cursor,
    epoch: place.epoch,
    changes: batch.map(wireChange),
  };
  const reply = await account.client().call('POST', '/sync', body, { timeout: TIMEOUT });
  if (!isSyncReply(reply)) throw offlineError();
  account.anchor = anchorAt(moment, toMs(reply.serverTime));

  if (place.epoch !== null && reply.epoch !== place.epoch) {
    await startOver(account, place, reply.epoch);
    return true;
  }
  const page = await takePage(account, place, reply);
  const queue = await takeResults(account, batch, reply, page);
  if (!batch.every(({ id }) => reply.results.some((result) => result.id === id))) throw offlineError();
  return reply.more || readyChanges(queue).length > 0;
}

/** Sends every change that can go, and pulls until the phone is up to date. Photos go separately. */
export async function exchangeAll(account) {
  while (await account.lock('sync', () => exchange(account)));
}
