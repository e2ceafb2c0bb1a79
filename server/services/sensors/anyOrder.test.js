import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../../../domain/time.js';
import {
  addIntegration,
  alertsOn,
  allReadings,
  linkTestSensor,
  measurement,
  newEui,
  webhookOf,
} from '../../testing/sensors.js';
import { startTestServer } from '../../testing/server.js';
import { rollUp } from '../series/rollUp.js';

const START = Date.UTC(2024, 0, 1);
const LIMIT = 1.5;
let server, owner;

before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
after(() => server.close());

// Values are eighths, so that sums are exact in any order.
const eighths = (min, max) => fc.integer({ min: min * 8, max: max * 8 }).map((count) => count / 8);
const step = fc.record({
  gap: fc.constantFrom(10 * MINUTE, HOUR, 5 * HOUR, 2 * DAY, 9 * DAY),
  value: eighths(-1, 3),
  tempC: fc.option(eighths(-10, 35)),
});

function seriesOf(steps) {
  let time = START;
  return steps.map(({ gap, value, tempC }) => measurement((time += gap), value, { tempC }));
}

/** A series, and a delivery of it: shuffled with repeats, cut into messages, sent in waves, with rollups in between. */
const scenario = fc.array(step, { minLength: 2, maxLength: 60, size: 'max' }).chain((steps) => {
  const series = seriesOf(steps);
  const withRepeats = fc.subarray(series).map((repeats) => [...series, ...repeats]);
  const wave = fc.record({
    sizes: fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 4 }),
    rollUp: fc.boolean(),
  });
  return fc.record({
    series: fc.constant(series),
    shuffled: withRepeats.chain((all) => fc.shuffledSubarray(all, { minLength: all.length })),
    waves: fc.array(wave, { minLength: 1, maxLength: 5 }),
  });
});

async function rollUpNow({ id, siteId }) {
  await rollUp(server.app, { gaugeId: id, siteId });
  await server.runJobs();
}

async function deliver({ send, gauge }, { shuffled, waves }) {
  const left = [...shuffled];
  let stored = 0;
  for (let turn = 0; left.length > 0; turn++) {
    const wave = waves[turn % waves.length];
    const replies = await Promise.all(wave.sizes.map((size) => send({ measurements: left.splice(0, size) })));
    for (const reply of replies) stored += reply.stored;
    if (wave.rollUp) await rollUpNow(gauge);
  }
  return stored;
}

async function outcomeOf(gauge) {
  const measured = ({ takenAt, value, tempC, compensatedValue }) => ({ takenAt, value, tempC, compensatedValue });
  const chart = async (points) => (await owner.get(`/gauges/${gauge.id}/series?points=${points}`)).body.buckets;
  const charts = [await chart(1), await chart(7)];
  await rollUpNow(gauge);
  const rollups = await server.app.db
    .selectFrom('rollups')
    .selectAll()
    .where('gaugeId', '=', gauge.id)
    .orderBy('width')
    .orderBy('start')
    .execute();
  const { latest, rate, readingCount } = await owner.fresh(gauge.id);
  return {
    readings: (await allReadings(owner, gauge)).map(measured),
    latest: measured(latest),
    rate,
    readingCount,
    charts,
    rollups: rollups.map((row) => ({ ...row, gaugeId: null })),
  };
}

test('a series in any order, with repeats, gives the readings, latest value and rollups of the ordered one', async () => {
  const property = fc.asyncProperty(scenario, async (given) => {
    const [ordered, jumbled] = [await linkTestSensor(server, owner), await linkTestSensor(server, owner)];
    await owner.create('threshold', {
      gaugeId: jumbled.gauge.id,
      series: 'raw',
      op: 'gt',
      value: LIMIT,
      recipients: [],
    });
    await ordered.send({ measurements: given.series });
    assert.equal(await deliver(jumbled, given), given.series.length);

    const expected = await outcomeOf(ordered.gauge);
    assert.deepEqual(
      expected.readings.map(({ takenAt, value, tempC }) => ({ takenAt, value, tempC })),
      given.series.map((one) => ({ ...one })),
    );
    assert.equal(expected.latest.takenAt, given.series.at(-1).takenAt);
    assert.ok(expected.rollups.length > 0);
    assert.deepEqual(await outcomeOf(jumbled.gauge), expected);
    assert.equal(
      (await alertsOn(owner, jumbled.gauge, 'threshold')).length > 0,
      given.series.some(({ value }) => value > LIMIT),
    );
  });
  await fc.assert(property, { seed: 20_270_106, numRuns: 20 });
});

const mirrored = (series) => series.map((one) => ({ ...one, value: 1 - one.value }));
const withTwoAxes = ({ value, ...rest }) => ({ ...rest, x: value, y: 1 - value });

for (const protocol of ['direct', 'chirpstack', 'things-stack']) {
  test(`so does each channel of a device that has several (${protocol})`, async () => {
    const integration = protocol !== 'direct' && (await addIntegration(owner, { protocol }));
    const property = fc.asyncProperty(scenario, async (given) => {
      const device = { serial: newEui(), integrationId: integration.id };
      const [x, y] = [
        await linkTestSensor(server, owner, { ...device, valueField: 'x' }),
        await linkTestSensor(server, owner, { ...device, valueField: 'y' }),
      ];
      const post = integration
        ? ({ measurements }) => webhookOf(server, integration)(x.serial, { measurements })
        : x.send;
      const send = ({ measurements }) => post({ measurements: measurements.map(withTwoAxes) });
      assert.equal(await deliver({ send, gauge: y.gauge }, given), 2 * given.series.length);

      // A sample with no temperature would take that of a neighbour in its uplink, so these have none.
      const series = given.series.map((one) => ({ ...one, tempC: integration ? null : one.tempC }));
      for (const [{ gauge }, measurements] of [
        [x, series],
        [y, mirrored(series)],
      ]) {
        const ordered = await linkTestSensor(server, owner);
        await ordered.send({ measurements });
        assert.deepEqual(await outcomeOf(gauge), await outcomeOf(ordered.gauge));
      }
    });
    await fc.assert(property, { seed: 20_270_107, numRuns: 4 });
  });
}
