import { requireRole } from '../access.js';
import { writeSites } from '../work.js';

/** As `writeSites`, for an owner's job. The role is read again under the lock, as the site may have changed hands. */
export const writeAsOwner = (app, userId, siteId, task) =>
  writeSites(app, [siteId], async (work) => {
    await requireRole(work.db, userId, siteId, 'owner');
    return task(work);
  });
