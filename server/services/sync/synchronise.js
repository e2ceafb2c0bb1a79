import { toIso } from '../../../domain/time.js';
import { readCursor } from '../feed/cursor.js';
import { pullRecords } from '../feed/pull.js';
import { pushChanges } from './push.js';

export async function synchronise(app, userId, request) {
  const known = readCursor(request.cursor, app.epoch);
  // A device that names an old epoch has not heard of the restore, and must first send again what came before these.
  const missedRestore = request.epoch != null && request.epoch !== app.epoch;
  const { results, deletedSiteIds } = missedRestore ? { results: [] } : await pushChanges(app, userId, request);
  const page = await pullRecords(app, userId, known, deletedSiteIds);
  return { results, ...page, epoch: app.epoch, serverTime: toIso(app.now()) };
}
