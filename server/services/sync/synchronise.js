import { toTables } from '../../../domain/sync/compact.js';
import { MAX_PAGE_SIZE } from '../../../domain/sync/protocol.js';
import { PROTOCOL } from '../../../domain/sync/versions.js';
import { toIso } from '../../../domain/time.js';
import { readFact } from '../../data/facts.js';
import { createFairQueue } from '../../fairQueue.js';
import { readCursor, writeCursor } from './cursor.js';
import { pullRecords } from './pull.js';
import { pushChanges } from './push.js';

/** Gives the reply as JSON, which passes between threads far faster than its objects would. */
export async function pushAndPull(app, userId, request) {
  const epoch = await readFact(app.db, 'epoch');
  const caller = {
    userId,
    epoch,
    deviceId: request.deviceId,
    compact: request.compact,
    protocol: Math.min(request.protocol, PROTOCOL),
    limit: Math.min(request.limit, MAX_PAGE_SIZE),
  };
  const known = await readCursor(app.db, caller, request.cursor);
  // A device that names an old epoch has not heard of the restore, and must first send again what came before these.
  const missedRestore = request.epoch != null && request.epoch !== epoch;
  const { results, ...pushed } = missedRestore ? { results: [] } : await pushChanges(app, userId, request);
  const { records, positions, more, remaining } = await pullRecords(app, caller, known.positions, pushed);
  return JSON.stringify({
    protocol: PROTOCOL,
    results,
    ...(caller.compact ? { tables: toTables(records, request.changes) } : { records }),
    ...(known.forgotten && { siteIds: positions.map(({ siteId }) => siteId) }),
    more,
    remaining,
    cursor: await writeCursor(app, caller, known.base, positions),
    epoch,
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
