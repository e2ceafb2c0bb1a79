import { randomUUID } from 'node:crypto';
import { DAY, toIso } from '../domain/time.js';
import { signUpAt } from '../server/testing/client.js';
import { createSimulatedSensor, simulatedCrack } from './sensor.js';

export const SAMPLE_ACCOUNT = {
  email: 'demo@example.org',
  password: 'simulated data',
  displayName: 'Demo (simulated)',
};

const HISTORY = 400 * DAY;
const ADDRESS = 'Simulated data: nothing here was measured';
const FASTEST = { measureIntervalMin: 10, transmitIntervalMin: 10 };

const SITES = [
  {
    site: { name: 'Church tower (simulated)', lat: 52.2053, lng: 0.1218 },
    zone: 'West face',
    connected: [
      { label: 'Belfry crack', crack: { width: 2.1, driftPerYear: 0.9 }, limit: 0.8, state: { batteryPct: 86 } },
      {
        label: 'Stair crack',
        crack: { width: 0.8, perDegree: -0.03 },
        state: { batteryPct: 22, drainPerMessage: 0.04 },
      },
      { label: 'Porch crack', crack: { width: 1.4 }, daysPaid: 20, state: { batteryPct: 64, repeats: true } },
    ],
    typed: [{ label: 'Buttress gauge', crack: { width: 13.4, driftPerYear: 1.1 } }],
  },
  {
    site: { name: 'Mill house (simulated)', lat: 52.1765, lng: 0.0962 },
    zone: 'North façade',
    connected: [
      { label: 'Gable crack', crack: { width: 3.2 }, goesSilent: true, state: { batteryPct: 71, signalDbm: -119 } },
    ],
    typed: [
      { label: 'Kitchen window', crack: { width: 10.2, perDegree: -0.06 } },
      { label: 'Cellar arch', crack: { width: 9.7, perDegree: 0 } },
    ],
  },
];

// A serial that the network knows and no gauge has, for trying out linking.
export const SPARE_SERIAL = 'SIM-SPARE';

async function addTypedGauge(owner, place, { label, crack }, since) {
  const gauge = await owner.createGauge({ ...place, label });
  const measure = simulatedCrack({ ...crack, since });
  const changes = [];
  for (let time = since; time < owner.now(); time += 14 * DAY) {
    const { value, tempC } = measure(time);
    const fields = { gaugeId: gauge.id, takenAt: toIso(time), value: Number(value.toFixed(1)), tempC };
    changes.push(owner.change('reading', randomUUID(), fields));
  }
  await owner.sync(changes);
}

async function addConnectedGauge({ owner, url, network }, place, given, since) {
  const { label, crack, limit, daysPaid = 300, goesSilent = false, state } = given;
  const serial = `SIM-${String(network.devices.size).padStart(3, '0')}`;
  network.devices.set(serial, toIso(owner.now() + daysPaid * DAY).slice(0, 10));
  const gauge = await owner.createGauge({ ...place, label, kind: 'connected', model: 'Simulated' });
  const { body } = await owner.post('/sensors', { serial, gaugeId: gauge.id, ...FASTEST });
  if (body.error) throw new Error(body.error.message);

  const measure = simulatedCrack({ ...crack, since });
  const sensor = createSimulatedSensor({ url, key: network.key, serial, measure, startAt: since, ...state });
  await sensor.runUntil(owner.now());
  if (sensor.lastError) throw sensor.lastError;
  if (limit)
    await owner.create('threshold', {
      gaugeId: gauge.id,
      series: 'movement',
      op: 'absGt',
      value: limit,
      recipients: [],
    });
  return Object.assign(sensor, FASTEST, { silent: goesSilent });
}

/** Signs up the sample account, gives it two sites with a year of history, and returns its simulated sensors. */
export async function createSampleAccount(url, network, now) {
  const owner = Object.assign(await signUpAt(url, SAMPLE_ACCOUNT, now), { now });
  const since = owner.now() - HISTORY;
  network.devices.set(SPARE_SERIAL, toIso(owner.now() + 365 * DAY).slice(0, 10));
  const sensors = [];
  for (const { site, zone, connected, typed } of SITES) {
    const { id: siteId } = await owner.createSite({ ...site, address: ADDRESS });
    const place = { siteId, zoneId: (await owner.create('zone', { siteId, name: zone })).id };
    for (const gauge of typed) await addTypedGauge(owner, place, gauge, since);
    for (const gauge of connected) sensors.push(await addConnectedGauge({ owner, url, network }, place, gauge, since));
  }
  return sensors;
}
