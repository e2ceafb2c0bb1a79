import { useCallback, useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { openDraft } from '../../engine/drafts.js';
import { useOpenAccount } from '../Sync/useEngine.js';

/** A form's values and photos, stored as they change. Save a new record under `id`, so that it cannot be made twice. */
export function useDraft(key, initialValues) {
  const account = useOpenAccount();
  const draft = useMemo(() => account && openDraft(account, key), [account, key]);
  const state = useSyncExternalStore(draft?.subscribe ?? subscribeToNothing, draft?.getState ?? signedOutState);
  useEffect(() => void draft?.load(), [draft]);

  const initial = useRef(initialValues);
  useEffect(() => {
    initial.current = initialValues;
  });
  const setValues = useCallback(
    (change) => {
      const values = draft.getState().values ?? initial.current;
      return draft.setValues({ ...values, ...(typeof change === 'function' ? change(values) : change) });
    },
    [draft],
  );

  const { addPhoto, removePhoto, clear } = draft ?? {};
  return { ...state, values: state.values ?? initialValues, setValues, addPhoto, removePhoto, clear };
}

// A form can outlive its account by one render.
const SIGNED_OUT = { values: null, photos: [], ready: false, restored: false, error: null };
const signedOutState = () => SIGNED_OUT;
const subscribeToNothing = () => () => {};
