import { byTakenAt } from './time.js';

// A run is a stretch of readings outside a rule's limit, and has one alert. It is `{first, last, cause}`: the places
// of its ends, and the reading that its alert names. `last` is null while the run is open, so that readings which
// prolong it need no write. A run whose `first` is null no longer stands for any readings.
//
// A point is a judged reading, `{id, takenAt, value, state}`. The functions here change their `runs` in place.

const placeOf = ({ id, takenAt }) => ({ id, takenAt });

const causeOf = ({ id, takenAt, value }) => ({ id, takenAt, value });
const isOutside = ({ state }) => state === 'outside';
const isAfter = (a, b) => byTakenAt(a, b) > 0;
const covers = ({ first, last }, point) => first !== null && !isAfter(first, point) && !(last && isAfter(point, last));

export const openRunOf = (runs) => runs.find(({ first, last }) => first !== null && last === null);

export function closeRun(run, last) {
  Object.assign(run, isAfter(run.first, last) ? { first: null, last: null } : { last: placeOf(last) });
}

/** Whether a reading that is judged for the first time leaves the runs as they are, wherever it falls in time. */
export function changesNothing(openSince, point) {
  if (point.state === null) return true;
  return openSince ? point.state !== 'inside' && isAfter(point, openSince) : !isOutside(point);
}

/** Whether what happens on one side of this point, which has not changed, has no bearing on the other side. */
export function isBarrier(runs, point) {
  const covered = runs.some((run) => covers(run, point));
  return covered ? isOutside(point) : point.state === 'inside';
}

/** Judges the latest reading alone. `previous` is the last reading that the rule is known to have judged. */
export function settleLatest(runs, latest, previous) {
  const open = openRunOf(runs);
  if (open && latest.state === 'inside') {
    closeRun(open, previous && isAfter(latest, previous) ? previous : { id: latest.id, takenAt: latest.takenAt - 1 });
  } else if (!open && isOutside(latest)) {
    const resumed = runs.find((run) => covers(run, latest));
    if (resumed) resumed.last = null;
    else runs.push({ first: placeOf(latest), last: null, cause: causeOf(latest) });
  }
}

/** Shrinks a run that has had a correction to the readings that are still outside the limit. */
function trim(run, { points, atStart, atEnd }, revisedIds) {
  const outside = points.filter((point) => covers(run, point) && isOutside(point));
  const lostCause = revisedIds.has(run.cause.id);
  if (outside.length === 0) return Object.assign(run, { first: null, last: null, withdrawn: lostCause });
  if (lostCause) run.cause = causeOf(outside.find(({ id }) => id === run.cause.id) ?? outside[0]);
  if (atStart || outside[0] !== points[0]) run.first = placeOf(outside[0]);
  if (atEnd || outside.at(-1) !== points.at(-1)) run.last = placeOf(outside.at(-1));
}

/** Splits points into stretches outside the limit, each with the runs that it holds. No point splits a run. */
function stretchesOf(points, runs) {
  const ahead = runs.filter(({ first }) => first !== null).sort((a, b) => byTakenAt(b.first, a.first));
  const stretches = [];
  let stretch = null;
  for (const point of points) {
    while (ahead.at(-1)?.last && isAfter(point, ahead.at(-1).last)) ahead.pop();
    const run = ahead.length > 0 && covers(ahead.at(-1), point) ? ahead.at(-1) : null;
    if (!run && point.state === 'inside') stretch = null;
    else if (!stretch && (run || isOutside(point))) stretches.push((stretch = { points: [], runs: [] }));
    stretch?.points.push(point);
    if (run && stretch.runs.at(-1) !== run) stretch.runs.push(run);
  }
  return stretches;
}

/** The run for a stretch that has none: one whose cause has only been moved in time, or a new one if any is due. */
function runFor(stretch, runs, isDue) {
  const outside = stretch.points.filter(isOutside);
  for (const run of runs.filter(({ withdrawn }) => withdrawn)) {
    const moved = outside.find(({ id }) => id === run.cause.id);
    if (moved) return Object.assign(run, { first: placeOf(moved), cause: causeOf(moved), withdrawn: false });
  }
  const cause = outside.find(isDue);
  if (!cause) return null;
  runs.push({ first: placeOf(cause), cause: causeOf(cause) });
  return runs.at(-1);
}

/**
 * Brings runs into line with changed readings. `window.points` are all the judged readings around them, in time order,
 * from a barrier or the series' start (`atStart`) to a barrier or its end (`atEnd`). `arrivedIds` names those that are
 * new or have a new value, and `revised` has the old places of those that were corrected or deleted.
 */
export function settleRuns(runs, window, { arrivedIds, revised }) {
  const { points, atEnd } = window;
  const open = openRunOf(runs);
  if (open && atEnd) {
    // Whatever arrived before the last reading that had been judged is late, and so lies within the run.
    const judged = [open.first, ...revised, points.findLast(({ id }) => !arrivedIds.has(id)) ?? open.first];
    open.last = placeOf(judged.sort(byTakenAt).at(-1));
  }
  const revisedIds = new Set(revised.map(({ id }) => id));
  for (const run of runs) if (revised.some((place) => covers(run, place))) trim(run, window, revisedIds);

  const latest = atEnd ? points.at(-1) : null;
  // After a correction, a latest reading outside the limit needs an alert even if it is older than the rule.
  const isDue = (point) => arrivedIds.has(point.id) || (point === latest && revised.length > 0);
  for (const stretch of stretchesOf(points, runs)) {
    const [start, end] = [stretch.points[0], stretch.points.at(-1)];
    if (stretch.runs.length === 0) {
      const run = runFor(stretch, runs, isDue);
      if (!run) continue;
      run.last = placeOf(end);
      stretch.runs.push(run);
    }
    // A run reaches to the start of the stretch, or to the next run where the reading between them is gone.
    if (isAfter(stretch.runs[0].first, start)) stretch.runs[0].first = placeOf(start);
    let index = 0;
    for (const point of stretch.points) {
      if (stretch.runs[index + 1] && covers(stretch.runs[index + 1], point)) index++;
      if (!covers(stretch.runs[index], point)) stretch.runs[index].last = placeOf(point);
    }
    if (end === latest && end.state !== 'inside') stretch.runs.at(-1).last = null;
  }
}
