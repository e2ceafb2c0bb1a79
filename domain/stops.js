import { isDerived, LAYOUTS, studMovement } from './points.js';
import { toMs } from './time.js';

// A stop is what someone walks to on a visit: a gauge, or a point with the gauges that are `read` there. On one visit
// it has a `state` (read, skipped or due) and its `entries`, each a `{gauge, reading}`.

export const gaugesAt = (stop) => stop.read ?? [stop];

export const isReadByHand = (stop) => stop.status === 'active' && stop.kind !== 'connected' && !isDerived(stop);

export const isDue = ({ state }) => state === 'due';

/** Lowest first. Those with no key come last, and ties stay as they were. */
function sortedBy(stops, keyOf) {
  const key = (stop) => keyOf(stop) ?? Number.MAX_VALUE;
  return [...stops].sort((a, b) => key(a) - key(b));
}

export const inWalkingOrder = (stops) => sortedBy(stops, ({ order }) => order);

/** In the order in which they were read. One that was not read keeps its place behind the one before it. */
export function inOrderRead(stops) {
  let time = -Number.MAX_VALUE;
  const times = new Map(stops.map((stop) => [stop, (time = toMs(stop.entries[0]?.reading.takenAt) ?? time)]));
  return sortedBy(stops, (stop) => times.get(stop));
}

/** The first stop after this one that is still due, going round to the start; or undefined. */
export function nextDue(stops, { id }) {
  const index = stops.findIndex((stop) => stop.id === id);
  return [...stops.slice(index + 1), ...stops.slice(0, index)].find(isDue);
}

/** A stop's entries and, for three studs, the opening and shear that the server will work out from them. */
export function withResults(stop, entries) {
  const hasStuds = stop.layout === 'three-stud' && entries.filter(({ gauge }) => gauge.baseline).length === 3;
  if (!hasStuds) return entries;
  const readings = Object.fromEntries(entries.map(({ gauge, reading }) => [gauge.axis, reading]));
  const movement = studMovement(stop.gauges, readings);
  const { takenAt, tempC } = readings.ab;
  const baseline = { value: 0, takenAt: stop.gauges.ab.baseline.takenAt };
  const results = LAYOUTS[stop.layout].results
    .filter((axis) => stop.gauges[axis] && movement[axis] !== null)
    .map((axis) => ({ gauge: { ...stop.gauges[axis], baseline }, reading: { takenAt, tempC, value: movement[axis] } }));
  return [...entries, ...results];
}
