import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { test } from 'node:test';
import { DAY } from '../domain/time.js';
import { createDevice, PASSWORD } from '../server/testing/client.js';
import { eventually } from '../server/testing/process.js';
import { startTestServer } from '../server/testing/server.js';
import { exchangeStore, launchAtOrigin, ORIGIN } from './fixtures/browserStore.js';
import { PHONE } from './support/app.js';
import { field, goOnline, press, see, seeNo } from './support/page.js';

const FIXTURES = new URL('fixtures/', import.meta.url);

for (const format of (await fs.readdir(FIXTURES)).filter((entry) => entry.startsWith('format-'))) {
  test(`the data folder and browser store of ${format} open whole, and its unsent work arrives`, async (t) => {
    const { at, gaugeId, store } = JSON.parse(await fs.readFile(new URL(`${format}/browser.json`, FIXTURES)));
    const server = await startTestServer({ postgresUrl: null });
    const browser = await launchAtOrigin(server);
    t.after(() => browser.close().then(server.close));
    // For both, it is the day after.
    const shift = at + DAY - Date.now();
    server.skip(shift);
    await server.restart({
      async whileDown({ dataDir }) {
        await fs.rm(dataDir, { recursive: true });
        await fs.cp(new URL(`${format}/server`, FIXTURES), dataDir, { recursive: true });
      },
    });

    await server.runJobs();

    const page = await browser.newPage({ viewport: PHONE, serviceWorkers: 'block' });
    await page.addInitScript(`{ const { now } = Date; Date.now = () => now() + ${shift}; }`);
    await page.goto(`${ORIGIN}/health`);
    await page.evaluate(exchangeStore, store);
    await page.route('**/sync', (route) => route.abort());
    await page.goto(`${ORIGIN}/app/gauges/${gaugeId}`);
    for (const words of ['Synced before', '0.488', 'Not sent yet', 'not synced']) await see(page, words);

    await page.unrouteAll();
    await page.context().setOffline(true);
    await goOnline(page);
    await see(page, 'Not pulled yet');
    await seeNo(page, 'not synced');
    const { body } = await server.anonymous.post('/auth/login', { email: 'owner@example.org', password: PASSWORD });
    const owner = createDevice(server.url, body, server.now);
    await eventually(() => owner.sync().then(() => owner.all('photo').length === 2));
    const sent = owner.all('reading').find(({ comment }) => comment === 'Not sent yet');
    assert.deepEqual([sent.value, Date.parse(sent.takenAt) < at], [1.2, true]);
    // Format 1 kept a deleted first reading as the baseline, with a false alert, and a sensor's offset on the sensor.
    const [mistyped, logged] = ['Mistyped', 'Logged'].map((name) =>
      owner.all('gauge').find(({ label }) => label === name),
    );
    assert.deepEqual([mistyped.baseline.value, logged.zero, logged.latest.asRead], [1.34, 78, 78.5]);
    assert.deepEqual(
      owner.all('alert').flatMap(({ value, withdrawnAt }) => (withdrawnAt ? [] : value)),
      [1.2],
    );
    for (const { id } of owner.all('photo')) assert.equal((await owner.get(`/photos/${id}`)).status, 200);

    await press(page, 'Add reading');
    await eventually(async () => (await field(page, 'Value').inputValue()) === '1.35');
  });
}
