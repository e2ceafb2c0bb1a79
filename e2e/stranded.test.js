import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { eventually } from '../server/testing/process.js';
import { startApp } from './support/app.js';
import {
  attach,
  button,
  field,
  fill,
  goOffline,
  goOnline,
  photoFile,
  press,
  screenshot,
  see,
  select,
} from './support/page.js';

const app = await startApp();
after(() => app.close());
afterEach(() => app.closePages());

const goTo = (page, path) => page.goto(app.urlOf(path));

async function typeReading(page, entries) {
  await fill(page, entries);
  await attach(page, 'Choose photo', await photoFile());
  await see(page, 'Photos (1 of 5)');
}

/** A gauge and a reading are added offline, while their site is deleted elsewhere. Ends on the Sync screen. */
async function workOnDeletedSite() {
  const owner = await app.server.signUp();
  const [site, other] = [await owner.createSite(), await owner.createSite({ name: 'Chapel' })];
  const page = await app.open(owner, { path: `sites/${site.id}` });
  await goOffline(page);
  await press(page, 'Add gauge');
  await select(page, 'Instrument', /^G1$/);
  await fill(page, { Label: 'Porch' });
  await press(page, 'Save');
  await press(page, 'Add reading');
  await typeReading(page, { Value: '0.7' });
  await press(page, 'Save');
  await see(page, 'Saved 0.7 mm');
  await owner.remove('site', site.id);
  await goTo(page, 'sync');
  await goOnline(page);
  await see(page, 'Its site has been deleted.');

  async function arrivesOn({ id }) {
    await see(page, 'Everything is synced');
    await owner.sync();
    const gauges = owner.all('gauge').map(({ siteId, label, latest }) => [siteId, label, latest.value]);
    assert.deepEqual([gauges, owner.all('photo').length], [[[id, 'Porch', 0.7]], 1]);
  }
  return { page, site, other, arrivesOn };
}

test('work on a site that was deleted meanwhile is saved by restoring the site', async () => {
  const { page, site, arrivesOn } = await workOnDeletedSite();
  await screenshot(page, 'stranded-gauge', { height: 900 });
  await press(page, 'Restore the site');
  await arrivesOn(site);
});

test('work on a site that was deleted meanwhile can go to another site', async () => {
  const { page, other, arrivesOn } = await workOnDeletedSite();
  await press(page, 'Save to another site');
  await select(page, 'Site', 'Chapel');
  await press(page, 'Save');
  await arrivesOn(other);
});

test('a correction on a gauge that was deleted meanwhile is kept, and applied once the gauge is restored', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const reading = await owner.createReading(gauge, { value: 0.5, takenAt: '2025-06-03T10:00:00Z' });
  const page = await app.open(owner, { path: `gauges/${gauge.id}/reading-form?readingId=${reading.id}` });
  await goOffline(page);
  await fill(page, { Value: '0.55' });
  await press(page, 'Save');
  await see(page, 'Saved 0.55 mm');
  await owner.remove('gauge', gauge.id);
  await goTo(page, 'sync');
  await goOnline(page);

  for (const shown of ['1 item to look at', 'Mill house', '0.55 mm', '3 Jun 2025']) await see(page, shown);
  assert.equal(await button(page, 'Correct').count(), 0);
  await press(page, 'Restore the gauge');
  await see(page, 'Everything is synced');
  assert.equal((await owner.fresh(gauge.id)).latest.value, 0.55);
});

test('a form that is open when its gauge is deleted keeps its entries, which can go to another gauge', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const other = await owner.createGauge({ siteId: gauge.siteId, label: 'South crack' });
  const page = await app.open(owner, { path: `gauges/${gauge.id}/reading-form` });
  await typeReading(page, { Value: '0.7', Comment: 'Wider at the top' });
  await owner.remove('gauge', gauge.id);
  await see(page, 'Unsaved entries for North crack');
  await screenshot(page, 'stranded-form');

  await goTo(page, 'sync');
  for (const shown of ['1 item to look at', '0.70 mm', 'Wider at the top']) await see(page, shown);
  await press(page, 'Save to another gauge');
  await select(page, 'Gauge', 'South crack');
  await press(page, 'Open the form');
  await see(page, 'Photos (1 of 5)');
  assert.equal(await field(page, 'Value').inputValue(), '0.7');
  await press(page, 'Save');
  await eventually(async () => (await owner.sync()) && owner.all('photo').length === 1);
  const { latest } = await owner.fresh(other.id);
  assert.deepEqual([latest.value, latest.comment], [0.7, 'Wider at the top']);
  await see(page, 'Everything is synced');
});
