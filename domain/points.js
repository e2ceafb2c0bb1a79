import { calibrationAt, uncalibrate } from './calibration.js';
import { baselineReading, movementOf } from './movement.js';
import { tidy } from './numbers.js';
import { HOUR, toIso, toMs } from './time.js';

// A point groups two or three gauges that are read together. Each names it by `pointId`, and has one `axis` of it.

/** `axes` are read, and `results` are what the point charts, judges and reports. */
export const LAYOUTS = {
  'two-axis': { name: 'Two axes', axes: ['x', 'y'], results: ['x', 'y'] },
  'three-axis': { name: 'Three axes', axes: ['x', 'y', 'z'], results: ['x', 'y', 'z'] },
  'three-stud': { name: 'Three studs', axes: ['ab', 'ac', 'bc'], results: ['opening', 'shear'] },
};

export const AXIS_NAMES = { x: 'X', y: 'Y', z: 'Z', ab: 'AB', ac: 'AC', bc: 'BC', opening: 'Opening', shear: 'Shear' };

const STUDS = LAYOUTS['three-stud'];

/** A distance between two studs, which says little by itself. */
export const isStud = ({ pointId, axis }) => Boolean(pointId) && STUDS.axes.includes(axis);

/** The opening or the shear of three studs: a gauge whose readings the server works out from theirs. */
export const isDerived = ({ axis }) => STUDS.results.includes(axis);

/** Axis → gauge, from any gauges. Where two devices gave one axis to two gauges, every device picks the same. */
export function gaugesOfPoint(point, gauges) {
  const { axes, results } = LAYOUTS[point.layout];
  const own = gauges.filter(({ pointId, axis }) => pointId === point.id && [...axes, ...results].includes(axis));
  return Object.fromEntries(own.sort((a, b) => (a.id < b.id ? 1 : -1)).map((gauge) => [gauge.axis, gauge]));
}

export const hasAllAxes = ({ layout }, gauges) => LAYOUTS[layout].axes.every((axis) => gauges[axis]);

/** "Gable AB", "Gable opening" */
export const axisLabel = ({ label }, axis) => `${label} ${isDerived({ axis }) ? axis : AXIS_NAMES[axis]}`;

/** The fields of a three-stud point's opening or shear, which lies where its `stud` gauges do. */
export function derivedGaugeFields(point, { type, kind, model, unit, zoneId, indoor, resolution }, axis) {
  const shared = { type, kind, model, unit, zoneId, indoor, resolution };
  return { ...shared, siteId: point.siteId, pointId: point.id, axis, label: axisLabel(point, axis) };
}

const STUD_DIRECTIONS = {
  opening: { plus: 'wider', minus: 'narrower' },
  shear: { plus: 'C toward B', minus: 'C toward A' },
};

/** What a movement along an axis is called at this point, such as "left side down"; or null. */
export function directionName({ directionNames }, axis, movement) {
  if (!movement) return null;
  const sign = movement > 0 ? 'plus' : 'minus';
  return directionNames?.[axis]?.[sign] || (STUD_DIRECTIONS[axis]?.[sign] ?? null);
}

/**
 * Where stud C lies, as `{along, across}` the line from A toward B, or null if the distances form no triangle.
 * AB 60, AC 80 and BC 100 put it 0 along and 80 across.
 */
export function studPosition({ ab, ac, bc }) {
  if (!(ab + ac > bc && ab + bc > ac && ac + bc > ab)) return null;
  const along = (ab ** 2 + ac ** 2 - bc ** 2) / (2 * ab);
  return { along, across: Math.sqrt(ac ** 2 - along ** 2) };
}

/** The distances between studs after these movements. A zero only brings values into range, so it is left out. */
function studDistances(gauges, movements) {
  const distanceOf = (axis) => {
    const baseline = baselineReading(gauges[axis]);
    const calibration = calibrationAt(gauges[axis], baseline);
    return Math.abs(uncalibrate(calibration, baseline.value) * calibration.factor + (movements[axis] ?? 0));
  };
  return Object.fromEntries(STUDS.axes.map((axis) => [axis, distanceOf(axis)]));
}

// What seating a caliper on two studs again can differ by, in millimetres.
const SEATING_ERROR = 0.2;

/**
 * `{opening, shear, warning}` for one reading of each stud gauge: C's movement from the baseline, away from the line
 * AB and along it toward B. `warning` is `no-triangle`, which leaves both null, `ab-changed` or null.
 */
export function studMovement(gauges, readings) {
  const movements = Object.fromEntries(STUDS.axes.map((axis) => [axis, movementOf(gauges[axis], readings[axis])]));
  const [from, to] = [{}, movements].map((moved) => studPosition(studDistances(gauges, moved)));
  if (!from || !to) return { opening: null, shear: null, warning: 'no-triangle' };
  const abChanged = Math.abs(movements.ab) > Math.max(SEATING_ERROR, gauges.ab.resolution ?? 0);
  return {
    opening: tidy(to.across - from.across),
    shear: tidy(to.along - from.along),
    warning: abChanged ? 'ab-changed' : null,
  };
}

/** Readings of a point's axes that are further apart than this are not of one visit. */
export const SET_SPAN = HOUR;

/** The index of the one of `times`, which are in order, that is nearest to `time`. */
function nearestIndex(times, time) {
  let [low, high] = [0, times.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (times[middle] < time) low = middle + 1;
    else high = middle;
  }
  return low > 0 && time - times[low - 1] <= times[low] - time ? low - 1 : low;
}

/**
 * Matches up the readings of `axes`, each oldest first, into sets of one an axis. Two readings belong together when each
 * is the other's nearest: with X at 9:00 and 9:30 and Y at 9:31, the only set is the later X with that Y.
 */
export function readingSets([lead, ...others], readings, span = SET_SPAN) {
  const times = Object.fromEntries(
    [lead, ...others].map((axis) => [axis, readings[axis].map(({ takenAt }) => toMs(takenAt))]),
  );
  return readings[lead].flatMap((reading, index) => {
    const set = { [lead]: reading };
    for (const axis of others) {
      const nearest = nearestIndex(times[axis], times[lead][index]);
      const time = times[axis][nearest];
      if (!(Math.abs(time - times[lead][index]) <= span) || nearestIndex(times[lead], time) !== index) return [];
      set[axis] = readings[axis][nearest];
    }
    return [set];
  });
}

/** A set of readings as `{at, …}`, with the movement from the baseline in each of the layout's results. */
export function movementOfSet({ layout }, gauges, set) {
  const { axes } = LAYOUTS[layout];
  const at = toIso(toMs(set[axes[0]].takenAt));
  if (layout === 'three-stud') return { at, ...studMovement(gauges, set) };
  return { at, ...Object.fromEntries(axes.map((axis) => [axis, movementOf(gauges[axis], set[axis])])) };
}
