import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createDevice, PASSWORD } from '../../testing/client.js';
import { startTestServer } from '../../testing/server.js';
import { restore } from '../backup/restore.js';

const FOLDER = fileURLToPath(new URL('../../data/fixtures/format-1', import.meta.url));

test('a breach stored before there were levels becomes red, and its run goes on without a second alert', async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  await server.restart({ whileDown: (config) => restore(config, FOLDER, { current: true }) });
  await server.runJobs();
  const { body } = await server.anonymous.post('/auth/login', { email: 'owner@example.org', password: PASSWORD });
  const owner = createDevice(server.url, body);
  await owner.sync();

  const [rule] = owner.all('threshold');
  const gauge = owner.records.get(rule.gaugeId);
  const alertLevels = () =>
    owner.all('alert').flatMap(({ thresholdId, level }) => (thresholdId === rule.id ? level : []));
  assert.deepEqual([rule.level, gauge.level], ['red', 'red']);
  await owner.createReading(gauge, { value: gauge.latest.value });
  assert.deepEqual(alertLevels(), ['red']);
});
