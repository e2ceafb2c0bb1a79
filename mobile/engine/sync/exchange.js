import { recordsOf } from '../../../domain/sync/compact.js';
import { PROTOCOL } from '../../../domain/sync/versions.js';
import { toIso, toMs } from '../../../domain/time.js';
import { offlineError } from '../../api/errors.js';
import { anchorAt, serverTimeOf } from '../clock.js';
import { isRefused, readyChanges, waitingAgain } from '../queue/entries.js';
import { NOWHERE, readBookmark, writeBookmark } from './bookmark.js';
import { takePage } from './feed.js';
import { holdForProtocol, nextBatch, presentAnchor, wireChange } from './outgoing.js';
import { takeResults } from './results.js';
import { startOver } from './restore.js';

// A download that is nearly done may finish, which keeps its connection too.
const DOWNLOAD_GRACE = 1000;

const AGAIN = { unsent: true, more: true };

const isSyncReply = (reply) =>
  Array.isArray(reply?.results) &&
  Array.isArray(reply.records ?? reply.tables) &&
  reply.epoch != null &&
  toMs(reply.serverTime) > 0;

/** While changes wait, a call asks for little more than their own effects: each one's record, and its gauge. */
function pageLimit(account, ready, batch) {
  if (ready.length === 0) return account.link.pageSize();
  return batch.length === 0 ? 0 : 2 * batch.length + 20;
}

/** Runs `download(signal)`, and gives it up if a change is saved meanwhile. Then it resolves with null. */
async function givingWayToChanges(account, download) {
  const controller = new AbortController();
  let { queue } = account.getState();
  let timer;
  const unsubscribe = account.subscribe(() => {
    if (queue === account.getState().queue) return;
    ({ queue } = account.getState());
    if (readyChanges(queue).length > 0) timer ??= setTimeout(() => controller.abort(), DOWNLOAD_GRACE);
  });
  try {
    return await download(controller.signal);
  } catch (error) {
    if (controller.signal.aborted) return null;
    throw error;
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}

async function callSync(account, body, signal) {
  const { link } = account;
  const changes = body.changes.length;
  const startedAt = performance.now();
  try {
    const reply = await account.client().call('POST', '/sync', body, { timeout: link.silenceLimit(), signal });
    if (!isSyncReply(reply)) throw offlineError();
    const records = recordsOf(reply, body.changes);
    link.succeeded({ changes, records: records.length, elapsed: performance.now() - startedAt });
    return { protocol: 1, ...reply, records };
  } catch (error) {
    if (error.code === 'offline') link.failed({ changes, fellSilent: error.fellSilent });
    throw error;
  }
}

async function exchange(account) {
  const bookmark = await readBookmark(account);
  const ready = readyChanges(await holdForProtocol(account, bookmark.protocol));

  // After a restart or a change of the clock, the first call only learns the server's time and protocol.
  const now = bookmark.protocol && presentAnchor(account);
  const { batch, unsure } = now ? nextBatch(ready, now, account.link.batchSize()) : { batch: [], unsure: [] };
  if (unsure.length > 0) {
    await account.queue.update((queue) => ({ put: unsure.filter(({ id }) => queue.some((entry) => entry.id === id)) }));
    return AGAIN;
  }

  const moment = now ?? account.now();
  const body = {
    protocol: PROTOCOL,
    compact: true,
    limit: pageLimit(account, ready, batch),
    deviceId: bookmark.deviceId,
    sentAt: toIso(now ? serverTimeOf(now) : moment.wall),
    cursor: bookmark.cursor,
    epoch: bookmark.epoch,
    changes: batch.map(wireChange),
  };
  const call = (signal) => callSync(account, body, signal);
  const reply = await (ready.length > 0 ? call() : givingWayToChanges(account, call)).catch(async (error) => {
    // A server that was taken back to an older version cannot read the cursor.
    if (error.code !== 'invalid' || !bookmark.cursor) throw error;
    await writeBookmark(account, { ...bookmark, ...NOWHERE, protocol: null });
  });
  if (!reply) return AGAIN;
  account.anchor = anchorAt(moment, toMs(reply.serverTime));

  if (reply.protocol > (bookmark.protocol ?? 1)) {
    // An upgraded server may take what it refused before.
    const wasInvalid = (entry) => isRefused(entry) && entry.error.code === 'invalid';
    await account.queue.update((queue) => ({ put: queue.filter(wasInvalid).map(waitingAgain) }));
  }
  bookmark.protocol = reply.protocol;
  if (bookmark.epoch !== null && reply.epoch !== bookmark.epoch) {
    await startOver(account, bookmark, reply.epoch);
    return AGAIN;
  }
  const page = await takePage(account, bookmark, reply);
  const queue = await takeResults(account, batch, reply, page);
  const answered = new Set(reply.results.map(({ id }) => id));
  if (!batch.every(({ id }) => answered.has(id))) throw offlineError();
  return { unsent: readyChanges(queue).length > 0, more: reply.more };
}

/** One call of `POST /sync`. Says whether changes are still `unsent`, and whether there is `more` to come down. */
const exchangeOnce = (account) => account.lock('sync', () => exchange(account));

/** Calls until every change that can go has gone, and at least once. Returns whether there is more to come down. */
export async function sendChanges(account) {
  for (;;) {
    const { unsent, more } = await exchangeOnce(account);
    if (!unsent) return more;
  }
}

/** Sends every change that can go, and pulls until the phone is up to date. Files go separately. */
export async function exchangeAll(account) {
  while (await sendChanges(account));
}
