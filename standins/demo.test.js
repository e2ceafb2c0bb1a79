import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import fs from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { distinct } from '../domain/collections.js';
import { createCaller, createDevice } from '../server/testing/client.js';
import { eventually, stoppable } from '../server/testing/process.js';
import { temporaryFolder } from '../server/testing/server.js';
import { SAMPLE_ACCOUNT } from './demo/firm.js';

test('the demo serves a firm marked as simulated, away from real data, and clears up after itself', async (t) => {
  const realData = await temporaryFolder();
  t.after(() => fs.rmSync(realData, { recursive: true }));
  const demo = spawn(process.execPath, [fileURLToPath(new URL('./demo.js', import.meta.url))], {
    env: { PORT: '0', DATA_DIR: realData },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const stop = stoppable(demo);
  t.after(() => stop());
  let output = '';
  demo.stdout.on('data', (chunk) => (output += chunk));
  const [, url, dataDir] = await eventually(() => /(http\S+)\/app\/.* are in (.+?), which/s.exec(output), {
    within: 120_000,
  });

  const owner = createDevice(url, (await createCaller(url).post('/auth/login', SAMPLE_ACCOUNT)).body);
  await eventually(() => owner.sync().then(() => owner.all('sensor').some(({ offline }) => offline)));
  for (const { address } of owner.all('site')) assert.match(address, /Simulated/);
  for (const entity of ['plan', 'visit', 'trigger', 'diaryEntry']) assert.ok(owner.all(entity).length > 1, entity);
  assert.deepEqual(distinct(owner.all('gauge'), 'level').sort(), ['amber', 'green', 'red']);
  await eventually(async () => (await owner.get(`/reports/${owner.all('report')[0].id}`)).status === 200);
  assert.equal(owner.all('sensor').filter(({ offline }) => offline).length, 1);
  assert.ok(owner.all('gauge').every(({ readingCount }) => readingCount > 5));

  assert.equal(await stop('SIGINT'), 0);
  assert.deepEqual([fs.existsSync(dataDir), fs.readdirSync(realData)], [false, []]);
});
