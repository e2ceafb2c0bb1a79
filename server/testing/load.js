import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ENTITIES, entitiesWhere } from '../../domain/sync/entities.js';
import { MINUTE, toIso, YEAR } from '../../domain/time.js';
import { createCaller, createDevice, formOf } from './client.js';
import { exampleFields } from './examples.js';
import { plainJpeg } from './images.js';
import { allReadings, linkTestSensor, measurement } from './sensors.js';

const MADE_BY_USERS = entitiesWhere(({ parent, writers }) => parent && writers.create.length > 0);

const LIMIT = 1;
// Every other reading crosses the limit, so each of those must have exactly one alert.
const valueAt = (index) => (index % 2 === 0 ? 0.5 : 1.5);

/**
 * A phone with photos, a sensor, and a desk that makes every other kind of record, writing without pause to whichever
 * server `urlNow()` names. As real ones do, each repeats a call until it is answered. `finish()` stops them, and checks
 * that all that was acknowledged is stored exactly once.
 */
export async function startLoad(urlNow, owner) {
  const typedGauge = await owner.createGauge();
  const sensor = await linkTestSensor({ url: urlNow() }, owner);
  for (const { id } of [typedGauge, sensor.gauge]) {
    await owner.create('threshold', { gaugeId: id, series: 'raw', op: 'gt', value: LIMIT, recipients: [] });
  }
  const deskSite = await owner.createSite();
  const [jpeg, start] = [await plainJpeg(), Date.now() - 5 * YEAR];
  const timeAt = (index) => start + index * MINUTE;
  const acknowledged = { readings: [], photos: [], measurements: [], others: [], interrupted: 0 };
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

  let { cursor } = owner;
  async function create(entity, fields) {
    const { file, ancestorFields } = ENTITIES[entity];
    const id = randomUUID();
    if (file) {
      const path = file.upload.replace(':id', fields[ancestorFields[0]]);
      return (await untilAnswered(owner.token, path, formOf({ ...fields, id, file: jpeg }))).id;
    }
    const changes = [owner.change(entity, id, fields)];
    const reply = await untilAnswered(owner.token, '/sync', { deviceId: owner.deviceId, cursor, changes });
    assert.deepEqual(reply.results, [{ id: changes[0].id, status: 'applied' }]);
    ({ cursor } = reply);
    return id;
  }

  async function phone() {
    for (let index = 0; running; index++) {
      const id = await create('reading', {
        gaugeId: typedGauge.id,
        value: valueAt(index),
        takenAt: toIso(timeAt(index)),
      });
      acknowledged.readings.push(id);
      acknowledged.photos.push(await create('photo', { readingId: id }));
    }
  }

  // Each round has a gauge and a reading of its own, which come before what lies on them.
  async function desk() {
    const parents = { siteId: deskSite.id };
    while (running) {
      for (const entity of MADE_BY_USERS) {
        acknowledged.others.push((parents[`${entity}Id`] = await create(entity, exampleFields(entity, parents))));
      }
    }
  }

  async function device() {
    for (let index = 0; running; index++) {
      const taken = measurement(timeAt(index), valueAt(index));
      await untilAnswered(sensor.key, '/sensor/messages', { serial: sensor.serial, measurements: [taken] });
      acknowledged.measurements.push(taken.takenAt);
    }
  }

  const writers = Promise.all([phone(), device(), desk()]);

  async function finish() {
    running = false;
    await writers;
    const reader = createDevice(urlNow(), owner);
    await reader.sync();
    const sorted = (records, field) => records.map((record) => record[field]).sort();
    const isAtDesk = ({ siteId }) => siteId === deskSite.id;
    const inField = (entity) => reader.all(entity).filter((record) => !isAtDesk(record));
    const [typed, measured] = [await allReadings(reader, typedGauge), await allReadings(reader, sensor.gauge)];
    assert.deepEqual(sorted(typed, 'id'), [...acknowledged.readings].sort());
    assert.deepEqual(sorted(measured, 'takenAt'), acknowledged.measurements);
    assert.equal(reader.records.get(sensor.gauge.id).readingCount, measured.length);
    assert.deepEqual(sorted(inField('photo'), 'id'), [...acknowledged.photos].sort());
    for (const id of acknowledged.photos) assert.equal((await reader.get(`/photos/${id}`)).status, 200);
    const crossings = [...typed, ...measured].filter(({ value }) => value > LIMIT);
    assert.deepEqual(sorted(inField('alert'), 'readingId'), sorted(crossings, 'id'));
    const others = MADE_BY_USERS.flatMap((entity) => reader.all(entity)).filter(isAtDesk);
    assert.deepEqual(sorted(others, 'id'), [...acknowledged.others].sort());
    return {
      readings: typed.length + measured.length,
      photos: acknowledged.photos.length,
      alerts: crossings.length,
      others: others.length,
    };
  }

  return { acknowledged, finish };
}
