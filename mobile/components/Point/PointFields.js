import { useState } from 'react';
import { AXIS_NAMES, directionName } from '../../../domain/points.js';
import { typedStudMovement } from '../../hooks/Point/usePointReading.js';
import { FigureField } from '../Reading/FigureField.js';
import { Figure } from '../Reading/ReadingFigures.js';
import { Card, Inline } from '../ui/index.js';
import { StudWarning, usePointFigures } from './PointFigures.js';
import { StudDiagram } from './StudDiagram.js';

function signsOf(point, axis) {
  const [plus, minus] = [1, -1].map((sign) => directionName(point, axis, sign));
  return [plus && `+ is ${plus}`, minus && `− is ${minus}`].filter(Boolean).join(', ');
}

/** A figure for each axis of a point, for the `entry` of `usePointReading`. Enter goes to the next, and then to `onDone`. */
export function PointFields({ point, entry: { form, gauges }, onDone }) {
  const [onward, setOnward] = useState(null);
  const movement = typedStudMovement(point, form.values, form.timeOfEntry());
  const results = usePointFigures(point, movement);
  const hasStuds = point.layout === 'three-stud';
  return (
    <>
      {Object.entries(gauges).map(([axis, gauge], index, all) => (
        <FigureField
          key={axis}
          {...{ form, gauge, name: axis, label: AXIS_NAMES[axis], hint: signsOf(point, axis) }}
          compact={hasStuds}
          focusRequest={form.field(axis).focusRequest ?? (onward?.index === index ? onward : null)}
          autoFocus={index === 0}
          onSubmitEditing={() => (index < all.length - 1 ? setOnward({ index: index + 1 }) : onDone())}
        />
      ))}
      {movement?.opening != null && (
        <Card>
          <Inline>
            {results.map(({ axis, name, moved, direction }) => (
              <Figure large key={axis} label={name} value={moved} note={direction ?? 'from baseline'} />
            ))}
          </Inline>
        </Card>
      )}
      <StudWarning movement={movement} />
      {hasStuds && <StudDiagram />}
    </>
  );
}
