import { randomUUID } from 'node:crypto';
import { groupBy, indexById } from '../../../domain/collections.js';
import {
  derivedGaugeFields,
  gaugesOfPoint,
  hasAllAxes,
  isStud,
  LAYOUTS,
  movementOfSet,
  readingSets,
  SET_SPAN,
  studMovement,
} from '../../../domain/points.js';
import { GAUGE_SCHEMA } from '../../../domain/schemas/gauges.js';
import { ENTITIES } from '../../../domain/sync/entities.js';
import { toIso } from '../../../domain/time.js';
import { gauges as gaugeTable } from '../../data/gauges.js';
import { gaugesInPoints, points } from '../../data/points.js';
import { readings, readingsPage } from '../../data/readings.js';
import { differ } from '../differ.js';
import { loggedId } from '../loggedIds.js';

const STUDS = LAYOUTS['three-stud'];
const PAGE_SIZE = 5000;
const DERIVED_FIELDS = ['value', 'tempC', 'tempOrigin', 'humidityPct', 'humidityOrigin', 'deletedAt'];

// A reading bears on the sets this far from it: it can take the partner of one that is itself a span away.
const REACH = 2 * SET_SPAN;
const widened = ({ from, to }) => ({ from: from && from - REACH, to: to && to + REACH });

async function readingsIn(db, gauge, period) {
  const found = [];
  let page;
  do {
    page = await readingsPage(db, gauge.id, { ...period, after: found.at(-1), limit: PAGE_SIZE });
    found.push(...page);
  } while (page.length === PAGE_SIZE);
  return found;
}

async function setsIn(db, { axes }, gauges, period) {
  const byAxis = {};
  for (const axis of axes) byAxis[axis] = await readingsIn(db, gauges[axis], widened(period));
  const isOutside = ({ takenAt }) => takenAt < period.from || takenAt > period.to;
  return readingSets(axes, byAxis).filter((set) => !isOutside(set[axes[0]]));
}

/** A point's movement at each time that all its axes were read, oldest first. `next` is the `from` of any further page. */
export async function pointMovement({ db }, point, { from, to, limit }) {
  const layout = LAYOUTS[point.layout];
  const gauges = gaugesOfPoint(point, await gaugesInPoints(db, [point.id]));
  if (!hasAllAxes(point, gauges)) return { movements: [], next: null };
  const next = (await readingsPage(db, gauges[layout.axes[0]].id, { from, to, limit: limit + 1 }))[limit]?.takenAt;
  const sets = await setsIn(db, layout, gauges, { from, to: next === undefined ? to : next - 1 });
  return { movements: sets.map((set) => movementOfSet(point, gauges, set)), next: toIso(next) };
}

const isRegrouped = ({ gauge, was }) => !was || differ(was, gauge, ['pointId', 'axis', 'deletedAt']);

function periodOf(outcomes) {
  if (outcomes.some((outcome) => outcome.recomputed || isRegrouped(outcome))) return {};
  const versions = outcomes.flatMap(({ changes }) => changes.flatMap(({ before, after }) => [before, after]));
  const times = versions.flatMap((reading) => reading?.takenAt ?? []).sort((a, b) => a - b);
  return widened({ from: times[0], to: times.at(-1) });
}

function newDerivedGauge(point, stud, axis, now) {
  const fields = { ...GAUGE_SCHEMA.defaults, ...ENTITIES.gauge.initial, ...derivedGaugeFields(point, stud, axis) };
  return gaugeTable.build({ ...fields, id: randomUUID(), clocks: {}, createdAt: now });
}

/** The changes that make a derived gauge's readings in a period the `wanted` ones. */
async function changesTo({ db, now }, gauge, period, wanted) {
  const stored = indexById(await readingsIn(db, gauge, period));
  const missingIds = wanted.map(({ id }) => id).filter((id) => !stored.has(id));
  const deleted = indexById(await readings.byIds(db, missingIds));
  const changes = [];
  for (const reading of indexById(wanted).values()) {
    const before = stored.get(reading.id) ?? deleted.get(reading.id) ?? null;
    const after = {
      ...(before ?? readings.build({ source: 'derived', approval: 'approved' })),
      ...reading,
      deletedAt: null,
    };
    if (!before || differ(before, after, DERIVED_FIELDS)) changes.push({ before, after });
    stored.delete(reading.id);
  }
  // One with a reply or a photo has reached phones, which must hear that it has gone.
  for (const before of stored.values())
    changes.push({ before, after: before.seq === null ? null : { ...before, deletedAt: now } });
  return changes;
}

/**
 * What changes to stud gauges, as `recordReadings` has just written them, mean for their points' opening and shear.
 * Gives, for each point, `{changes, gaugeChanges, latestOnly}` to record in turn, and adds its gauges to `atHand`.
 */
export async function derivedChanges(transaction, atHand, outcomes) {
  const { db, now } = transaction;
  const bearing = outcomes.filter(
    (outcome) => isStud(outcome.gauge) && (outcome.changes.length > 0 || outcome.recomputed || isRegrouped(outcome)),
  );
  const byPoint = groupBy(bearing, ({ gauge }) => gauge.pointId);
  const members = (await gaugesInPoints(db, [...byPoint.keys()])).map((gauge) => atHand.get(gauge.id) ?? gauge);
  const membersByPoint = groupBy(members, ({ pointId }) => pointId);

  const results = [];
  for (const point of await points.byIds(db, [...membersByPoint.keys()])) {
    const gauges = gaugesOfPoint(point, membersByPoint.get(point.id));
    if (!hasAllAxes(point, gauges)) continue;
    const own = byPoint.get(point.id);
    const period = STUDS.results.every((axis) => gauges[axis]) ? periodOf(own) : {};
    const moved = (await setsIn(db, STUDS, gauges, period)).map((set) => ({ ...set.ab, ...studMovement(gauges, set) }));
    const baseline = gauges.ab.baseline && { value: 0, takenAt: gauges.ab.baseline.takenAt };

    const [changes, gaugeChanges] = [[], []];
    for (const axis of STUDS.results) {
      const before = gauges[axis] ? { ...gauges[axis] } : null;
      const gauge = Object.assign(gauges[axis] ?? newDerivedGauge(point, gauges.ab, axis, now), {
        baseline,
        baselineReadingId: null,
      });
      atHand.set(gauge.id, gauge);
      if (!before || differ(before, gauge, ['baseline'])) gaugeChanges.push({ before, after: gauge });
      const wanted = moved
        .filter((set) => set[axis] !== null)
        .map(({ takenAt, tempC, tempOrigin, humidityPct, humidityOrigin, [axis]: value }) => ({
          ...{ id: loggedId(gauge.id, takenAt), gaugeId: gauge.id, takenAt, value },
          ...{ tempC, tempOrigin, humidityPct, humidityOrigin },
        }));
      changes.push(await changesTo(transaction, gauge, period, wanted));
    }
    const latestOnly = own.some(
      (outcome) => outcome.was?.latest && !outcome.corrected && (outcome.recomputed || isRegrouped(outcome)),
    );
    results.push({ changes: changes.flat(), gaugeChanges, latestOnly });
  }
  return results;
}
