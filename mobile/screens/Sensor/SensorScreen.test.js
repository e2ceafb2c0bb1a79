import { screen } from '@testing-library/react-native';
import { DAY, HOUR, toIso } from '../../../domain/time.js';
import { aGaugeRead, fill, openApp, press, see, SITE } from '../../testing/app.js';
import { pickOption } from '../../testing/gauges.js';

const ago = (ms) => toIso(Date.now() - ms);
const sensorId = crypto.randomUUID();
const [gauge, reading] = aGaugeRead(0.9, { kind: 'connected', sensorId });
const SENSOR = {
  ...{ entity: 'sensor', id: sensorId, siteId: SITE.id, gaugeId: gauge.id, serial: 'R1-0042', protocol: 'direct' },
  ...{ measureIntervalMin: 60, transmitIntervalMin: 60, pendingConfig: null, offset: 0, scale: 1, refusals: [] },
  ...{ batteryPct: 4, signalDbm: -97, lastSeenAt: ago(HOUR / 2), subscriptionEnd: '2090-06-30' },
  ...{ installedAt: ago(DAY), expected: { count: 0, at: ago(DAY) }, receivedCount: 20 },
  ...{ valueField: 'value', lastFigure: 0.52, lastTakenAt: ago(HOUR) },
};

const openPanel = (fields, others = [gauge, reading]) =>
  openApp({ records: [SITE, ...others, { ...SENSOR, ...fields }], routes: [{ name: 'Sensor', params: { sensorId } }] });

test('offline, the panel shows what was last known', async () => {
  await openPanel({ pendingConfig: { measureIntervalMin: 60, transmitIntervalMin: 1440, requestedAt: ago(3 * HOUR) } });
  for (const text of ['0.52 mm', 'Battery nearly empty', '−97 dBm', '20 of 23 expected']) await see(text);
  await see('changing to 1 day');
  expect(await see('Not applied')).toHaveLength(1);
});

test('intervals are checked on the device, and an edit that cannot be sent stays in its form', async () => {
  await openPanel();
  await press('Edit intervals');
  await fill({ 'Measurement interval': '5' });
  await press('Save');
  await see('Must be between 10 and 1440 min');
  await fill({ 'Measurement interval': '30' });
  await press('Save');
  await see(/connect|reach/i);
  expect(screen.getByLabelText('Measurement interval')).toHaveDisplayValue('30');
});

test('the owner is told when the gauge was deleted, and can still reassign the sensor', async () => {
  await openPanel({}, []);
  await see('Gauge deleted');
  await press(/Reassign/);
  expect(await see('Add a gauge to this site first')).toHaveLength(1);
});

test('with no connection, a connected gauge is saved without its sensor, and the user is told', async () => {
  await openApp({ records: [SITE], routes: [{ name: 'GaugeForm', params: { siteId: SITE.id } }] });
  await pickOption('Instrument', 'Connected sensor');
  await fill({ Label: 'Belfry', Model: 'R1', 'Sensor serial': 'R1-0042' });
  await press('Save');
  await see('The gauge was saved without its sensor');
  expect(await see('Link a sensor')).toHaveLength(1);
});
