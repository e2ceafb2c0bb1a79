import { useEffect, useState } from 'react';
import { figureError, mayBecomeZero } from '../../../domain/figures.js';
import { CLOCK_TOLERANCE, toIso } from '../../../domain/time.js';
import { invalidError } from '../../api/errors.js';
import {
  BLANK_DETAILS,
  checkDetails,
  nearestReading,
  refusing,
  typedFigures,
  withOrigins,
} from '../../utils/readingEntry.js';
import { idsFrom, startingValues } from '../../utils/records.js';
import { useDraft } from '../Form/useDraft.js';
import { useFormOnDraft } from '../Form/useDraftForm.js';
import { useActor } from '../Sharing/useActor.js';
import { useClock } from '../Sync/useClock.js';
import { useSave } from '../Sync/useSave.js';
import { useConditions } from './useConditions.js';
import { useEntryQuestions } from './useEntryQuestions.js';
import { useReadings, useReadingsLookup } from './useReadings.js';
import { timeOfEntry, typedStampOf, useTimedForm } from './useTimedForm.js';

/** A kill just after a save leaves its draft behind, and the next value typed into that would replace the saved one. */
function useSpentDraft({ id, restored, clear }, gaugeId) {
  const { readings } = useReadings(gaugeId);
  const spent = restored && readings.some((reading) => reading.id === id);
  useEffect(() => {
    if (spent) clear();
  }, [spent, clear]);
}

/** The conditions at the time of the entry. It is rounded, so that typing does not ask again at every key. */
function useConditionsOfEntry(gaugeId, draft) {
  const time = timeOfEntry(draft.values, useClock());
  const [askedFor, setAskedFor] = useState(time);
  if (Math.abs(time - askedFor) > CLOCK_TOLERANCE) setAskedFor(time);
  return useConditions(gaugeId, toIso(askedFor), { enabled: draft.ready });
}

/**
 * Takes a reading of each of `gauges`, which maps a field's name to its gauge: `{value: gauge}` for one, and one an axis
 * for a point. They share their time and conditions, the first holds the comment and photos, and all are saved or none.
 *
 * `approve(figures, takenAt)` may ask a last question, and `onSaved(intent, readings)` runs once they are stored; both go
 * by field name. With `zeroesItself`, a first figure out of range becomes the zero with no question.
 */
export function useReadingForm({ gauges, approve, zeroesItself, onSaved }) {
  const names = Object.keys(gauges);
  const first = gauges[names[0]];
  const { saveMany } = useSave();
  const { mayManage } = useActor(first.siteId);
  const clock = useClock();
  const questions = useEntryQuestions();
  const readingsOf = useReadingsLookup();
  const draft = useDraft(`reading:${first.id}:${names.length > 1 ? 'point' : 'new'}`);
  const conditions = useConditionsOfEntry(first.id, draft);
  const found = conditions.status === 'ready' ? conditions : undefined;
  useSpentDraft(draft, first.id);

  function errorOf(gauge, asRead, takenAt) {
    if (!mayBecomeZero(gauge, asRead)) return figureError(gauge, { asRead, takenAt });
    return !mayManage && 'Out of range. If it is right, an engineer must first give this gauge a zero';
  }

  function check(values) {
    const { fields, errors } = checkDetails(values, clock.now());
    const figureErrors = names.map((name) => [name, errorOf(gauges[name], values[name], timeOfEntry(values, clock))]);
    return refusing({ ...Object.fromEntries(figureErrors), ...errors }) ?? { fields };
  }

  /** `{zeroEdit, reading}` for one field once any question about it is answered, or null to stop. */
  async function agreedEntry(name, takenAt) {
    const [gauge, asRead] = [gauges[name], draft.values[name]];
    const zero = mayBecomeZero(gauge, asRead) && { zero: asRead };
    if (zero && !zeroesItself && !(await questions.acceptsZero(gauge, asRead))) {
      throw invalidError({ [name]: figureError(gauge, { asRead }) });
    }
    const id = idsFrom(draft.id)(gauge !== first && name);
    const reading = { id, takenAt, ...typedFigures({ ...gauge, ...zero }, { asRead, takenAt }) };
    const neighbour = nearestReading([gauge.latest, ...(await readingsOf(gauge.id))], reading);
    if (!(await questions.looksRight(gauge, reading, neighbour))) return null;
    return { reading, zeroEdit: zero && { entity: 'gauge', id: gauge.id, fields: zero } };
  }

  async function onSubmit({ comment, ...details }, { intent }) {
    const { camera, takenAt } = draft.values;
    const shared = withOrigins(details, draft.values, found?.origin);
    const stamp = typedStampOf(draft.values) ?? clock.stamp();
    const [readings, writes] = [{}, []];
    for (const name of names) {
      const entry = await agreedEntry(name, timeOfEntry(draft.values, clock));
      if (!entry) return;
      readings[name] = entry.reading;
      const { id, takenAt: _shown, ...figures } = entry.reading;
      const fields = { ...shared, ...figures, gaugeId: gauges[name].id };
      if (camera?.value === figures.asRead)
        Object.assign(fields, { source: camera.source, confidence: camera.confidence });
      const own = name === names[0] && { fields: { ...fields, comment }, photos: draft.photos };
      writes.push(entry.zeroEdit, { entity: 'reading', id, fields, ...own, ...(!takenAt && { stamp }) });
    }
    if (approve && !(await approve(draft.values, timeOfEntry(draft.values, clock)))) return;
    await saveMany(writes.filter(Boolean), { whole: true });
    await onSaved(intent, readings);
    await draft.clear();
  }

  const initial = { ...Object.fromEntries(names.map((name) => [name, null])), ...startingValues(BLANK_DETAILS, found) };
  const form = useTimedForm(useFormOnDraft(draft, { initial, check, onSubmit }), names);
  return { form, conditions, photos: draft.photos, removePhoto: draft.removePhoto };
}
