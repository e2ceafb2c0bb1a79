import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { signUpAt } from './testing/client.js';
import { startLoad } from './testing/load.js';
import { eventually, startServerProcess } from './testing/process.js';
import { createStorage } from './testing/server.js';

const KILLS = Number(process.env.KILLS ?? 3);

test(`killed ${KILLS} times under load, the server loses and doubles no reading, photo, alert or other record`, async (t) => {
  const storage = await createStorage();
  let server = await startServerProcess(storage.env);
  t.after(() => server.stop().then(storage.remove));
  const env = { ...storage.env, PORT: new URL(server.url).port };
  const { acknowledged, finish } = await startLoad(() => server.url, await signUpAt(server.url));

  for (let kill = 0; kill < KILLS; kill++) {
    const before = acknowledged.photos.length;
    await eventually(() => acknowledged.photos.length > before + 1);
    await sleep((kill * 37) % 200);
    await server.stop('SIGKILL');
    server = await startServerProcess(env);
  }
  t.diagnostic(JSON.stringify(await finish()));
  assert.ok(acknowledged.interrupted >= KILLS);
});
