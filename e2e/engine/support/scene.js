import fs from 'node:fs/promises';
import { backUp as writeBackup } from '../../../server/services/backup/backUp.js';
import { restore } from '../../../server/services/backup/restore.js';
import { acceptInvite, createInvite } from '../../../server/services/team/invites.js';
import { removeMember } from '../../../server/services/team/members.js';
import { temporaryFolder } from '../../../server/testing/server.js';
import { openPhone } from './phone.js';

/** A new owner with one gauge, as `owner` (a bare client, to ask the server) and on a synced `phone`. */
export async function openScene(server, t) {
  const owner = await server.signUp();
  const gauge = await owner.createGauge();
  const phone = await openPhone(server, owner.user);
  t.after(() => phone.kill());
  const onServer = async (gaugeId = gauge.id) =>
    (await owner.get(`/gauges/${gaugeId}/readings?limit=1000`)).body.readings;
  return { owner, phone, gaugeId: gauge.id, siteId: gauge.siteId, onServer };
}

// The server's own services, called directly because they must work while every session has ended.

export async function join({ app }, site, user) {
  const { token } = await createInvite(app, site.ownerId, site, {});
  await acceptInvite(app, user.id, token);
}

export const leave = ({ app }, site, user) => removeMember(app, site.ownerId, site, user.id);

/** Backs up a test server while it serves. `restore({current})` puts the backup back, with the server stopped. */
export async function backUp(server) {
  const folder = await temporaryFolder();
  await writeBackup(server.app.config, folder);
  return {
    restore: ({ current }) =>
      server.restart({ whileDown: (config) => restore(config, folder, { replace: true, current }) }),
    remove: () => fs.rm(folder, { recursive: true }),
  };
}
