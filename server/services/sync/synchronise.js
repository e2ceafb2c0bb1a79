import { toIso } from '../../../domain/time.js';
import { readFact } from '../../data/facts.js';
import { readCursor, writeCursor } from '../feed/cursor.js';
import { pullRecords } from '../feed/pull.js';
import { pushChanges } from './push.js';

export async function synchronise(app, userId, request) {
  const epoch = await readFact(app.db, 'epoch');
  const known = readCursor(request.cursor, epoch);
  // A device that names an old epoch has not heard of the restore, and must first send again what came before these.
  const missedRestore = request.epoch != null && request.epoch !== epoch;
  const { results, ...pushed } = missedRestore ? { results: [] } : await pushChanges(app, userId, request);
  const { sites, ...page } = await pullRecords(app, userId, known, pushed);
  return { results, ...page, cursor: writeCursor(sites, epoch), epoch, serverTime: toIso(app.now()) };
}
