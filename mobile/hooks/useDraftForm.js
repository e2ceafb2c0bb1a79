import { useDraft } from './useDraft.js';
import { useForm } from './useForm.js';

const UNTOUCHED = {};

/** A `useForm` whose entries and photos survive the app being killed. Call `form.draft.clear()` once it is saved. */
export function useDraftForm(key, options) {
  const draft = useDraft(key, UNTOUCHED);
  const form = useForm({ ...options, store: draft });
  return { ...form, draft, dirty: form.dirty || draft.photos.length > 0 };
}
