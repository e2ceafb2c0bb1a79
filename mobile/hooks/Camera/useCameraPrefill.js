import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useDialog } from '../Modal/useFeedback.js';

/** Moves a camera read from the route into the reading form, once. */
export function useCameraPrefill(form) {
  const navigation = useNavigation();
  const { notify } = useDialog();
  const { prefill } = useRoute().params;

  const take = useEffectEvent(async ({ photo, value, source, confidence }) => {
    navigation.setParams({ prefill: undefined });
    if (value != null) form.set({ value, camera: { value, source, confidence }, enteredAt: Date.now() });
    if (!photo) return;
    try {
      await form.draft.addPhoto(photo);
    } catch ({ message }) {
      notify({ title: 'The picture could not be attached', message });
    }
  });

  useEffect(() => {
    // After a reload, a browser's address holds only the text of the object.
    if (form.draft.ready && typeof prefill === 'object') take(prefill);
  }, [form.draft.ready, prefill]);
}
