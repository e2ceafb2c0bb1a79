import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { analyse } from '../../domain/analysis/analyse.js';
import { readSeries } from '../../domain/analysis/fixtures/readSeries.js';
import { simulatedCrack } from '../../domain/analysis/fixtures/simulatedCrack.js';
import { HOUR, MINUTE, toIso } from '../../domain/time.js';
import { gauges } from '../data/gauges.js';
import { up as upgrade } from '../data/migrations/151-verdicts.js';
import { analyseGauge } from '../services/analysis.js';
import { createDevice, formOf } from '../testing/client.js';
import { startTestServer } from '../testing/server.js';

const server = await startTestServer();
after(() => server.close());
const owner = await server.signUp();

const analysisOf = async (gauge) => (await owner.get(`/gauges/${gauge.id}/analysis`)).body;
const drifting = (options) => simulatedCrack({ movement: (years) => 0.4 * years, ...options });

async function storedVerdict(gauge) {
  await server.advance(MINUTE);
  return (await owner.fresh(gauge.id)).verdict;
}

test('typed readings get the verdict that a phone works out, and the gauge keeps its word', async () => {
  const gauge = await owner.createGauge();
  const readings = drifting().map((reading) => ({ ...reading, gaugeId: gauge.id, takenAt: toIso(reading.takenAt) }));
  const changes = readings.map((reading) => owner.change('reading', randomUUID(), reading));
  await owner.sync(changes);
  assert.deepEqual(await analysisOf(gauge), analyse(gauge, readings));
  assert.equal(await storedVerdict(gauge), 'progressive');

  await owner.sync(
    changes.slice(10).map(({ recordId }) => owner.change('reading', recordId, undefined, { deleted: true })),
  );
  assert.equal(await storedVerdict(gauge), 'too-early');
});

test('a logged series is judged on daily means, through a replacement in the middle of a day', async () => {
  const gauge = await owner.createGauge();
  const days = simulatedCrack({ everyDays: 1 });
  const readings = days.flatMap((day) => [0, 2, 4].map((hours) => ({ ...day, takenAt: day.takenAt + hours * HOUR })));
  const at = days[300].takenAt + HOUR;
  const lines = readings.map(({ takenAt, value, tempC }) => [toIso(takenAt), takenAt >= at ? value - 6 : value, tempC]);
  const file = Buffer.from(['Time,Width,Temp', ...lines].join('\n'));
  await owner.post(
    `/gauges/${gauge.id}/import`,
    formOf({ timeColumn: 'Time', valueColumn: 'Width', tempColumn: 'Temp', file }),
  );
  assert.notEqual(await storedVerdict(gauge), 'seasonal');

  const step = { at: toIso(at), closingId: randomUUID(), openingId: randomUUID(), closing: 10, opening: 4 };
  await owner.edit('gauge', gauge.id, { replacements: [step] });
  assert.equal(await storedVerdict(gauge), 'seasonal');
  const { driftPerYear, slips, points } = await analysisOf(gauge);
  assert.ok(Math.abs(driftPerYear - analyse(gauge, readings).driftPerYear) < 1e-6);
  assert.deepEqual([slips, points.length], [[], days.length]);
});

test('a new gauge is too early, and a hygrometer has no verdict', async () => {
  const { verdict, driftPerYear } = await analysisOf(await owner.createGauge());
  assert.deepEqual([verdict, driftPerYear], ['too-early', null]);
  const hygrometer = await owner.createGauge({ type: 'hygro', unit: 'pctRH' });
  assert.equal((await owner.get(`/gauges/${hygrometer.id}/analysis`)).status, 400);
});

test('a sensor’s jump changes its verdict at once, and leaves that of the day before as it was', async () => {
  const gauge = await owner.createGauge({ kind: 'connected' });
  const { body } = await owner.post('/sensors', { serial: 'J-1', gaugeId: gauge.id });
  const sensor = createDevice(server.url, { token: body.key });
  const now = server.app.now();
  const send = (hoursAgo, value) => {
    const measurements = hoursAgo.map((hours) => ({ takenAt: toIso(now - hours * HOUR), value }));
    return sensor.post('/sensor/messages', { serial: 'J-1', measurements });
  };
  await send(
    Array.from({ length: 240 }, (_, index) => 240.01 - index - 1),
    1,
  );
  assert.equal(await storedVerdict(gauge), 'too-early');
  await send([0], 4);
  assert.equal(await storedVerdict(gauge), 'moving');

  const { jump, points } = (await owner.get(`/gauges/${gauge.id}/analysis?points=4`)).body;
  assert.deepEqual([jump.size, points.map(({ value }) => value)], [3, [1, 1, 1, 4]]);
  const earlier = await analyseGauge(server.app.db, await gauges.byId(server.app.db, gauge.id), {
    to: now - 24 * HOUR,
  });
  assert.deepEqual([earlier.verdict, earlier.jump], ['too-early', null]);
});

test('the upgrade works stored verdicts out again', async () => {
  const gauge = await owner.createGauge();
  const readings = readSeries(
    readFileSync(new URL('../../domain/analysis/fixtures/cases/one-step.csv', import.meta.url)),
  );
  await owner.sync(
    readings.map((one) =>
      owner.change('reading', randomUUID(), { ...one, gaugeId: gauge.id, takenAt: toIso(one.takenAt) }),
    ),
  );
  await server.advance(MINUTE);
  await gauges.update(server.app.db, [{ id: gauge.id, verdict: 'progressive' }], ['verdict']);
  await upgrade(server.app.db);
  await server.advance(MINUTE);
  assert.equal((await gauges.byId(server.app.db, gauge.id)).verdict, 'settled');
});
