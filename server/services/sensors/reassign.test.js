import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '../../../domain/time.js';
import { alertsOn, allReadings, linkTestSensor, measurement } from '../../testing/sensors.js';
import { startTestServer } from '../../testing/server.js';

const START = Date.now() - 20 * DAY;
const at = (hours) => START + hours * HOUR;
const TRIP = { removedAt: toIso(at(2)), installedAt: toIso(at(4)) };
// The value tells the hour. Hours 2 and 3 are in the van.
const SERIES = [0, 1, 2, 3, 4, 5].map((hour) => measurement(at(hour), hour));
let server, owner;

before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
after(() => server.close());

async function reassign({ path }, fields, gaugeFields) {
  const gauge = await owner.createGauge(gaugeFields);
  return { gauge, ...(await owner.post(`${path}/reassign`, { gaugeId: gauge.id, ...fields })) };
}
const kept = async (gauge) =>
  (await allReadings(owner, gauge)).map(({ value, approval }) =>
    approval === 'approved' ? value : `${value} ${approval}`,
  );
const charted = async (gauge) => (await owner.get(`/gauges/${gauge.id}/series`)).body.buckets.map(({ mean }) => mean);

test('the old gauge keeps its history and is archived, and later readings go to the new one only', async () => {
  const linked = await linkTestSensor(server, owner);
  await linked.send({ measurements: [SERIES[0]] });
  const { gauge, body } = await reassign(linked);
  assert.deepEqual([body.sensor.gaugeId, body.sensor.siteId], [gauge.id, gauge.siteId]);
  await linked.send({ measurements: [SERIES[0], SERIES[1], measurement(server.now(), 7)] });

  assert.deepEqual([await kept(linked.gauge), await kept(gauge)], [[0, 1], [7]]);
  const [old, next] = [await owner.fresh(linked.gauge.id), await owner.fresh(gauge.id)];
  assert.deepEqual([old.status, old.sensorId, next.sensorId, next.kind], ['archived', null, linked.id, 'connected']);
  assert.equal((await owner.post(`${linked.path}/reassign`, { gaugeId: gauge.id })).status, 200);
});

for (const when of ['before', 'after']) {
  test(`measurements sent ${when} a backdated move end where they were taken, and those of the van do not count`, async () => {
    const linked = await linkTestSensor(server, owner);
    await owner.create('threshold', { gaugeId: linked.gauge.id, series: 'raw', op: 'gt', value: 1.5, recipients: [] });
    if (when === 'before') await linked.send({ measurements: SERIES });
    const { gauge } = await reassign(linked, TRIP);
    assert.equal((await linked.send({ measurements: SERIES })).stored, when === 'before' ? 0 : 6);

    assert.deepEqual(await kept(linked.gauge), [0, 1, '2 rejected', '3 rejected']);
    assert.deepEqual(
      [await charted(linked.gauge), await charted(gauge)],
      [
        [0, 1],
        [4, 5],
      ],
    );
    assert.equal((await owner.fresh(linked.gauge.id)).latest.value, 1);
    assert.equal((await owner.fresh(gauge.id)).baseline.value, 4);
    assert.equal((await owner.fresh(linked.id)).receivedCount, 2);
    assert.deepEqual(
      (await alertsOn(owner, linked.gauge)).filter(({ withdrawnAt }) => !withdrawnAt),
      [],
    );
  });
}

test('a backdated move leaves typed readings, and keeps a discussed measurement with its replies', async () => {
  const linked = await linkTestSensor(server, owner);
  await linked.send({ measurements: SERIES });
  const reply = await owner.create('reply', { readingId: (await owner.fresh(linked.gauge.id)).latest.id, text: 'Odd' });
  await owner.createReading(linked.gauge, { value: 9, takenAt: toIso(at(6)) });
  const { gauge } = await reassign(linked, TRIP);
  assert.deepEqual(await kept(linked.gauge), [0, 1, '2 rejected', '3 rejected', '5 rejected', 9]);
  assert.deepEqual(await kept(gauge), [4, 5]);
  assert.equal((await owner.fresh(reply.readingId)).gaugeId, linked.gauge.id);
});

test('a move backdated over thousands of measurements is finished as due work', async () => {
  const linked = await linkTestSensor(server, owner);
  const many = Array.from({ length: 6000 }, (_, index) => measurement(at(4) + index * MINUTE, 1));
  for (const measurements of [many.slice(0, 3000), many.slice(3000)]) await linked.send({ measurements });
  const { gauge } = await reassign(linked, TRIP);
  await server.runJobs();
  const [old, next] = [await owner.fresh(linked.gauge.id), await owner.fresh(gauge.id)];
  assert.deepEqual([old.readingCount, old.latest, old.baseline, next.readingCount], [0, null, null, 6000]);
});

test('impossible times, another unit, a taken gauge and a stranger’s gauge are refused', async () => {
  const [linked, other] = [await linkTestSensor(server, owner), await linkTestSensor(server, owner)];
  const refusedField = async (...given) => Object.keys((await reassign(linked, ...given)).body.error.fields);
  assert.deepEqual(await refusedField({ removedAt: TRIP.installedAt, installedAt: TRIP.removedAt }), ['installedAt']);
  assert.deepEqual(await refusedField({ installedAt: toIso(server.now() + HOUR) }), ['installedAt']);
  assert.deepEqual(await refusedField({}, { type: 'tilt', unit: 'deg' }), ['gaugeId']);
  assert.equal((await reassign(linked, { gaugeId: other.gauge.id })).status, 409);
  assert.equal((await reassign(linked, { gaugeId: (await (await server.signUp()).createGauge()).id })).status, 404);
  await reassign(linked, TRIP);
  assert.deepEqual(await refusedField({ removedAt: toIso(at(3)) }), ['removedAt']);
});

test('a sensor cannot write to a former gauge that was deleted', async () => {
  const linked = await linkTestSensor(server, owner);
  await owner.remove('gauge', linked.gauge.id);
  await reassign(linked, TRIP);
  const { stored, refused } = await linked.send({ measurements: [SERIES[0], SERIES[5]] });
  assert.deepEqual([stored, refused[0].index, refused[0].error.code], [1, 0, 'gone']);
});

test("a sensor goes with a site that is handed over, and stops writing to its former owner's gauges", async () => {
  const linked = await linkTestSensor(server, owner);
  const { gauge } = await reassign(linked, TRIP);
  const heir = await server.addMember(gauge.siteId);
  assert.equal((await owner.put(`/sites/${gauge.siteId}/owner`, { userId: heir.user.id })).status, 200);

  const { stored, refused } = await linked.send({ measurements: [SERIES[0], SERIES[5]] });
  assert.deepEqual([stored, refused.length], [1, 1]);
  assert.equal((await owner.post(`${linked.path}/key`)).status, 403);
  assert.equal((await heir.post(`${linked.path}/key`)).status, 200);
});

test('messages that race with moves each land once', async () => {
  const linked = await linkTestSensor(server, owner);
  const gauges = [linked.gauge, await owner.createGauge(), await owner.createGauge()];
  async function move() {
    for (const { id } of gauges.slice(1))
      assert.equal((await owner.post(`${linked.path}/reassign`, { gaugeId: id })).status, 200);
  }
  async function report(lane) {
    for (let step = 0; step < 10; step++)
      await linked.send({ measurements: [measurement(server.now() + lane * 10_000 + step, 1)] });
  }
  await Promise.all([move(), ...[-2, -1, 1, 2].map(report)]);
  await owner.sync();
  assert.equal(
    gauges.reduce((sum, { id }) => sum + owner.records.get(id).readingCount, 0),
    40,
  );
});

test('a move says how many measurements it concerns, and can be corrected and taken back', async () => {
  const linked = await linkTestSensor(server, owner);
  await linked.send({ measurements: SERIES });
  await owner.create('reply', { readingId: (await owner.fresh(linked.gauge.id)).latest.id, text: 'Odd' });
  const trial = await reassign(linked, { removedAt: TRIP.removedAt, dryRun: true });
  assert.deepEqual(
    [trial.body.measurements, await kept(linked.gauge)],
    [{ moved: 0, rejected: 4, restored: 0 }, [0, 1, 2, 3, 4, 5]],
  );

  const { gauge } = await reassign(linked, { removedAt: TRIP.removedAt });
  const both = async () => [await charted(linked.gauge), await charted(gauge)];
  const correct = async (times) => (await owner.patch(`${linked.path}/move`, times)).body;
  assert.deepEqual(await both(), [[0, 1], []]);
  assert.deepEqual((await correct({ installedAt: toIso(at(3)) })).measurements, { moved: 0, rejected: 0, restored: 3 });
  assert.deepEqual(await both(), [
    [0, 1],
    [3, 4, 5],
  ]);
  const { measurements, sensor } = await correct({ removedAt: toIso(at(4)), installedAt: toIso(at(5)) });
  assert.deepEqual([measurements, sensor.receivedCount], [{ moved: 1, rejected: 1, restored: 1 }, 1]);
  assert.deepEqual([await both(), (await owner.fresh(gauge.id)).baseline.value], [[[0, 1, 2, 3], [5]], 5]);

  for (let tap = 0; tap < 2; tap++) await owner.post(`${linked.path}/move/undo`, { gaugeId: gauge.id });
  assert.deepEqual([await kept(linked.gauge), await charted(gauge)], [[0, 1, 2, 3, 4, 5], []]);
  const [old, next] = [await owner.fresh(linked.gauge.id), await owner.fresh(gauge.id)];
  assert.deepEqual([old.status, old.sensorId, next.sensorId], ['active', linked.id, null]);
  assert.equal((await linked.send({ measurements: SERIES })).duplicates, 6);
  await owner.post(`${linked.path}/reassign`, { gaugeId: gauge.id, ...TRIP });
  assert.deepEqual(await charted(gauge), [4, 5]);
});

test('a gauge made for a move comes only with the move, and has the thresholds of the old one', async () => {
  const { path, gauge, send } = await linkTestSensor(server, owner, { offset: 78 });
  await owner.create('threshold', {
    gaugeId: gauge.id,
    series: 'raw',
    op: 'gt',
    value: 1.5,
    recipients: ['a@example.org'],
  });
  const move = { gaugeId: randomUUID(), newGauge: { siteId: (await owner.createSite()).id, label: 'Pier 4' } };
  assert.equal((await owner.post(`${path}/reassign`, { ...move, dryRun: true })).status, 200);
  assert.equal((await owner.post(`${path}/reassign`, { ...move, removedAt: toIso(server.now() + DAY) })).status, 400);
  assert.equal(await owner.fresh(move.gaugeId), undefined);

  for (let tap = 0; tap < 2; tap++) assert.equal((await owner.post(`${path}/reassign`, move)).status, 200);
  await send({ measurements: [measurement(server.now(), 80)] });
  assert.deepEqual(
    (await alertsOn(owner, { id: move.gaugeId })).map(({ value }) => value),
    [2],
  );
  assert.equal((await server.mails('a@example.org')).filter(({ subject }) => subject.includes('Pier 4')).length, 1);
});
