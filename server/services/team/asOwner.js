import { requireRole } from '../access.js';
import { writeSites } from '../transaction.js';

/** As `writeSites`, for an owner's job. The role is read again under the lock, as the site may have changed hands. */
export const writeAsOwner = (app, userId, siteId, task) =>
  writeSites(app, [siteId], async (transaction) => {
    await requireRole(transaction.db, userId, siteId, 'owner');
    return task(transaction);
  });
