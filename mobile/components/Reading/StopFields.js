import { useState } from 'react';
import { AXIS_NAMES, directionName } from '../../../domain/points.js';
import { typedStudMovement } from '../../hooks/Reading/useStopForm.js';
import { StudWarning, usePointFigures } from '../Point/PointFigures.js';
import { StudDiagram } from '../Point/StudDiagram.js';
import { Card, Inline } from '../ui/index.js';
import { DetailFields } from './DetailFields.js';
import { EntryTime } from './EntryTime.js';
import { FigureField } from './FigureField.js';
import { TypedLimits } from './LimitNotices.js';
import { Figure } from './ReadingFigures.js';

// Enter leaves the keyboard up. Phones know the first name for that, and browsers the second.
const KEEP_KEYBOARD = { submitBehavior: 'submit', blurOnSubmit: false };

function signsOf(point, axis) {
  const [plus, minus] = [1, -1].map((sign) => directionName(point, axis, sign));
  return [plus && `+ is ${plus}`, minus && `− is ${minus}`].filter(Boolean).join(', ');
}

/** Which figure last asked for the caret: the first of a new stop, the next after Enter, or one that was refused. */
function useCaret(stopId, refusals) {
  const refusal = refusals.find(Boolean);
  const [caret, setCaret] = useState({ stopId, index: 0 });
  if (caret.stopId !== stopId) setCaret({ stopId, refusal, index: 0 });
  else if (refusal && caret.refusal !== refusal) setCaret({ stopId, refusal, index: refusals.indexOf(refusal) });
  return [caret, (index) => setCaret({ ...caret, index })];
}

/**
 * All the fields of a `useStopForm`. Enter goes to the next figure, and after the last it saves. The first field stays
 * mounted from one stop to the next, so that a phone's keyboard stays up for a whole visit. Children follow the figures.
 */
export function StopFields({ stop, entry, children }) {
  const { form, gauges } = entry;
  const names = Object.keys(gauges);
  const refusals = names.map((name) => form.field(name).focusRequest);
  const [caret, moveCaret] = useCaret(stop.id, refusals);
  function afterConditions() {
    const blank = names.findIndex((name) => form.values[name] === null);
    return blank < 0 ? form.submit() : moveCaret(blank);
  }
  return (
    <>
      {names.map((name, index) => (
        <FigureField
          key={index}
          {...{ form, name, gauge: gauges[name], label: AXIS_NAMES[name] ?? 'Value', hint: signsOf(stop, name) }}
          {...KEEP_KEYBOARD}
          compact={stop.layout === 'three-stud'}
          focusRequest={caret.index === index ? caret : null}
          autoFocus={index === 0}
          onSubmitEditing={() => (index < names.length - 1 ? moveCaret(index + 1) : form.submit())}
        />
      ))}
      <TypedLimits stop={stop} entry={entry} />
      {stop.layout === 'three-stud' && <StudResults point={stop} form={form} />}
      <EntryTime form={form} />
      {children}
      <DetailFields
        entry={entry}
        gauge={gauges[names[0]]}
        conditionInput={{ ...KEEP_KEYBOARD, onSubmitEditing: afterConditions }}
      />
    </>
  );
}

function StudResults({ point, form }) {
  const movement = typedStudMovement(point, form.values, form.timeOfEntry());
  const results = usePointFigures(point, movement);
  return (
    <>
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
      <StudDiagram />
    </>
  );
}
