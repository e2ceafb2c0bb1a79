import { toTables } from '../../../domain/sync/compact.js';
import { MAX_PAGE_SIZE } from '../../../domain/sync/protocol.js';
import { PROTOCOL } from '../../../domain/sync/versions.js';
import { toIso } from '../../../domain/time.js';
import { readFact } from '../../data/facts.js';
import { createFairQueue } from '../../fairQueue.js';
import { readCursor, sealed, unsealed, writeCursor } from './cursor.js';
import { pullRecords } from './pull.js';
import { pushChanges } from './push.js';

async function exchange(app, caller, request) {
  const known = await readCursor(app.db, caller, request.cursor);
  // A device that names an old epoch has not heard of the restore, and must first send again what came before these.
  const missedRestore = request.epoch != null && request.epoch !== caller.epoch;
  const { results, ...pushed } = missedRestore ? { results: [] } : await pushChanges(app, caller.userId, request);
  const { positions, ...page } = await pullRecords(app, caller, known.positions, pushed);
  return {
    results,
    ...page,
    ...(known.forgotten && { siteIds: positions.map(({ siteId }) => siteId) }),
    cursor: await writeCursor(app, caller, known.base, positions),
  };
}

/** Most syncs bring nothing and find nothing. A sealed cursor shows that with one query, at any number of sites. */
async function exchangeUnlessIdle(app, caller, request) {
  if (request.changes.length > 0 || !request.cursor || caller.protocol === 1) return exchange(app, caller, request);
  const cursor = await sealed(app.db, caller, request.cursor);
  if (cursor === request.cursor) return { results: [], records: [], more: false, remaining: 0, cursor };
  const outcome = await exchange(app, caller, request);
  return !outcome.more && outcome.cursor === unsealed(cursor) ? { ...outcome, cursor } : outcome;
}

/** Gives the reply as JSON, which passes between threads far faster than its objects would. */
export async function pushAndPull(app, userId, request) {
  const caller = {
    userId,
    epoch: await readFact(app.db, 'epoch'),
    deviceId: request.deviceId,
    compact: request.compact,
    protocol: Math.min(request.protocol, PROTOCOL),
    limit: Math.min(request.limit, MAX_PAGE_SIZE),
  };
  const { records, ...outcome } = await exchangeUnlessIdle(app, caller, request);
  return JSON.stringify({
    protocol: PROTOCOL,
    ...outcome,
    ...(caller.compact ? { tables: toTables(records, request.changes) } : { records }),
    epoch: caller.epoch,
    serverTime: toIso(app.now()),
  });
}

/** Gives `synchronise(userId, request)`. A user's pushes go to the writer one by one, so that nobody waits behind them all. */
export function createSynchroniser(app) {
  const inTurn = createFairQueue({ capacity: Infinity, perSender: 1 });
  return (userId, request) =>
    request.changes.length > 0
      ? inTurn({ sender: userId }, () => app.writer.run('pushAndPull', userId, request))
      : pushAndPull(app, userId, request);
}
