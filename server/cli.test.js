import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { createCaller, signUpAt } from './testing/client.js';
import { listenToEvents } from './testing/events.js';
import { CLI, startServerProcess } from './testing/process.js';
import { createStorage } from './testing/server.js';

const hairline = (args, env) => spawnSync(process.execPath, [CLI, ...args], { env, encoding: 'utf8' });

test('a bad setting stops the start with a message that names it', () => {
  for (const env of [
    { PORT: 'eighty' },
    { WEATHER_FORMAT: 'almanac' },
    { MAPBOX_TOKEN: 'sk.secret' },
    { SMTP_URL: 'smtp://localhost' },
  ]) {
    const { status, stderr } = hairline(['serve'], env);
    assert.equal(status, 1);
    assert.match(stderr, new RegExp(`^Bad setting: ${Object.keys(env)[0]} [^\\n]+\\n$`));
  }
});

test('it serves its API pages, is backed up and restored by command, and stops cleanly with a stream open', async (t) => {
  const [storage, spare] = [await createStorage(), await createStorage()];
  const server = await startServerProcess(storage.env);
  t.after(() => server.stop().then(() => Promise.all([storage.remove(), spare.remove()])));
  const { body: api } = await createCaller(server.url).get('/docs/json');
  assert.ok(api.paths['/sync'].post.requestBody.content['application/json'].schema.properties.changes);

  const owner = await signUpAt(server.url);
  await owner.createGauge();
  const folder = path.join(storage.env.DATA_DIR, 'backup');
  assert.match(hairline(['backup', folder], storage.env).stdout, /gauges: 1 of 1/);
  assert.match(hairline(['restore', folder], spare.env).stdout, /gauges: 1 of 1[^]*sign in again/);
  assert.match(hairline(['serve'], { ...spare.env, PORT: new URL(server.url).port }).stderr, /PORT.*EADDRINUSE/);

  await listenToEvents(server.url, owner);
  assert.equal(await server.stop(), 0);
  assert.ok(!JSON.stringify(server.logs).includes(owner.token));
});
