import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { joinVisits } from '../domain/visits.js';
import { createVisitedSite } from '../server/testing/visitedSite.js';
import { startApp } from './support/app.js';
import * as on from './support/page.js';

const app = await startApp();
after(() => app.close());
afterEach(() => app.closePages());

const atStop = (page, number, count) => on.see(page, new RegExp(`^${number} of ${count}$`));

/** Types wherever the caret is, so that a field which is not ready fails the test. */
async function enter(page, text) {
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
}

async function synced(page, device) {
  await page.goto(app.urlOf());
  await on.waitUntilSynced(page);
  await device.sync();
  return { visits: joinVisits(device.all('visit')), readings: device.all('reading').filter(({ visitId }) => visitId) };
}

test('30 gauges take 30 values, 30 presses and 4 other actions, offline, with a skip and a restart', async () => {
  const owner = await app.server.signUp();
  const { siteId, gauges } = await createVisitedSite(owner, { count: 31 });
  const page = await app.open(owner, { path: `sites/${siteId}` });
  await on.goOffline(page);
  await page.reload();

  await on.press(page, 'Start a visit');
  for (let number = 1; number <= 31; number++) {
    await atStop(page, number, 31);
    if (number === 1 || number === 17) {
      await on.fill(page, { Temperature: number === 1 ? '6' : '18' });
      await page.keyboard.press('Enter');
    }
    if (number === 20) {
      await page.goto(app.urlOf());
      await on.press(page, 'Resume visit');
      await atStop(page, 20, 31);
    }
    if (number === 9) {
      await on.press(page, 'Skip');
      await on.press(page, 'No access');
      await on.seeNo(page, 'Why skip');
    } else if (number % 5 === 0) {
      await page.keyboard.type(`1.${number + 10}`);
      await on.press(page, 'Save and next');
    } else await enter(page, `1.${number + 10}`);
  }
  await on.see(page, '32 changes not sent yet');
  await on.see(page, '+0.41 mm');
  await on.press(page, 'Finish visit');
  await on.see(page, 'Make a report');
  await on.press(page, 'Done');
  await on.see(page, 'New site');
  await on.seeNo(page, 'Resume visit');

  await on.goOnline(page);
  const { visits, readings } = await synced(page, owner);
  const [{ id, endedAt, skipped }] = visits;
  assert.ok(endedAt);
  assert.deepEqual(skipped, [{ gaugeId: gauges[8].id, reason: 'No access' }]);
  const figuresAt = (gauge) =>
    readings
      .filter(({ gaugeId }) => gaugeId === gauge.id)
      .map((one) => [one.value, one.tempC, one.tempOrigin, one.visitId]);
  const expected = ({ indoor }, index) =>
    index === 8 ? [] : [[Number(`1.${index + 11}`), indoor ? 18 : 6, 'typed', id]];
  assert.deepEqual(gauges.map(figuresAt), gauges.map(expected));
});

test('two people who each start offline share one visit once synced, and read no gauge twice', async () => {
  const owner = await app.server.signUp({ displayName: 'Ann' });
  const { siteId } = await createVisitedSite(owner, { count: 5 });
  const people = [owner, await app.server.addMember(siteId)];
  const [ann, bob] = await Promise.all(people.map((person) => app.open(person, { path: `sites/${siteId}` })));
  for (const page of [ann, bob]) {
    await on.goOffline(page);
    await on.press(page, 'Start a visit');
    await atStop(page, 1, 5);
  }
  await on.press(bob, 'All stops');
  await on.choose(bob, 'Plan');
  await on.press(bob, /^Pier 3/);
  for (const [page, first] of new Map([
    [ann, 1],
    [bob, 3],
  ])) {
    await atStop(page, first, 5);
    await enter(page, '1.1');
    await atStop(page, first + 1, 5);
  }
  await on.press(bob, 'Skip');
  await on.fill(bob, { 'Another reason': 'Wasps' });
  await on.press(bob, 'Skip');
  await atStop(bob, 5, 5);
  await on.goOnline(bob);
  await on.goOnline(ann);

  await on.see(ann, 'Next: Pier 5');
  await on.press(ann, 'Skip');
  await on.press(ann, 'Damaged');
  await atStop(ann, 5, 5);
  await on.fill(ann, { Value: '1.2' });
  await on.press(ann, 'Save and next');
  await on.see(ann, 'Wasps');
  await on.see(bob, 'Read by Ann');

  const { visits, readings } = await synced(ann, owner);
  assert.equal(readings.length, 3);
  assert.deepEqual(
    visits.map(({ skipped }) => skipped.map(({ reason }) => reason)),
    [['Damaged', 'Wasps']],
  );
});

test('a paper sheet keeps its date for every gauge and for the visit, with a gauge added on the way', async () => {
  const owner = await app.server.signUp();
  const { siteId } = await createVisitedSite(owner, { count: 2 });
  const page = await app.open(owner, { path: `sites/${siteId}` });
  await on.press(page, 'Start a visit');
  await on.fill(page, { 'Taken at': '2024-05-06T10:30', Value: '1.1' });
  await on.press(page, 'Save and next');
  await atStop(page, 2, 2);
  await on.press(page, 'All stops');
  await on.press(page, 'Add gauge');
  await on.fill(page, { Label: 'Porch' });
  await on.select(page, 'Instrument', /^G1$/);
  await on.press(page, 'Save');
  await atStop(page, 3, 3);
  await on.see(page, 'Dated 6 May 2024');
  await enter(page, '3.3');
  await atStop(page, 2, 3);
  await enter(page, '1.2');
  await on.press(page, 'Finish visit');
  await on.see(page, 'Visit of 6 May 2024');

  const { visits, readings } = await synced(page, owner);
  const times = [visits[0].startedAt, visits[0].endedAt, ...readings.map(({ takenAt }) => takenAt)];
  assert.deepEqual(times, Array(5).fill('2024-05-06T10:30:00.000Z'));
});
