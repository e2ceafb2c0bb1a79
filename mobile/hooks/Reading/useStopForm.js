import { figuresOf } from '../../../domain/calibration.js';
import { hasAllAxes, studMovement, studPosition } from '../../../domain/points.js';
import { useEntryQuestions } from './useEntryQuestions.js';
import { useReadingForm } from './useReadingForm.js';

/** What three studs' `figures`, by axis, come to as they are typed. Null for another layout, or until all are there. */
export function typedStudMovement(point, figures, takenAt) {
  const { layout, gauges, read } = point;
  if (
    layout !== 'three-stud' ||
    !hasAllAxes(point, gauges) ||
    read.some(({ axis }) => typeof figures[axis] !== 'number')
  )
    return null;
  if (read.some(({ baseline }) => !baseline)) return studPosition(figures) ? null : { warning: 'no-triangle' };
  const readings = read.map((gauge) => [
    gauge.axis,
    { ...figuresOf(gauge, { asRead: figures[gauge.axis], takenAt }), takenAt },
  ]);
  return studMovement(gauges, Object.fromEntries(readings));
}

const axesInUse = ({ read }) =>
  Object.fromEntries(read.filter(({ status }) => status === 'active').map((gauge) => [gauge.axis, gauge]));

/** `useReadingForm` for a gauge, or for the axes of a point that are in use. It gives them as `gauges`, by field. */
export function useStopForm(stop, options) {
  const { acceptsStuds } = useEntryQuestions();
  const gauges = stop.entity === 'point' ? axesInUse(stop) : { value: stop };
  const approve = (figures, takenAt) => acceptsStuds(typedStudMovement(stop, figures, takenAt)?.warning);
  // Studs are nearly always further apart than a value may be.
  return { gauges, ...useReadingForm({ gauges, approve, zeroesItself: stop.layout === 'three-stud', ...options }) };
}
