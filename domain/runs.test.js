import assert from 'node:assert/strict';
import { test } from 'node:test';
import { followChanges, followLatest, isBarrier, runFinder } from './runs.js';

// A series is drawn with a character a reading: X is outside the limit, ~ near it, . inside, and a space is no reading.
const STATES = { X: 'outside', '~': 'near', '.': 'inside' };
const pointsOf = (drawing) =>
  [...drawing].flatMap((mark, at) =>
    STATES[mark] ? { id: `r${at}`, takenAt: at, value: 0, state: STATES[mark] } : [],
  );

/** The runs after a series has been each of these in turn. */
function runsAfter(...drawings) {
  const runs = [];
  drawings.forEach((drawing, step) => {
    const earlier = drawings[step - 1] ?? '';
    const changed = ({ takenAt }) => drawing[takenAt] !== earlier[takenAt];
    const arrived = pointsOf(drawing).filter(changed);
    const changes = { arrivedIds: new Set(arrived.map(({ id }) => id)), revised: pointsOf(earlier).filter(changed) };
    followChanges(runs, pointsOf(drawing), changes);
  });
  return runs;
}

const spans = (runs) =>
  runs.map((run) => (run.withdrawn ? 'withdrawn' : `${run.first.takenAt}-${run.last?.takenAt ?? ''}`));

for (const [behaviour, drawings, expected] of [
  ['each stretch outside the limit is a run, and the last stays open', ['.XX.XX'], ['1-2', '4-']],
  ['a reading near the limit neither starts a run nor ends one', ['~X~X~.~'], ['1-4']],
  ['a reading inside closes the open run', ['.XX', '.XX.'], ['1-2']],
  ['a late reading inside splits no run', ['X X', 'X.X'], ['0-']],
  ['late readings outside join the run beside them', ['. X .', '.XXX.'], ['1-3']],
  ['a late reading outside, between two inside, is a run of its own', ['. .', '.X.'], ['1-1']],
  ['deleting the reading between two runs keeps both', ['X.X', 'X X'], ['0-0', '2-']],
  ['correcting the only reading of a run withdraws it', ['X.X', '..X'], ['withdrawn', '2-']],
  ['correcting the cause leaves the rest of its run', ['XX', '.X'], ['1-']],
  ['deleting the reading that closed a run opens it again', ['X.', 'X'], ['0-']],
]) {
  test(behaviour, () => assert.deepEqual(spans(runsAfter(...drawings)), expected));
}

test('a cause that is moved in time takes its run along', () => {
  const runs = runsAfter('. .X');
  const points = pointsOf('.X.');
  points[1].id = 'r3';
  followChanges(runs, points, { arrivedIds: new Set(['r3']), revised: [{ id: 'r3', takenAt: 3 }] });
  assert.deepEqual(spans(runs), ['1-1']);
});

test('a run keeps the ends that lie in readings which were left out', () => {
  const runs = runsAfter('.XXXXXXX');
  const points = pointsOf('   X.X');
  points[0].gapBefore = points[2].gapAfter = true;
  followChanges(runs, points, { arrivedIds: new Set(['r4']), revised: [points[1]] });
  assert.deepEqual(spans(runs), ['1-']);
});

test('the barriers are the readings outside within a run, and those inside between runs', () => {
  const runAt = runFinder(runsAfter('~X X~.', '~X.X~.'));
  const barriers = pointsOf('~X.X~.').filter((point) => isBarrier(point, runAt));
  assert.deepEqual(barriers, pointsOf(' X X .'));
});

test('judging the latest reading alone opens a run once, and closes it at the reading before', () => {
  const runs = [];
  pointsOf('XX.').forEach((point, index, points) => followLatest(runs, point, points[index - 1]));
  assert.deepEqual(spans(runs), ['0-1']);
});

test('ten times the noise costs about ten times the comparisons', () => {
  function comparisons(crossings) {
    let count = 0;
    const runs = runsAfter('X.'.repeat(crossings));
    const points = pointsOf('X.'.repeat(crossings)).map(({ takenAt, ...point }) =>
      Object.defineProperty(point, 'takenAt', { get: () => (count++, takenAt) }),
    );
    followChanges(runs, points, { arrivedIds: new Set(), revised: points });
    return count;
  }
  assert.ok(comparisons(5000) < 15 * comparisons(500));
});
