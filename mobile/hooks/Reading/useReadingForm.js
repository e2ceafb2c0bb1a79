import { useEffect, useEffectEvent } from 'react';
import { isSurprising } from '../../../domain/plausibility.js';
import { checkFields } from '../../../domain/schemas/records.js';
import { CLOCK_TOLERANCE, toIso } from '../../../domain/time.js';
import { formatDate } from '../../utils/format.js';
import { BLANK_READING, nearestReading, readingFields, withOrigins } from '../../utils/readingEntry.js';
import { changedFields, startingValues } from '../../utils/records.js';
import { useConditions } from './useConditions.js';
import { useDraft } from '../Form/useDraft.js';
import { UNTOUCHED, useFormOnDraft } from '../Form/useDraftForm.js';
import { useDialog } from '../Modal/useFeedback.js';
import { useReadings } from './useReadings.js';
import { useSave } from '../Sync/useSave.js';
import { useUnits } from '../Settings/useUnits.js';

/** Asks before saving what may be a slipped decimal point, or a reading of the wrong gauge. */
function useSecondLook(gauge, readings) {
  const { confirm } = useDialog();
  const { format } = useUnits().unit(gauge.unit);
  return (entry) => {
    const neighbour = nearestReading([gauge.latest, ...readings], entry);
    if (!isSurprising(gauge, entry, neighbour)) return true;
    return confirm({
      title: `Is ${format(entry.value)} right?`,
      message: `${gauge.label} read ${format(neighbour.value)} on ${formatDate(neighbour.takenAt)}. Check the decimal point, and that this is the right gauge.`,
      confirmTitle: 'Save anyway',
      cancelTitle: 'Check again',
    });
  };
}

/** A value that was typed yesterday and saved today was read yesterday. */
function useTimeOfRestoredDraft(draft) {
  const dateDraft = useEffectEvent(() => {
    const { enteredAt, takenAt } = draft.values;
    if (!takenAt && Date.now() - enteredAt > CLOCK_TOLERANCE) draft.setValues({ takenAt: toIso(enteredAt) });
  });
  useEffect(() => {
    if (draft.restored) dateDraft();
  }, [draft.restored]);
}

/** A kill just after a save leaves its draft behind, and the next value typed into that would replace the saved one. */
function useSpentDraft({ id, restored, clear }, readings) {
  const spent = restored && readings.some((reading) => reading.id === id);
  useEffect(() => {
    if (spent) clear();
  }, [spent, clear]);
}

/** Adds a reading to `gauge`, or edits `reading`. `onSaved(intent)` runs once it is stored. */
export function useReadingForm({ gauge, reading, onSaved }) {
  const { saveReading, remove } = useSave();
  const { readings } = useReadings(gauge.id);
  const looksRight = useSecondLook(gauge, readings);
  const draft = useDraft(`reading:${gauge.id}:${reading?.id ?? 'new'}`, UNTOUCHED);
  const conditions = useConditions(gauge.id, draft.values.takenAt ?? undefined, { enabled: !reading && draft.ready });
  useTimeOfRestoredDraft(draft);
  useSpentDraft(draft, readings);

  const { removedPhotoIds = [], camera } = draft.values;
  const isRemoved = (photo) => removedPhotoIds.includes(photo.id);
  const storedPhotos = reading?.photos ?? [];
  const found = conditions.status === 'ready' ? conditions : undefined;

  const form = useFormOnDraft(draft, {
    initial: startingValues(BLANK_READING, reading ?? found),
    check: (values) =>
      checkFields('reading', { ...readingFields(values), gaugeId: gauge.id }, { gauge, now: Date.now() }),
    async onSubmit({ source, approval, ...checked }, { changes, intent }) {
      const id = reading?.id ?? draft.id;
      const entry = { id, value: checked.value, takenAt: checked.takenAt ?? Date.now() };
      if ('value' in changes && !(await looksRight(entry))) return;

      const fields = withOrigins(reading ? changedFields(checked, changes) : checked, draft.values, found?.origin);
      if (!reading && camera?.value === checked.value) Object.assign(fields, camera);
      for (const photo of storedPhotos.filter(isRemoved)) await remove('photo', photo);
      const photos = draft.photos.map((photo) =>
        checked.takenAt && !reading ? { ...photo, takenAt: checked.takenAt } : photo,
      );
      await saveReading({ gaugeId: gauge.id, id, fields, photos });
      await onSaved(intent, checked.value);
      await draft.clear();
    },
  });

  return {
    form,
    conditions,
    photos: [...storedPhotos.filter((photo) => !isRemoved(photo)), ...draft.photos],
    setValue: (value) => form.set(reading ? { value } : { value, enteredAt: value === null ? undefined : Date.now() }),
    removePhoto: (photo) =>
      draft.photos.includes(photo)
        ? draft.removePhoto(photo)
        : form.set({ removedPhotoIds: [...removedPhotoIds, photo.id] }),
  };
}
