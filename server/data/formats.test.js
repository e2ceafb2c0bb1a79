import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { restore } from '../services/backup/restore.js';
import { createCaller, createDevice, PASSWORD } from '../testing/client.js';
import { administer, POSTGRES_URL } from '../testing/databases.js';
import { startTestServer } from '../testing/server.js';

const FIXTURES = fileURLToPath(new URL('./fixtures/', import.meta.url));

/** Later releases may add fields, but all that was stored must still be there. */
function assertHolds(actual, expected, where) {
  if (typeof expected !== 'object' || expected === null) return assert.equal(actual, expected, where);
  for (const [key, value] of Object.entries(expected)) assertHolds(actual?.[key], value, `${where}.${key}`);
}

async function copyFolder({ dataDir }, folder) {
  await fs.rm(dataDir, { recursive: true });
  await fs.cp(folder, dataDir, { recursive: true });
}

async function loadDump({ dataDir, databaseUrl }, folder) {
  await fs.cp(path.join(folder, 'photos'), path.join(dataDir, 'photos'), { recursive: true });
  const dump = gunzipSync(await fs.readFile(path.join(folder, 'postgres.sql.gz')));
  await administer(databaseUrl, `drop schema public cascade; create schema public; ${dump}`);
}

// A backup is also a data folder.
const FORMS = {
  backup: (config, folder) => restore(config, folder, { current: true }),
  ...(POSTGRES_URL ? { 'PostgreSQL database': loadDump } : { 'data folder': copyFolder }),
};

const formats = (await fs.readdir(FIXTURES)).filter((entry) => entry.startsWith('format-'));

for (const [name, form] of formats.flatMap((format) => Object.keys(FORMS).map((each) => [format, each]))) {
  test(`a ${form} of ${name} opens whole`, async (t) => {
    const folder = path.join(FIXTURES, name);
    const { records, replies, sensor, calls } = JSON.parse(
      await fs.readFile(path.join(folder, 'expected.json'), 'utf8'),
    );
    const server = await startTestServer();
    t.after(server.close);
    await server.restart({ whileDown: (config) => FORMS[form](config, folder) });

    const signedIn = await server.anonymous.post('/auth/login', { email: 'owner@example.org', password: PASSWORD });
    const owner = createDevice(server.url, signedIn.body);
    await owner.sync();
    for (const { url, ...record } of records) {
      assertHolds(owner.records.get(record.id), record, record.entity);
      if (url) assert.equal((await server.anonymous.get(url)).status, 200);
      if (record.entity === 'photo') assert.equal((await owner.get(`/photos/${record.id}`)).status, 200);
    }
    for (const [call, reply] of Object.entries(replies)) assertHolds((await owner.get(call)).body, reply, call);
    const { paths } = (await server.anonymous.get('/docs/json')).body;
    for (const [method, route] of calls) assert.ok(paths[route]?.[method], `${method} ${route} is gone`);
    assert.equal(
      (await createCaller(server.url, sensor.key).post('/sensor/messages', { serial: sensor.serial })).status,
      200,
    );
  });
}
