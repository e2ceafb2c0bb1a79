import { AXIS_NAMES, LAYOUTS } from '../points.js';
import { toMs } from '../time.js';

// A point's charts, in the form that layout.js describes, from its movements. `unit` is a displayUnit.

const COLORS = ['rawSeries', 'pinkSeries', 'compensatedSeries'];

export function axesChart({ layout }, movements, unit) {
  const lines = LAYOUTS[layout].results.map((axis, index) => ({
    ...{ key: axis, label: AXIS_NAMES[axis], color: COLORS[index], unit, change: true },
    points: movements.map((movement) => ({ x: toMs(movement.at), y: movement[axis] })),
  }));
  return { title: 'Movement from the baseline', lines };
}

/** The path in the plane of the first two results, from the baseline at 0, 0. */
export function pathChart({ layout }, movements, unit) {
  const [across, up] = LAYOUTS[layout].results;
  const points = movements.map((movement) => ({ x: movement[across], y: movement[up] })).filter(({ x }) => x !== null);
  const line = { unit, change: true };
  return {
    title: 'Path',
    against: { label: AXIS_NAMES[across], ...line },
    lines: [
      { ...line, key: 'latest', label: 'Latest', color: 'pinkSeries', shape: 'dots', points: points.slice(-1) },
      { ...line, key: 'path', label: `${AXIS_NAMES[up]} against ${AXIS_NAMES[across]}`, color: 'rawSeries', points },
    ],
  };
}
