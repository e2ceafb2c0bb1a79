import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { test } from 'node:test';
import { withDatabase } from '../../data/connection.js';
import { createDevice, PASSWORD } from '../../testing/client.js';
import { webhookOf } from '../../testing/sensors.js';
import { startTestServer, temporaryFolder } from '../../testing/server.js';
import { restore } from '../backup/restore.js';

const FIXTURE = new URL('../../data/fixtures/format-1/', import.meta.url);
const TYPED_EUI = 'A8 40 41 00 01 81 C0 61';

test('a LoRaWAN sensor of the first release keeps its key, and is rid of its spaces and its false battery alert', async (t) => {
  const [server, dataDir] = [await startTestServer(), await temporaryFolder()];
  t.after(() => Promise.all([server.close(), fs.rm(dataDir, { recursive: true })]));
  await fs.cp(FIXTURE, dataDir, { recursive: true });
  const stored = {
    protocol: 'chirpstack',
    serial: TYPED_EUI,
    serialKey: TYPED_EUI,
    batteryField: 'BatV',
    batteryPct: 3,
  };
  await withDatabase({ dataDir }, 'untouched', (db) => db.updateTable('sensors').set(stored).execute());
  await server.restart({ whileDown: (config) => restore(config, dataDir, { current: true }) });

  const { key } = JSON.parse(await fs.readFile(new URL('expected.json', FIXTURE))).sensor;
  const uplink = webhookOf(server, { protocol: 'chirpstack', key });
  assert.equal((await uplink('A84041000181C061', { value: 1, BatV: 3.156 })).stored, 1);
  const { body } = await server.anonymous.post('/auth/login', { email: 'owner@example.org', password: PASSWORD });
  const owner = createDevice(server.url, body);
  await owner.sync();
  assert.equal(owner.all('sensor')[0].batteryPct, 100);
  assert.ok(owner.all('alert').find(({ kind }) => kind === 'battery').endedAt);
});
