import { useDraft } from './useDraft.js';
import { useForm } from './useForm.js';

/** A draft holds only what the user has changed, so it starts empty. */
export const UNTOUCHED = {};

export function useFormOnDraft(draft, { onSubmit, ...options }) {
  const form = useForm({ ...options, store: draft, onSubmit: (fields, more) => onSubmit(fields, { ...more, draft }) });
  return { ...form, draft, dirty: form.dirty || draft.photos.length > 0 };
}

/** A `useForm` whose entries and photos survive the app being killed. `onSubmit` is given the `draft` to `clear()`. */
export const useDraftForm = (key, options) => useFormOnDraft(useDraft(key, UNTOUCHED), options);
