import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '../domain/time.js';
import { createCaller } from '../server/testing/client.js';
import { linkTestSensor, measurement, newSerial } from '../server/testing/sensors.js';
import { createSimulatedSensor } from '../standins/sensor.js';
import { startSensorNetworkStandIn } from '../standins/sensorNetwork.js';
import { startApp } from './support/app.js';
import { button, choose, fill, goOffline, goOnline, openTab, press, see, seeNo, select, text } from './support/page.js';

const network = await startSensorNetworkStandIn();
const app = await startApp({ env: network.env });
const { server } = app;
after(() => Promise.all([network.close(), app.close()]));
afterEach(() => app.closePages());

function registered(subscriptionEnd = '2090-06-30') {
  const serial = newSerial();
  network.devices.set(serial, subscriptionEnd);
  return serial;
}

/** An owner with the panel of a new sensor open, and the stand-in for that sensor. */
async function openPanel(state) {
  const owner = await server.signUp();
  const linked = await linkTestSensor(server, owner, { serial: registered() });
  const { key, serial } = linked;
  const standIn = createSimulatedSensor({ url: server.url, key, serial, startAt: server.now(), ...state });
  await standIn.transmit();
  return { ...linked, owner, standIn, page: await app.open(owner, { path: `sensors/${linked.id}` }) };
}

const shownKey = async (page, pattern) => (await text(page, pattern).first().textContent()).split(' ').at(-1);
const KEY = /^[\w-]{32}$/;

/** The next call to `address` reaches the server, and its reply never arrives. */
function loseReply(page, address, meanwhile) {
  async function drop(route) {
    // In this order, or a live event could bring the news that the reply does not.
    await meanwhile?.();
    await route.fetch();
    await route.abort();
  }
  return page.context().route(address, drop, { times: 1 });
}

test('acceptance check 9: a battery that falls from 25% to 19% raises an alert', async () => {
  const { page, standIn } = await openPanel({ batteryPct: 25 });
  await see(page, '25%');
  standIn.batteryPct = 19;
  await standIn.transmit();
  await see(page, 'Battery low');
  await page.goto(app.urlOf('alerts'));
  await see(page, /battery of sensor .* is low: 19%/);
});

test('acceptance check 10: 60 and 30 are refused, and 60 and 120 are pending until acknowledged', async () => {
  const { page, standIn } = await openPanel();
  await press(page, 'Edit intervals');
  await fill(page, { 'Measurement interval': '60', 'Transmission interval': '30' });
  await press(page, 'Save');
  await see(page, 'Must be at least the measurement interval');
  await fill(page, { 'Transmission interval': '120' });
  await press(page, 'Save');
  await see(page, /^Pending$/);
  await see(page, 'changing to 2 h');

  standIn.batteryPct = 77;
  await standIn.transmit();
  await see(page, '77%');
  await see(page, /^Pending$/);
  await standIn.transmit();
  await see(page, /^Applied$/);
  await see(page, /^2 h$/);

  await press(page, 'Edit intervals');
  await fill(page, { 'Transmission interval': '1,440' });
  await press(page, 'Save');
  await see(page, 'changing to 1 day');
});

test('an edit that is not acknowledged within two transmission intervals shows as not applied', async () => {
  const { page, owner, path } = await openPanel();
  await owner.put(`${path}/config`, { measureIntervalMin: 30, transmitIntervalMin: 30 });
  await see(page, /^Pending$/);
  await page.clock.setSystemTime(Date.now() + 2 * HOUR + MINUTE);
  await page.reload();
  await see(page, /^Not applied$/);
});

test('the value is live, and catches up after the device or the server loses the connection', async () => {
  const { page, send, owner, gauge } = await openPanel();
  const report = (value) => send({ measurements: [measurement(server.now(), value)] });
  await report(0.11);
  await see(page, '0.11 mm');

  await goOffline(page);
  await see(page, 'No connection');
  await report(0.22);
  await goOnline(page);
  await see(page, '0.22 mm');

  await server.restart();
  await report(0.33);
  await see(page, '0.33 mm');
  await owner.createReading(gauge, { value: 0.44 });
  await report(78);
  await see(page, '78 is out of range');
  assert.deepEqual(await text(page, /^0\.\d\d mm$/).allTextContents(), ['0.33 mm']);
});

test('the gauge form checks a serial, links it, and shows its key once; the key can be replaced', async () => {
  const owner = await server.signUp();
  const site = await owner.createSite();
  const page = await app.open(owner, { path: `sites/${site.id}` });
  await press(page, 'Add gauge');
  await select(page, 'Instrument', 'Connected sensor');
  await fill(page, { Label: 'Belfry', Model: 'R1', 'Sensor serial': 'UNKNOWN-1' });
  await press(page, 'Save');
  await see(page, 'The sensor network does not know this serial');

  const serial = registered();
  await fill(page, { 'Sensor serial': serial });
  await press(page, 'Save');
  const key = await shownKey(page, KEY);
  await see(page, `curl '${server.url}/sensor/messages'`);
  const statusWith = async (token) =>
    (await createCaller(server.url, token).post('/sensor/messages', { serial })).status;
  assert.equal(await statusWith(key), 200);
  for (const part of ['batteryPct', 'signalDbm', '"ack"']) await see(page, part);
  await page.mouse.click(5, 5);
  await press(page, 'Not yet');
  await see(page, key);
  await press(page, 'Done');
  await page.reload();
  await press(page, 'Open the sensor panel');
  await see(page, 'Transmits every');
  assert.equal(await page.getByText(key).count(), 0);

  await press(page, /Replace key/);
  await press(page, 'Replace key');
  const replacement = await shownKey(page, KEY);
  assert.deepEqual([await statusWith(key), await statusWith(replacement)], [401, 200]);
});

test('beside a sensor network, a sensor with its own key is linked, calibrated and unlinked', async () => {
  const owner = await server.signUp();
  const gauge = await owner.createGauge({ kind: 'connected' });
  const page = await app.open(owner, { path: `gauges/${gauge.id}` });
  await press(page, 'Link a sensor');
  await choose(page, 'Its own key');
  await fill(page, { 'Sensor serial': 'HOME-1' });
  await loseReply(page, '**/sensors');
  await press(page, 'Link sensor');
  const caller = createCaller(server.url, await shownKey(page, KEY));
  await press(page, 'Done');
  await see(page, 'No subscription');

  await caller.post('/sensor/messages', { serial: 'HOME-1', measurements: [measurement(server.now(), 78.42)] });
  await see(page, 'Last measurements refused');
  await press(page, /Fields and calibration/);
  await fill(page, { Offset: '78' });
  await press(page, 'Save');
  await press(page, 'Review the earlier measurements');
  await press(page, 'Add 1 measurement');
  await see(page, '0.42 mm');

  await press(page, /Unlink sensor/);
  await press(page, 'Unlink');
  await see(page, 'No sensor is linked');
});

test('a renewal whose reply is lost is not called a failure, and buys one year', async () => {
  const { page, serial } = await openPanel();
  await loseReply(page, '**/renew', () => goOffline(page));
  await press(page, 'Renew for 1 year');
  await press(page, 'Renew');
  await see(page, 'It may have been renewed');
  await goOnline(page);
  await see(page, 'The renewal went through');
  await press(page, 'Buy a further year');
  await see(page, /already renewed .* until 30 Jun 2091/);
  assert.equal(network.purchases.filter((one) => one === serial).length, 1);
});

test('a backdated move says what it would reject, leaves nothing if abandoned, and can be corrected', async () => {
  const { page, owner, send } = await openPanel();
  const daysAgo = (days) => Date.now() - days * DAY;
  const typed = (days) => toIso(daysAgo(days)).slice(0, 16);
  await send({ measurements: [9, 5, 1].map((days) => measurement(daysAgo(days), days)) });
  await press(page, /Reassign/);
  await select(page, 'New gauge', 'Create a gauge');
  await fill(page, { Label: 'Pier 4', 'Removed at': typed(7) });
  await press(page, 'Reassign');
  await see(page, '2 measurements taken between removal and installation');
  await press(page, 'Go back');
  await owner.sync();
  assert.equal(owner.all('gauge').length, 1);

  await press(page, 'Reassign');
  await see(page, 'It counts as installed only now');
  await press(page, 'Reassign');
  await press(page, /Correct the move/);
  await fill(page, { 'Installed at': typed(3) });
  await press(page, 'Save');
  await see(page, '1 measurement will be charted and judged again');
  await press(page, 'Correct');
  await see(page, '1.00 mm');
});

test('a failed renewal shows its error and leaves the date, and the next shows the new date', async () => {
  const { page } = await openPanel();
  async function renew(failWith) {
    network.failWith = failWith;
    await press(page, 'Renew for 1 year');
    await press(page, 'Renew');
  }
  await renew(402);
  await see(page, 'The subscription was not renewed');
  await see(page, '30 Jun 2090');
  await renew(null);
  await see(page, /^30 Jun 2091$/);
  await seeNo(page, 'The renewal failed');
});

test("a sensor is reassigned to another site, and leaves the list of the old site's member", async () => {
  const { page, owner, gauge, serial } = await openPanel();
  const colleague = await app.open(await server.addMember(gauge.siteId), { path: 'sensors' });
  await press(colleague, new RegExp(serial));
  await see(colleague, 'Transmits every');
  assert.equal(await button(colleague, /Edit intervals|Renew|Reassign/).count(), 0);

  const { id: siteId } = await owner.createSite({ name: 'Viaduct' });
  await owner.createGauge({ siteId, label: 'Pier 3' });
  await press(page, /Reassign/);
  await select(page, 'New site', 'Viaduct');
  await select(page, 'New gauge', 'Pier 3');
  await press(page, 'Reassign');
  await see(page, 'Sensor reassigned');
  await button(page, /Pier 3.*Viaduct/).waitFor();
  assert.equal((await owner.fresh(gauge.id)).status, 'archived');
  await see(colleague, 'This sensor is not here');
});

test('the Sensors tab puts the worst health first, and can be searched', async () => {
  const owner = await server.signUp();
  const { id: siteId } = await owner.createSite();
  const fleet = [
    ['Arch', 90],
    ['Belfry', 15],
    ['Crypt', 90, toIso(Date.now() + 9 * DAY).slice(0, 10)],
    ['Dome', 3],
    ['Eaves', 90],
    ['Façade', 90, '2020-01-01'],
  ];
  for (const [name, batteryPct, end] of fleet) {
    const gauge = await owner.createGauge({ siteId, label: `${name} crack` });
    await (await linkTestSensor(server, owner, { gauge, serial: registered(end) })).send({ batteryPct });
  }
  const page = await app.open(owner, { viewport: { width: 390, height: 1400 } });
  await openTab(page, 'Sensors');
  await see(page, 'Eaves crack');
  const labels = await text(page, / crack$/).allTextContents();
  assert.deepEqual(labels.map((label) => label[0]).join(''), 'FDBCAE');

  await fill(page, { 'Search sensors': 'facade' });
  await seeNo(page, 'Dome crack');
  await see(page, 'Subscription expired');
});
