import { gaugeFigures } from '../../../domain/figures.js';
import { AXIS_NAMES, directionName, LAYOUTS } from '../../../domain/points.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { STUD_WARNINGS } from '../../utils/readingEntry.js';
import { Banner } from '../ui/index.js';

/**
 * Each of a point's results as `{axis, name, gauge, format, moved, direction}`, at one of its movements. With none, it
 * is each gauge's own latest.
 */
export function usePointFigures(point, movement) {
  const { choices } = useUnits();
  return LAYOUTS[point.layout].results.map((axis) => {
    const gauge = point.gauges[axis];
    const { formatChange: format } = gaugeFigures(gauge ?? point.read[0] ?? point, choices);
    const change = movement ? movement[axis] : gauge?.movement;
    const direction = format(change) === format(0) ? null : directionName(point, axis, change);
    return { axis, name: AXIS_NAMES[axis], gauge, format, moved: format(change), direction };
  });
}

export const StudWarning = ({ movement }) =>
  movement?.warning ? <Banner tone="warning" {...STUD_WARNINGS[movement.warning]} /> : null;
