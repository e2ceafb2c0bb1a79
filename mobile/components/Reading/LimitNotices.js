import { useEffect, useState } from 'react';
import { figuresOf } from '../../../domain/calibration.js';
import { figureError } from '../../../domain/figures.js';
import { LEVELS } from '../../../domain/levels.js';
import { opensReplacement } from '../../../domain/movement.js';
import { plausibleTemperature } from '../../../domain/schemas/fields.js';
import { useCrossings } from '../../hooks/Reading/useCrossings.js';
import { buzzWarning } from '../../utils/haptics.js';
import { Banner } from '../ui/index.js';

/** The 1 on the way to 13.4 is outside every limit, so a figure is judged only once the typing has paused. */
const TYPING_PAUSE = 600;

function LimitNotice({ crossing: { label, level, text }, action }) {
  const { name, tone, icon } = LEVELS[level];
  useEffect(() => void buzzWarning(), []);
  return <Banner tone={tone} icon={icon} title={`${name}: ${label}`} message={text} action={action} />;
}

/** Says which limits the `entries` of a stop are outside. */
export function LimitNotices({ stop, action }) {
  return useCrossings([stop]).map((crossing) => <LimitNotice key={crossing.id} crossing={crossing} action={action} />);
}

/** The same for the figures that are being typed into the `entry` of a `useStopForm`. */
export function TypedLimits({ stop, entry: { form, gauges } }) {
  const typed = Object.entries(gauges)
    .map(([name, { id }]) => [id, form.values[name]])
    .join();
  const [paused, setPaused] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(typed), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);
  if (paused !== typed) return null;

  const conditions = { takenAt: form.timeOfEntry(), tempC: plausibleTemperature(form.values.tempC) };
  const entries = Object.entries(gauges).flatMap(([name, gauge]) => {
    const reading = { ...conditions, asRead: form.values[name] };
    // A new instrument's first figure is no movement.
    if (figureError(gauge, reading) || (gauge.latest && opensReplacement(gauge, reading, gauge.latest))) return [];
    return { gauge, reading: { ...reading, ...figuresOf(gauge, reading) } };
  });
  return <LimitNotices stop={{ ...stop, entries }} />;
}
