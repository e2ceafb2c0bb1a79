import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { openDraft } from '../../engine/drafts.js';
import { useOpenAccount } from '../Sync/useEngine.js';

/** A form's edits and photos, stored as they change. Save a new record under `id`, so that it cannot be made twice. */
export function useDraft(key, defaults) {
  const account = useOpenAccount();
  const draft = useMemo(() => account && openDraft(account, key), [account, key]);
  const state = useSyncExternalStore(draft?.subscribe ?? subscribeToNothing, draft?.getState ?? signedOutState);
  useEffect(() => void draft?.load(), [draft]);

  const { setValues, addPhoto, removePhoto, clear, discard } = draft ?? {};
  return { ...state, values: { ...defaults, ...state.values }, setValues, addPhoto, removePhoto, clear, discard };
}

// A form can outlive its account by one render.
const SIGNED_OUT = { values: {}, basis: {}, carried: [], photos: [], ready: false, restored: false, error: null };
const signedOutState = () => SIGNED_OUT;
const subscribeToNothing = () => () => {};
