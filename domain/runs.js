import { groupBy } from './collections.js';
import { byTakenAt } from './time.js';

// A run is a stretch of readings outside a rule's limit, and it has one alert. With a limit of 1:
//
//   0.4   1.2   1.3   0.8   1.1   1.5
//         └─ run ─┘         └─ open run …
//
// A run is `{first, last, cause}`. `first` and `last` are positions in the series, as `{takenAt, id}`, and `cause` is the
// reading that its alert names. An open run has no `last`, so a reading that prolongs it changes nothing. A run with no
// `first` stands for no readings any more, and is `withdrawn` if that is because its cause was wrong.
//
// A point is a judged reading, `{id, takenAt, value, state}`, where the state is `outside`, `inside`, or `near` (within
// the reset margin, which neither starts a run nor ends one). The functions here change `runs` in place.

const positionOf = ({ id, takenAt }) => ({ id, takenAt });
const causeOf = ({ id, takenAt, value }) => ({ id, takenAt, value });
const runFrom = (point) => ({ first: positionOf(point), last: null, cause: causeOf(point) });

const isOutside = ({ state }) => state === 'outside';
const isAfter = (a, b) => byTakenAt(a, b) > 0;
export const hasReadings = ({ first }) => first !== null;
const covers = (run, point) =>
  hasReadings(run) && !isAfter(run.first, point) && !(run.last && isAfter(point, run.last));

export const openRunOf = (runs) => runs.find((run) => hasReadings(run) && run.last === null);

/** Gives `runAt(point)`, the run that covers a point, if any. Runs never overlap, so it is a binary search. */
export function runFinder(runs) {
  const sorted = runs.filter(hasReadings).sort((a, b) => byTakenAt(a.first, b.first));
  return function runAt(point) {
    let [low, high] = [0, sorted.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (isAfter(sorted[middle].first, point)) high = middle;
      else low = middle + 1;
    }
    return low > 0 && covers(sorted[low - 1], point) ? sorted[low - 1] : undefined;
  };
}

export function closeRun(run, last) {
  Object.assign(run, isAfter(run.first, last) ? { first: null, last: null } : { last: positionOf(last) });
}

/** Whether a reading that is judged for the first time leaves the runs as they are, wherever it falls in time. */
export function changesNothing(openRun, point) {
  if (point.state === null) return true;
  return openRun ? point.state !== 'inside' && isAfter(point, openRun.first) : !isOutside(point);
}

/**
 * Whether an unchanged point shields what lies beyond it from any change on its other side. One inside the limit
 * between runs does, as no run can cross it. So does one outside the limit in a run, as that run stands whatever happens.
 */
export const isBarrier = (point, runAt) => (runAt(point) ? isOutside(point) : point.state === 'inside');

/** Judges the latest reading alone. `previous` is the last reading that the rule is known to have judged. */
export function followLatest(runs, latest, previous) {
  const open = openRunOf(runs);
  if (open && latest.state === 'inside') {
    const justBefore = { id: latest.id, takenAt: latest.takenAt - 1 };
    closeRun(open, previous && isAfter(latest, previous) ? previous : justBefore);
  } else if (!open && isOutside(latest)) {
    const resumed = runs.find((run) => covers(run, latest));
    if (resumed) resumed.last = null;
    else runs.push(runFrom(latest));
  }
}

/** An open run reaches to the last reading that had been judged. Whatever arrived before that one is late, and lies in it. */
function closeAtLastJudged(run, points, { arrivedIds, revised }) {
  const lastUnchanged = points.findLast(({ id }) => !arrivedIds.has(id)) ?? run.first;
  run.last = positionOf([run.first, ...revised, lastUnchanged].sort(byTakenAt).at(-1));
}

/** Shrinks each run that has had a correction to its readings that are still outside the limit. */
function shrinkCorrected(runs, points, revised) {
  const runAt = runFinder(runs);
  const corrected = new Set(revised.map(runAt).filter(Boolean));
  const outsideByRun = groupBy(points.filter(isOutside), runAt);
  const revisedIds = new Set(revised.map(({ id }) => id));
  for (const run of corrected) {
    const outside = outsideByRun.get(run);
    const lostCause = revisedIds.has(run.cause.id);
    if (!outside) {
      Object.assign(run, { first: null, last: null, withdrawn: lostCause });
      continue;
    }
    if (lostCause) run.cause = causeOf(outside.find(({ id }) => id === run.cause.id) ?? outside[0]);
    if (!outside[0].gapBefore) run.first = positionOf(outside[0]);
    if (!outside.at(-1).gapAfter) run.last = positionOf(outside.at(-1));
  }
}

/**
 * Cuts the points into stretches, each of which starts outside the limit and ends before the next point inside it. A
 * point that a run covers never ends a stretch. Each stretch is a list of `{point, run}`.
 */
function stretchesOf(points, runAt) {
  const stretches = [];
  let stretch = null;
  for (const point of points) {
    const run = runAt(point);
    if (!run && point.state === 'inside') stretch = null;
    else if (!stretch && (run || isOutside(point))) stretches.push((stretch = []));
    stretch?.push({ point, run });
  }
  return stretches;
}

/** Lets the runs in a stretch cover all of it: the first reaches back to its start, and each forward to the next. */
function growRuns(stretch) {
  let current = stretch.find(({ run }) => run).run;
  if (isAfter(current.first, stretch[0].point)) current.first = positionOf(stretch[0].point);
  for (const { point, run } of stretch) {
    current = run ?? current;
    if (!covers(current, point)) current.last = positionOf(point);
  }
  return current;
}

/** Gives a stretch that has no run the run of a cause that was only moved in time, or a new one if an alert is due. */
function startRun(runs, stretch, withdrawnByCause, isDue) {
  const outside = stretch.map(({ point }) => point).filter(isOutside);
  const cause = outside.find(({ id }) => withdrawnByCause.has(id)) ?? outside.find(isDue);
  if (!cause) return undefined;
  const run = { first: positionOf(stretch[0].point), last: positionOf(stretch.at(-1).point), cause: causeOf(cause) };
  if (withdrawnByCause.has(cause.id)) return Object.assign(withdrawnByCause.get(cause.id), run, { withdrawn: false });
  runs.push(run);
  return run;
}

/**
 * Brings runs into line with changed readings. It closes the open run, shrinks the runs that were corrected, gives each
 * stretch outside the limit a run, and opens the run that holds the latest reading. So with 1.2, 0.8 and 1.1 there are
 * two runs; deleting the 0.8 leaves both alerts, and correcting the 1.2 to 0.2 withdraws the first.
 *
 * `arrivedIds` names the readings that are new or have a new value, and `revised` has the old positions of those that
 * were corrected or deleted. `points` are in time order, and reach from each change to a barrier, or the end of the
 * series, on both sides. A barrier beyond which readings were left out has `gapBefore` or `gapAfter`.
 */
export function followChanges(runs, points, { arrivedIds, revised }) {
  const reachesEnd = !points.at(-1)?.gapAfter;
  const latest = reachesEnd ? points.at(-1) : undefined;
  const open = openRunOf(runs);
  if (open && reachesEnd) closeAtLastJudged(open, points, { arrivedIds, revised });

  shrinkCorrected(runs, points, revised);

  const withdrawnByCause = new Map(runs.filter(({ withdrawn }) => withdrawn).map((run) => [run.cause.id, run]));
  // After a correction, a latest reading outside the limit needs an alert even if it is older than the rule.
  const isDue = (point) => arrivedIds.has(point.id) || (point === latest && revised.length > 0);
  for (const stretch of stretchesOf(points, runFinder(runs))) {
    const lastRun = stretch.some(({ run }) => run)
      ? growRuns(stretch)
      : startRun(runs, stretch, withdrawnByCause, isDue);
    if (lastRun && stretch.at(-1).point === latest && latest.state !== 'inside') lastRun.last = null;
  }
}
