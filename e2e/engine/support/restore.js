import fs from 'node:fs/promises';
import { backUp as writeBackup } from '../../../server/services/backup/backUp.js';
import { restore } from '../../../server/services/backup/restore.js';
import { temporaryFolder } from '../../../server/testing/server.js';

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
