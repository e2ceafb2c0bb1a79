import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, toIso, YEAR } from '../../domain/time.js';
import { createCaller, createDevice, formOf } from './client.js';
import { plainJpeg } from './images.js';
import { allReadings, linkTestSensor, measurement } from './sensors.js';

const LIMIT = 1;
// Every other reading crosses the limit, so each of those must have exactly one alert.
const valueAt = (index) => (index % 2 === 0 ? 0.5 : 1.5);

/**
 * A phone with photos and a sensor, writing without pause to whichever server `urlNow()` names. As real ones do, each
 * repeats a call until it is answered. `finish()` stops them, and checks that all that was acknowledged is stored
 * exactly once.
 */
export async function startLoad(urlNow, owner) {
  const typedGauge = await owner.createGauge();
  const sensor = await linkTestSensor({ url: urlNow() }, owner);
  for (const { id: gaugeId } of [typedGauge, sensor.gauge]) {
    await owner.create('threshold', { gaugeId, series: 'raw', op: 'gt', value: LIMIT, recipients: [] });
  }
  const [jpeg, start] = [await plainJpeg(), Date.now() - 5 * YEAR];
  const timeAt = (index) => start + index * MINUTE;
  const acknowledged = { readings: [], photos: [], measurements: [], interrupted: 0 };
  let running = true;

  async function untilAnswered(token, path, body) {
    for (;;) {
      const reply = await createCaller(urlNow(), token)
        .post(path, body)
        .catch(() => null);
      if (reply) {
        assert.equal(reply.status, 200, JSON.stringify(reply.body));
        return reply.body;
      }
      acknowledged.interrupted++;
      await sleep(50);
    }
  }

  async function phone() {
    let { cursor } = owner;
    for (let index = 0; running; index++) {
      const fields = { gaugeId: typedGauge.id, value: valueAt(index), takenAt: toIso(timeAt(index)) };
      const change = owner.change('reading', randomUUID(), fields);
      const reply = await untilAnswered(owner.token, '/sync', { deviceId: owner.deviceId, cursor, changes: [change] });
      assert.equal(reply.results[0].status, 'applied');
      ({ cursor } = reply);
      acknowledged.readings.push(change.recordId);
      const form = formOf({ id: randomUUID(), readingId: change.recordId, file: jpeg });
      acknowledged.photos.push((await untilAnswered(owner.token, '/photos', form)).id);
    }
  }

  async function device() {
    for (let index = 0; running; index++) {
      const taken = measurement(timeAt(index), valueAt(index));
      await untilAnswered(sensor.key, '/sensor/messages', { serial: sensor.serial, measurements: [taken] });
      acknowledged.measurements.push(taken.takenAt);
    }
  }

  const writers = Promise.all([phone(), device()]);

  async function finish() {
    running = false;
    await writers;
    const reader = createDevice(urlNow(), owner);
    await reader.sync();
    const sorted = (records, field) => records.map((record) => record[field]).sort();
    const [typed, measured] = [await allReadings(reader, typedGauge), await allReadings(reader, sensor.gauge)];
    assert.deepEqual(sorted(typed, 'id'), [...acknowledged.readings].sort());
    assert.deepEqual(sorted(measured, 'takenAt'), acknowledged.measurements);
    assert.equal(reader.records.get(sensor.gauge.id).readingCount, measured.length);
    assert.deepEqual(sorted(reader.all('photo'), 'id'), [...acknowledged.photos].sort());
    for (const id of acknowledged.photos) assert.equal((await reader.get(`/photos/${id}`)).status, 200);
    const crossings = [...typed, ...measured].filter(({ value }) => value > LIMIT);
    assert.deepEqual(sorted(reader.all('alert'), 'readingId'), sorted(crossings, 'id'));
    return { readings: typed.length + measured.length, photos: acknowledged.photos.length, alerts: crossings.length };
  }

  return { acknowledged, finish };
}
