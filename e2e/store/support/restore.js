import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { connect } from '../../../server/data/connection.js';
import { writeFact } from '../../../server/data/facts.js';
import { temporaryFolder } from '../../../server/testing/server.js';

export async function backUp(server) {
  const folder = await temporaryFolder();
  await fs.cp(server.dataDir, folder, { recursive: true });
  return {
    restore: () =>
      server.restart({
        async whileDown(config) {
          await fs.rm(server.dataDir, { recursive: true });
          await fs.cp(folder, server.dataDir, { recursive: true });
          const db = await connect(config);
          await writeFact(db, 'epoch', randomUUID());
          await db.destroy();
        },
      }),
    remove: () => fs.rm(folder, { recursive: true }),
  };
}
