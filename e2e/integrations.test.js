import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR } from '../domain/time.js';
import { allReadings, newEui, webhookOf } from '../server/testing/sensors.js';
import { startApp } from './support/app.js';
import { choose, fill, press, see, select, text } from './support/page.js';

const app = await startApp();
const { server } = app;
after(() => app.close());

test('a two-axis tiltmeter is heard through a new integration, and linked to a point without typing', async () => {
  const owner = await server.signUp();
  const { id: siteId } = await owner.createSite();
  const point = await owner.create('point', { siteId, label: 'Spire', layout: 'two-axis' });
  const axisOf = (axis) =>
    owner.createGauge({ siteId, pointId: point.id, axis, label: `Spire ${axis}`, type: 'tilt', unit: 'deg' });
  const gauges = [await axisOf('x'), await axisOf('y')];
  const page = await app.open(owner, { path: 'sensors' });
  await press(page, /LoRaWAN integrations/);
  await press(page, 'Add an integration');
  await choose(page, 'The Things Stack');
  await fill(page, { Name: 'Churches' });
  await press(page, 'Get the key');
  const [, key] = (await text(page, /^Bearer /).textContent()).split(' ');
  const uplink = webhookOf(server, { protocol: 'things-stack', key });
  await press(page, 'Done');

  const eui = newEui();
  const report = (AngleX, AngleY, at) =>
    uplink(eui, { Volt: 3.4, AngleX, AngleY, AngleZ: 89, Temp: 7 }, { at, name: 'spire' });
  await report(0.25, -0.5, server.now() - HOUR);
  await press(page, /^spire/);
  await select(page, 'Link it to', 'Spire x');
  await see(page, 'AngleY · −0.5');
  await press(page, 'Link sensor');
  await press(page, 'Review the earlier measurements');
  await press(page, 'Add 2 measurements');
  await see(page, '2 measurements added');
  await see(page, '75% · 3.40 V');
  await report(0.75, -1.5, server.now());
  await see(page, /^−1\.50*°$/);
  const measured = async (gauge) => (await allReadings(owner, gauge)).flatMap(({ value, tempC }) => [value, tempC]);
  assert.deepEqual(await Promise.all(gauges.map(measured)), [
    [0.25, 7, 0.75, 7],
    [-0.5, 7, -1.5, 7],
  ]);
});
