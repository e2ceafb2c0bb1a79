import { randomUUID } from 'node:crypto';
import { members } from '../../../server/data/members.js';
import { writeSites } from '../../../server/services/work.js';

export const setMembership = (server, siteId, userId, isMember) =>
  writeSites(server.app, [siteId], async (work) => {
    const row = (await members.whereAny(work.db, 'siteId', [siteId])).find((member) => member.userId === userId);
    if (row) await work.save(members, [{ ...row, paused: false, deletedAt: isMember ? null : work.now }]);
    else if (isMember)
      await work.insert(members, [
        members.build({ id: randomUUID(), siteId, userId, role: 'member', createdAt: work.now }),
      ]);
  });
