import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { restore } from '../services/backup/restore.js';
import { createCaller, createDevice, PASSWORD } from '../testing/client.js';
import { startTestServer } from '../testing/server.js';

const FIXTURES = fileURLToPath(new URL('./fixtures/', import.meta.url));

/** Later releases may add fields, but all that was stored must still be there. */
function assertHolds(actual, expected, where) {
  if (typeof expected !== 'object' || expected === null) return assert.equal(actual, expected, where);
  for (const [key, value] of Object.entries(expected)) assertHolds(actual?.[key], value, `${where}.${key}`);
}

// A fixture is both a data folder and a backup: SQLite opens it in place, and PostgreSQL gets it by a restore.
async function putInPlace(config, folder) {
  if (config.databaseUrl) return restore(config, folder, { current: true });
  await fs.rm(config.dataDir, { recursive: true });
  await fs.cp(folder, config.dataDir, { recursive: true });
}

for (const name of (await fs.readdir(FIXTURES)).filter((entry) => entry.startsWith('format-'))) {
  test(`a server's data of ${name} opens whole`, async (t) => {
    const folder = path.join(FIXTURES, name);
    const { records, replies, sensor } = JSON.parse(await fs.readFile(path.join(folder, 'expected.json'), 'utf8'));
    const server = await startTestServer();
    t.after(server.close);
    await server.restart({ whileDown: (config) => putInPlace(config, folder) });

    const signedIn = await server.anonymous.post('/auth/login', { email: 'owner@example.org', password: PASSWORD });
    const owner = createDevice(server.url, signedIn.body);
    await owner.sync();
    for (const { url, ...record } of records) {
      assertHolds(owner.records.get(record.id), record, record.entity);
      if (url) assert.equal((await server.anonymous.get(url)).status, 200);
      if (record.entity === 'photo') assert.equal((await owner.get(`/photos/${record.id}`)).status, 200);
    }
    for (const [call, reply] of Object.entries(replies)) assertHolds((await owner.get(call)).body, reply, call);
    assert.equal(
      (await createCaller(server.url, sensor.key).post('/sensor/messages', { serial: sensor.serial })).status,
      200,
    );
  });
}
