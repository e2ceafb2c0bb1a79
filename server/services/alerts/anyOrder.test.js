import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { rateAt } from '../../../domain/rate.js';
import { judge } from '../../../domain/thresholds.js';
import { toMs } from '../../../domain/time.js';
import { alertsRunningBetween } from '../../data/alerts.js';
import { startTestServer } from '../../testing/server.js';
import { dayToIso, watchedGauge } from './fixtures/watchedGauge.js';

const SETTINGS = { seed: Number(process.env.SEED ?? 22), numRuns: Number(process.env.RUNS ?? 40) };

let server;
let owner;
before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
after(() => server.close());

const value = fc.constantFrom(-1.5, 0, 0.3, 0.9, 1, 1.2, 2.5);
const rule = fc.record({
  series: fc.constantFrom('raw', 'movement', 'compensated', 'rate'),
  op: fc.constantFrom('gt', 'lt', 'absGt'),
  value: fc.constant(1),
  resetMargin: fc.constantFrom(0, 0.25),
});
const series = fc.uniqueArray(
  fc.record({
    day: fc.integer({ min: 0, max: 300 }).map((halves) => halves / 2),
    value,
    tempC: fc.constantFrom(20, 20, 35, null),
    arrival: fc.nat(1000),
    endsSync: fc.boolean(),
    repeated: fc.boolean(),
  }),
  { selector: ({ day }) => day, minLength: 1, maxLength: 25, size: 'max' },
);
const sortedBy = (items, key) => items.toSorted((a, b) => a[key] - b[key]);

async function deliver(watched, entries) {
  let changes = [];
  for (const entry of entries) {
    changes.push(watched.readingChange(entry.day, entry.value, { tempC: entry.tempC }));
    if (!entry.endsSync && entry !== entries.at(-1)) continue;
    await owner.sync(changes);
    changes = entry.repeated ? changes.slice(-2) : [];
  }
}

/** The runs of the series as it now stands, found the slow and plain way. */
function trueRuns(watched) {
  const gauge = owner.records.get(watched.gauge.id);
  const readings = sortedBy(
    owner.all('reading').flatMap((one) => (one.gaugeId === gauge.id ? { ...one, takenAt: toMs(one.takenAt) } : [])),
    'takenAt',
  );
  const runs = [];
  let armed = true;
  for (const reading of readings) {
    const { state } = judge(owner.records.get(watched.ruleId), gauge, reading, rateAt(gauge, reading, readings));
    if (state === 'inside') armed = true;
    if (state !== 'outside') continue;
    if (armed) runs.push([]);
    runs.at(-1).push(reading);
    armed = false;
  }
  return runs;
}

async function assertEveryRunHasAnAlert(watched) {
  const outside = trueRuns(watched).flat();
  const alerts = await alertsRunningBetween(server.app.db, watched.ruleId, watched.gauge.id);
  assert.equal(alerts.length, watched.standing().length);
  for (const { takenAt } of outside) {
    const covering = alerts.filter(({ run }) => run.first.takenAt <= takenAt && !(run.last?.takenAt < takenAt));
    assert.equal(covering.length, 1, `alerts for the reading at ${new Date(takenAt).toISOString()}`);
  }
  const outsideIds = outside.map(({ id }) => id);
  for (const { readingId } of alerts) assert.ok(outsideIds.includes(readingId), 'an alert stands without a cause');
}

/** A fixed baseline, so that movement does not depend on which reading comes first. */
const watch = (fields) => watchedGauge(owner, fields, { baseline: { value: 0.3, takenAt: dayToIso(-1) } });

test('an ordered series gives exactly one alert a run, at its first reading', () =>
  fc.assert(
    fc.asyncProperty(rule, series, async (fields, entries) => {
      const watched = await watch(fields);
      await deliver(watched, sortedBy(entries, 'day'));
      assert.deepEqual(
        watched.alerts().map(({ readingId, withdrawnAt }) => [readingId, withdrawnAt]),
        trueRuns(watched).map(([first]) => [first.id, null]),
      );
    }),
    SETTINGS,
  ));

test('in any order and with repeats, no reading outside the limit is left without an alert for its run', () =>
  fc.assert(
    fc.asyncProperty(rule, series, async (fields, entries) => {
      const watched = await watch(fields);
      await deliver(watched, sortedBy(entries, 'arrival'));
      await assertEveryRunHasAnAlert(watched);
    }),
    SETTINGS,
  ));

const correction = fc.record({
  index: fc.nat(),
  fields: fc.oneof(
    fc.constant(null),
    fc.record({ value }),
    fc.record({ tempC: fc.constantFrom(0, null) }),
    fc.record({ takenAt: fc.nat(150).map((day) => dayToIso(day + 0.25)) }),
  ),
});

test('after any corrections and deletions, every run has an alert and every standing alert a cause', () =>
  fc.assert(
    fc.asyncProperty(rule, series, fc.array(correction, { maxLength: 8 }), async (fields, entries, corrections) => {
      const watched = await watch(fields);
      await deliver(watched, sortedBy(entries, 'arrival'));
      for (const [step, { index, fields: corrected }] of corrections.entries()) {
        const { day } = entries[index % entries.length];
        // No two readings are moved to one instant, so that time alone orders them here.
        const apart = corrected?.takenAt && { takenAt: new Date(toMs(corrected.takenAt) + step).toISOString() };
        await (corrected ? watched.correct(day, { ...corrected, ...apart }) : watched.remove(day));
        await assertEveryRunHasAnAlert(watched);
      }
    }),
    SETTINGS,
  ));

test('so it is after corrections far apart in a long series, sent in one sync', () => {
  const stretches = fc.array(fc.tuple(value, fc.integer({ min: 1, max: 40 })), { minLength: 30, maxLength: 40 });
  const corrections = fc.array(fc.tuple(fc.nat(), fc.option(value)), { minLength: 2, maxLength: 8 });
  return fc.assert(
    fc.asyncProperty(rule, stretches, corrections, async (fields, parts, edits) => {
      const values = parts.flatMap(([one, length]) => Array(length).fill(one)).slice(0, 600);
      const watched = await watch(fields);
      await watched.addTogether(...values.map((one, day) => [day, one, { tempC: 20 }]));
      const changeOf = ([index, one]) =>
        owner.change('reading', watched.idOf(index % values.length), { value: one }, { deleted: one === null });
      await owner.sync(edits.map(changeOf));
      await assertEveryRunHasAnAlert(watched);
    }),
    { ...SETTINGS, numRuns: SETTINGS.numRuns / 2 },
  );
});
