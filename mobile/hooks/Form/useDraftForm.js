import isEqual from 'fast-deep-equal';
import { pick } from '../../utils/records.js';
import { useDraft } from './useDraft.js';
import { useForm } from './useForm.js';

/**
 * The fields in which the record has moved on since the draft was left. Someone types 0.90 over 0.95 and goes back, and
 * a colleague then corrects it to 0.96: the form opens on 0.96, and offers the 0.90.
 */
const overtakenFields = ({ carried, basis, values }, initial) =>
  carried.filter((name) => !isEqual(basis[name], initial[name]) && !isEqual(values[name], initial[name]));

/** Pass `editing` when `initial` comes from a stored record, which others may change. */
export function useFormOnDraft(draft, { onSubmit, editing, ...options }) {
  const overtaken = editing ? overtakenFields(draft, options.initial) : [];
  const standing = Object.keys(draft.values).filter((name) => !overtaken.includes(name));
  const form = useForm({
    ...options,
    store: { values: pick(draft.values, standing), setValues: draft.setValues },
    onSubmit: (fields, more) => onSubmit(fields, { ...more, draft }),
  });
  return {
    ...form,
    dirty: form.dirty || draft.photos.length > 0,
    draft: {
      ...draft,
      addPhoto: (photo) => form.waitFor(draft.addPhoto(photo)),
      overtaken: overtaken.length > 0,
      reapply: () => form.set(pick(draft.values, overtaken)),
    },
  };
}

/** A `useForm` whose entries and photos survive the app being killed. `onSubmit` is given the `draft` to `clear()`. */
export const useDraftForm = (key, options) => useFormOnDraft(useDraft(key), options);
