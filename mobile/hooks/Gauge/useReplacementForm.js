import { calibrationOf, figuresOf, isSameCalibration } from '../../../domain/calibration.js';
import { figureError, gaugeFigures, mayBecomeZero } from '../../../domain/figures.js';
import {
  lastBefore,
  replacementWrites,
  unexplainedJump,
  withoutReplacement,
} from '../../../domain/replacementEntry.js';
import { checkFields } from '../../../domain/schemas/records.js';
import { toIso, toMs } from '../../../domain/time.js';
import { formatDate, plural } from '../../utils/format.js';
import { refusing } from '../../utils/readingEntry.js';
import { useDraftForm } from '../Form/useDraftForm.js';
import { useDialog } from '../Modal/useFeedback.js';
import { useEntryQuestions } from '../Reading/useEntryQuestions.js';
import { timeOfEntry, useTimedForm } from '../Reading/useTimedForm.js';
import { useCountedReadings } from '../Reading/useReadings.js';
import { useUnits } from '../Settings/useUnits.js';
import { useClock } from '../Sync/useClock.js';
import { useSave } from '../Sync/useSave.js';

const BLANK = { unreadable: false, closing: null, opening: null, tempC: null, comment: '', takenAt: null };

function checkReplacement(gauge, values, takenAt, now) {
  const { unreadable, opening, zero, factor, tempC, comment } = values;
  const closing = unreadable ? null : values.closing;
  const { fields: calibration, errors } = checkFields(
    'gauge',
    { zero, factor },
    { current: { ...gauge, latest: null } },
  );
  const fitted = { ...gauge, ...calibration, latest: null };
  const isOvertaken = gauge.replacements.some(({ at, before }) => before && toMs(at) > toMs(takenAt));
  const recalibrates = calibration && !isSameCalibration(gauge, calibration);
  const needsZero = !isOvertaken && mayBecomeZero(fitted, opening);
  return (
    refusing({
      closing: !unreadable && figureError(gauge, { asRead: closing, takenAt }),
      opening: !needsZero && figureError(fitted, { asRead: opening, takenAt }),
      takenAt: recalibrates && isOvertaken && 'Must be after the last change of calibration',
      ...errors,
      ...checkFields('reading', { tempC, comment, takenAt }, { current: {}, now }).errors,
    }) ?? { fields: { closing, opening, calibration, needsZero, tempC, comment, takenAt } }
  );
}

/** Replacing a gauge is its readings and an edit, so it is queued like any other and needs no connection. */
export function useReplacementForm({ gauge, calibration: proposed, onSaved }) {
  const { saveMany, newId } = useSave();
  const { choose, confirm } = useDialog();
  const questions = useEntryQuestions();
  const clock = useClock();
  const readings = useCountedReadings(gauge.id);
  const { formatRead } = gaugeFigures(gauge, useUnits().choices);

  /** The time since which the new instrument has been read already, false if it has not, or null to stop. */
  function askWhenFitted({ opening, calibration, takenAt }) {
    const first = { ...figuresOf(gauge, { asRead: opening, takenAt }), takenAt };
    const jump = isSameCalibration(gauge, calibration) && unexplainedJump(gauge, readings, first);
    if (!jump) return false;
    const date = formatDate(jump.to.takenAt);
    return choose({
      title: `Was the new gauge first read on ${date}?`,
      message: `The readings jump from ${formatRead(jump.from)} to ${formatRead(jump.to)} then.`,
      options: [
        { title: 'Yes, that was the new gauge', value: jump.to.takenAt },
        { title: 'No, that was movement', value: false, variant: 'secondary' },
      ],
    });
  }

  function acceptsLaterReadings(takenAt) {
    const later = readings.filter((reading) => toMs(reading.takenAt) >= toMs(takenAt));
    const count = `${later.length === readings.length && gauge.denseCount > 0 ? 'At least ' : ''}${plural(later.length, 'later reading')}`;
    const question = { title: `Replace it from ${formatDate(takenAt)}?`, confirmTitle: 'Replace' };
    return (
      later.length === 0 ||
      confirm({ ...question, message: `${count} will count as the new gauge’s. This can be undone.` })
    );
  }

  async function onSubmit({ needsZero, ...entry }, { draft }) {
    const { closing, opening, takenAt } = entry;
    const last = { ...figuresOf(gauge, { asRead: closing, takenAt }), takenAt };
    if (needsZero) {
      if (!(await questions.acceptsZero({ ...gauge, ...entry.calibration }, opening))) return;
      entry.calibration = { ...entry.calibration, zero: opening };
    }
    const fittedAt = await askWhenFitted(entry);
    if (fittedAt === null || !(await acceptsLaterReadings(takenAt))) return;
    if (closing !== null && !(await questions.looksRight(gauge, last, lastBefore(readings, fittedAt || takenAt))))
      return;

    const writes = replacementWrites(gauge, readings, { ...entry, fittedAt: fittedAt || null }, [newId(), newId()]);
    await saveMany(writes, { whole: true });
    await draft.clear();
    onSaved();
  }

  const form = useTimedForm(
    useDraftForm(`replacement:${gauge.id}`, {
      initial: { ...BLANK, ...calibrationOf({ ...gauge, ...proposed }) },
      check: (values) => checkReplacement(gauge, values, toIso(timeOfEntry(values, clock)), clock.now()),
      onSubmit,
    }),
    ['closing', 'opening'],
  );
  return { form, standIn: lastBefore(readings, form.timeOfEntry()) };
}

export function useUndoReplacement(gauge) {
  const { save, remove } = useSave();
  return async (step) => {
    for (const id of [step.openingId, step.closingId]) if (id) await remove('reading', { id, gaugeId: gauge.id });
    await save('gauge', withoutReplacement(gauge, step), gauge.id);
  };
}
