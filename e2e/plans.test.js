import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { unzip } from '../server/testing/archives.js';
import { formOf } from '../server/testing/client.js';
import { FLOOR_PLAN, pdfOf } from '../server/testing/drawings.js';
import { axeViolations } from './support/accessibility.js';
import { startApp } from './support/app.js';
import { moveFingers } from './support/fingers.js';
import * as on from './support/page.js';

const app = await startApp();
after(() => app.close());
afterEach(() => app.closePages());

const DRAWINGS = { name: 'Ground_floor.pdf', mimeType: 'application/pdf', buffer: pdfOf({}, FLOOR_PLAN) };

/** Where a spot of the plan is on the screen now. */
async function placeOf(page, x, y) {
  const box = await page
    .getByRole('img', { name: /^Plan of/ })
    .last()
    .boundingBox();
  return [box.x + x * box.width, box.y + y * box.height];
}

async function touch(page, x, y) {
  const plan = await on.button(page, 'Put the pin here').elementHandle();
  await plan.waitForElementState('stable');
  await page.touchscreen.tap(...(await placeOf(page, x, y)));
}

/** Resolves once the browser holds so many pictures. */
const untilStored = (page, count) =>
  page.waitForFunction(
    (wanted) => {
      indexedDB.open('hairline-files').onsuccess = ({ target: { result: db } }) => {
        const request = db.transaction('files').objectStore('files').getAllKeys();
        request.onsuccess = () => (window.pictures = request.result.filter((key) => key.startsWith('bytes:')).length);
      };
      return window.pictures === wanted;
    },
    count,
    { polling: 100 },
  );

async function pinsOnServer(page, owner) {
  await page.goto(app.urlOf());
  await on.waitUntilSynced(page);
  await owner.sync();
  const rounded = (pin) => pin && [pin.x, pin.y].map((along) => Number(along.toFixed(2)));
  return Object.fromEntries(owner.all('gauge').map(({ label, pin }) => [label, rounded(pin)]));
}

test('a page of a PDF becomes a plan, on which gauges are pinned, moved and made by touch at any zoom', async () => {
  const owner = await app.server.signUp();
  const { siteId } = await owner.createGauge({ label: 'C1' });
  await owner.createGauge({ siteId, label: 'C2' });
  const point = await owner.create('point', { siteId, label: 'Gable', layout: 'two-axis' });
  for (const axis of ['x', 'y']) await owner.createGauge({ siteId, label: `Gable ${axis}`, pointId: point.id, axis });

  const page = await app.open(owner, { path: `sites/${siteId}/plans`, hasTouch: true });
  await on.press(page, 'Add a plan');
  await on.attach(page, 'Choose a PDF or drawing', {
    name: 'a.png',
    mimeType: 'image/png',
    buffer: Buffer.from('text'),
  });
  await on.see(page, 'no picture or PDF');
  await on.press(page, 'OK');
  await on.attach(page, 'Choose a PDF or drawing', DRAWINGS);
  await on.fill(page, { 'Page of the PDF': '3' });
  await on.screenshot(page, 'plan-form');
  await on.press(page, 'Save');
  await on.see(page, 'This PDF has no page 3');
  await on.screenshot(page, 'plan-refused');
  await on.press(page, 'Edit plan');
  await on.attach(page, 'Choose a PDF or drawing', DRAWINGS);
  await on.fill(page, { 'Page of the PDF': '2' });
  await on.press(page, 'Save');

  await touch(page, 0.2, 0.1);
  await on.see(page, '2 of 3 still to place');
  await on.press(page, 'Zoom in');
  // A drag pans, and places nothing.
  await page.mouse.move(...(await placeOf(page, 0.6, 0.5)));
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 12 });
  await page.mouse.up();
  await touch(page, 0.92, 0.3);
  await on.see(page, '1 of 3 still to place');
  await on.press(page, 'Zoom out');
  await touch(page, 0.5, 0.5);
  await on.see(page, 'Tap a pin to move it');
  await on.press(page, 'Undo');
  await on.see(page, '1 of 3 still to place');
  await touch(page, 0.08, 0.7);
  await on.see(page, 'Tap a pin to move it');
  await on.press(page, /^C1/);
  await on.see(page, 'Touch the plan to move');
  await on.screenshot(page, 'plan-pins');
  await touch(page, 0.4, 0.1);
  await on.see(page, 'A new gauge');
  await touch(page, 0.65, 0.85);
  await on.fill(page, { Label: 'C3' });
  await on.select(page, 'Instrument', /^G1$/);
  await on.press(page, 'Save');
  await on.button(page, /^C3/).waitFor();

  const pins = { C1: [0.4, 0.1], C2: [0.92, 0.3], C3: [0.65, 0.85], 'Gable x': [0.08, 0.7], 'Gable y': [0.08, 0.7] };
  assert.deepEqual(await pinsOnServer(page, owner), pins);

  await on.goOffline(page);
  await page.goto(app.urlOf(`sites/${siteId}/plans`));
  for (const name of [/^Plans:/, /^Edit this plan/]) await on.press(page, name);
  await on.attach(page, 'Choose photo', await on.photoFile(300, 400));
  await page.getByRole('img', { name: 'The chosen picture' }).waitFor();
  await on.press(page, 'Save');
  await on.button(page, /^Gable/).waitFor();
  for (const name of [/^Plans:/, /^Edit this plan/, 'Delete plan']) await on.press(page, name);
  await on.see(page, 'This removes 4 pins');
  await on.press(page, 'Delete');
  await on.see(page, 'No plans yet');
  await on.goOnline(page);
  assert.deepEqual(Object.values(await pinsOnServer(page, owner)), Array(5).fill(null));
});

test('a colleague who has never opened the site finds a gauge and sees its level, offline from a cold start', async () => {
  const owner = await app.server.signUp();
  const { id: siteId } = await owner.createSite();
  const plan = await owner.post(`/sites/${siteId}/plans`, formOf({ name: 'Ground floor', file: pdfOf(FLOOR_PLAN) }));
  for (const [level, value] of Object.entries({ amber: 1, red: 2 })) {
    await owner.create('trigger', { siteId, level, value, type: 'crack', series: 'raw', op: 'gt', recipients: [] });
  }
  async function addGauge(label, x, y, value) {
    const gauge = await owner.createGauge({ siteId, label, pin: { planId: plan.body.id, x, y } });
    if (value) await owner.createReading(gauge, { value });
    return gauge;
  }
  const worst = await addGauge('Lintel', 0.1, 0.12, 2.5);
  await addGauge('Sill', 0.9, 0.3, 1.5);
  await addGauge('Step', 0.91, 0.34, 0.5);
  await addGauge('Hall', 0.52, 0.6, 0.5);
  await addGauge('Bay', 0.25, 0.86);

  const engineer = await app.open(owner, { path: `gauges/${worst.id}` });
  await on.press(engineer, /^Location photo and directions/);
  await on.attach(engineer, 'Choose photo', await on.photoFile());
  await on.fill(engineer, { Directions: 'Over the back door' });
  await on.screenshot(engineer, 'plan-directions');
  await on.press(engineer, 'Save');
  await on.button(engineer, 'Open the location photo').waitFor();
  await pinsOnServer(engineer, owner);

  const page = await app.open(await app.server.addMember(siteId), { hasTouch: true });
  await untilStored(page, 2);
  await on.goOffline(page);
  await page.goto(app.urlOf(`sites/${siteId}/plans`));
  await on.button(page, 'Bay, cannot be judged').waitFor();
  await on.screenshot(page, 'plan');
  assert.deepEqual([await axeViolations(page), await on.button(page, 'Place pins').count()], [[], 0]);
  await on.press(page, '2: Sill and 1 more, amber');
  await on.button(page, 'Step, green').waitFor();
  await on.screenshot(page, 'plan-zoomed');
  // Each gesture starts on a pin, which must not open.
  const widthNow = async () => (await placeOf(page, 1, 0))[0] - (await placeOf(page, 0, 0))[0];
  const [from, width] = [await placeOf(page, 0.9, 0.3), await widthNow()];
  await moveFingers(page, [{ from, to: [from[0] + 120, from[1]] }]);
  const [x, y] = await placeOf(page, 0.9, 0.3);
  assert.ok(x > from[0] + 60);
  await moveFingers(page, [
    { from: [x, y], to: [200, y] },
    { from: [20, y], to: [130, y] },
  ]);
  assert.ok((await widthNow()) < width / 2);
  await on.press(page, 'List the pins');
  await on.see(page, 'Top left of the plan. Over the back door');
  await on.screenshot(page, 'plan-list');
  await on.press(page, /^Lintel.*Red/);
  await on.button(page, 'Show on Ground floor').scrollIntoViewIfNeeded();
  await on.screenshot(page, 'plan-gauge');
  await on.press(page, 'Open the location photo');
  await page.getByRole('dialog').getByRole('img', { name: 'Photo' }).waitFor();
});

test("a site's job details are saved, its zone is proposed, and its access notes stay with the team", async () => {
  const owner = await app.server.signUp();
  const page = await app.open(owner, { path: 'site-form' });
  await on.fill(page, { Name: 'Pier 9', Latitude: '41.88', Longitude: '-87.63' });
  await on.press(page, 'More settings');
  await on.see(page, 'America/Chicago (by its position)');
  await on.fill(page, { 'Job reference': 'J-204', Client: ' ', 'Access notes': 'Key safe 4471' });
  await on.choose(page, 'Inches and °F');
  await on.screenshot(page, 'site-form', { height: 1500 });
  await on.press(page, 'Save');
  await on.see(page, 'No gauges yet');
  await pinsOnServer(page, owner);

  const [{ id: siteId, reference, client, units }] = owner.all('site');
  assert.deepEqual([reference, client, units], ['J-204', null, 'imperial']);
  assert.equal((await (await app.server.addMember(siteId)).fresh(siteId)).accessNotes, 'Key safe 4471');

  const gauge = await owner.createGauge({ siteId, directions: 'Key safe by the gate' });
  await owner.createReading(gauge);
  const outside = [];
  for (const link of [{ kind: 'view' }, { kind: 'contribute', gaugeId: gauge.id }]) {
    outside.push((await app.server.anonymous.get((await owner.post(`/sites/${siteId}/links`, link)).body.url)).body);
  }
  for (const format of ['xlsx', 'zip']) {
    outside.push(
      [...(await unzip((await owner.get(`/sites/${siteId}/export?format=${format}`)).body)).values()].join(),
    );
  }
  for (const text of outside) assert.deepEqual([text.includes(gauge.label), text.includes('Key safe')], [true, false]);
});
