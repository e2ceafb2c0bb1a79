import { useEffect, useState } from 'react';
import { CLOCK_TOLERANCE, toIso } from '../../../domain/time.js';
import { BLANK_DETAILS, checkDetails, refusing, withOrigins } from '../../utils/readingEntry.js';
import { idsFrom, pick, startingValues } from '../../utils/records.js';
import { useDraft } from '../Form/useDraft.js';
import { useFormOnDraft } from '../Form/useDraftForm.js';
import { useClock } from '../Sync/useClock.js';
import { useSave } from '../Sync/useSave.js';
import { useConditions } from './useConditions.js';
import { useEntryChecks } from './useEntryChecks.js';
import { useReadings } from './useReadings.js';
import { timeOfEntry, typedStampOf, useTimedForm } from './useTimedForm.js';

/** The fields that a visit carries from gauge to gauge. */
const CARRIED = ['tempC', 'humidityPct', 'takenAt'];

/** A draft whose carried fields are kept by the visit, in `carry`, and not by this gauge. */
function sharedWith(carry, draft) {
  function setValues(patch, initial) {
    const carried = pick(patch, CARRIED);
    const names = Object.keys(carried);
    if (names.length > 0) carry.setValues(carried);
    return draft.setValues({ ...patch, ...Object.fromEntries(names.map((name) => [name, undefined])) }, initial);
  }
  return { ...draft, values: { ...carry.values, ...draft.values }, setValues };
}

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
 * `approve(figures, takenAt)` may ask a last question, and `onSaved(readings)` runs once they are stored; both go
 * by field name. On a visit, the readings name its `visitId`, and `carry` is the `{values, setValues}` that it carries on.
 */
export function useReadingForm({ gauges, approve, zeroesItself, visitId, carry, onSaved }) {
  const names = Object.keys(gauges);
  const first = gauges[names[0]];
  const { saveMany } = useSave();
  const clock = useClock();
  const { errorOf, agreedEntry } = useEntryChecks(first.siteId);
  const ownDraft = useDraft(`reading:${first.id}:${names[0] === 'value' ? 'new' : 'point'}`);
  const draft = carry ? sharedWith(carry, ownDraft) : ownDraft;
  const conditions = useConditionsOfEntry(first.id, draft);
  const found = conditions.status === 'ready' ? conditions : undefined;
  useSpentDraft(draft, first.id);

  function check(values) {
    const { fields, errors } = checkDetails(values, clock.now());
    const figureErrors = names.map((name) => [name, errorOf(gauges[name], values[name], timeOfEntry(values, clock))]);
    return refusing({ ...Object.fromEntries(figureErrors), ...errors }) ?? { fields };
  }

  async function onSubmit({ comment, ...details }) {
    const { camera, takenAt } = draft.values;
    const shared = { ...withOrigins(details, draft.values, found?.origin), ...(visitId && { visitId }) };
    const stamp = typedStampOf(draft.values) ?? clock.stamp();
    const [readings, writes] = [{}, []];
    for (const name of names) {
      const typed = {
        id: idsFrom(draft.id)(name !== names[0] && name),
        asRead: draft.values[name],
        takenAt: timeOfEntry(draft.values, clock),
      };
      const entry = await agreedEntry(gauges[name], typed, { name, zeroesItself });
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
    onSaved(readings);
    // Not awaited: on a visit this form is already the next stop's, and must not ignore its Enter.
    draft.clear();
  }

  const initial = { ...Object.fromEntries(names.map((name) => [name, null])), ...startingValues(BLANK_DETAILS, found) };
  const form = useTimedForm(useFormOnDraft(draft, { initial, check, onSubmit }), names);
  const { photos, removePhoto } = draft;
  const dirty = carry ? photos.length > 0 || Object.keys(ownDraft.values).length > 0 : form.dirty;
  return { form: { ...form, dirty }, conditions, carries: Boolean(carry), photos, removePhoto };
}
