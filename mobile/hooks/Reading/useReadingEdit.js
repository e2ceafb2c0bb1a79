import { figureAsRead } from '../../../domain/calibration.js';
import { figureError } from '../../../domain/figures.js';
import { mayDelete } from '../../../domain/permissions.js';
import { redatedReplacement, replacementOf } from '../../../domain/replacementEntry.js';
import { formatDateTime } from '../../utils/format.js';
import {
  BLANK_DETAILS,
  checkDetails,
  nearestReading,
  refusing,
  typedFigures,
  withOrigins,
} from '../../utils/readingEntry.js';
import { changedFields, startingValues } from '../../utils/records.js';
import { useDraft } from '../Form/useDraft.js';
import { useFormOnDraft } from '../Form/useDraftForm.js';
import { useActor } from '../Sharing/useActor.js';
import { useClock } from '../Sync/useClock.js';
import { useSave } from '../Sync/useSave.js';
import { useEntryQuestions } from './useEntryQuestions.js';
import { useCountedReadings } from './useReadings.js';

/** Corrects a stored reading. `onSaved(reading)` runs once that is stored. */
export function useReadingEdit({ gauge, reading, onSaved }) {
  const { id } = reading;
  const { saveMany, remove } = useSave();
  const actor = useActor(gauge.siteId);
  const clock = useClock();
  const { looksRight } = useEntryQuestions();
  const readings = useCountedReadings(gauge.id);
  const draft = useDraft(`reading:${gauge.id}:${id}`);
  const replacement = replacementOf(gauge, reading);

  const { removedPhotoIds = [] } = draft.values;
  const isRemoved = (photo) => removedPhotoIds.includes(photo.id);

  function redatingError(takenAt) {
    if (!replacement) return null;
    if (!actor.mayManage) return 'Only an engineer can move a replacement';
    const { crossed } = redatedReplacement(gauge, readings, { id, takenAt });
    return crossed && `The replacement cannot move past the reading of ${formatDateTime(crossed.takenAt)}`;
  }

  function check(values) {
    const { value: asRead, takenAt } = values;
    const isRedated = takenAt !== reading.takenAt;
    // The time that it has stands, whatever this device's clock says.
    const { fields, errors } = checkDetails({ ...values, takenAt: isRedated ? takenAt : null }, clock.now());
    const refusal = refusing({
      value: figureError(gauge, { id, asRead, takenAt }),
      takenAt: isRedated && (takenAt ? redatingError(takenAt) : 'Required'),
      ...errors,
    });
    return (
      refusal ?? {
        fields: { details: fields, entry: { id, takenAt, ...typedFigures(gauge, { id, asRead, takenAt }) } },
      }
    );
  }

  async function onSubmit({ details, entry }, { changes }) {
    // A replacement's own readings make its step, so only the old instrument's can be compared with anything.
    const others = readings.filter((other) => !replacement || other.id !== replacement.openingId);
    const isMoved = ('value' in changes || 'takenAt' in changes) && id !== replacement?.openingId;
    if (isMoved && !(await looksRight(gauge, entry, nearestReading(others, entry)))) return;

    const { value, asRead, unit } = entry;
    const fields = {
      ...withOrigins(changedFields(details, changes), changes),
      ...('value' in changes && { value, asRead, unit }),
    };
    const alongside = 'takenAt' in changes ? redatedReplacement(gauge, readings, entry).writes : [];
    for (const photo of reading.photos.filter(isRemoved)) await remove('photo', photo);
    const own = { entity: 'reading', id, fields: { ...fields, gaugeId: gauge.id }, photos: draft.photos };
    await saveMany([...alongside, own], { whole: true });
    await onSaved(entry);
    await draft.clear();
  }

  const initial = { value: figureAsRead(reading), ...startingValues(BLANK_DETAILS, reading) };
  const form = useFormOnDraft(draft, { editing: true, initial, check, onSubmit });
  return {
    form,
    photos: [...reading.photos.filter((photo) => !isRemoved(photo)), ...draft.photos],
    mayRemove: (photo) => draft.photos.includes(photo) || mayDelete(actor, 'photo', photo),
    removePhoto: (photo) =>
      draft.photos.includes(photo)
        ? draft.removePhoto(photo)
        : form.set({ removedPhotoIds: [...removedPhotoIds, photo.id] }),
  };
}
