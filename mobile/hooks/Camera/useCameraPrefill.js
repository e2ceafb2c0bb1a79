import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { toIso } from '../../../domain/time.js';
import { useDialog } from '../Modal/useFeedback.js';

/** Moves a camera read from the route into the reading form, once. A form has one frame, the one that shows its value. */
export function useCameraPrefill(form) {
  const navigation = useNavigation();
  const { notify } = useDialog();
  const { prefill } = useRoute().params;

  async function replaceFrame(photo) {
    const { photos, addPhoto, removePhoto } = form.draft;
    await addPhoto({ ...photo, takenAt: toIso(Date.now()), frame: true });
    for (const earlier of photos.filter(({ frame }) => frame)) await removePhoto(earlier);
  }

  const take = useEffectEvent(async ({ photo, value, source, confidence }) => {
    navigation.setParams({ prefill: undefined });
    if (value != null) form.set({ value, camera: { value, source, confidence } });
    if (!photo) return;
    const { camera } = form.values;
    // A value that was read from the earlier frame goes with it.
    if (value == null && camera && camera.value === form.values.value) form.set({ value: null, camera: undefined });
    try {
      await form.waitFor(replaceFrame(photo));
    } catch ({ message }) {
      notify({ title: 'The picture could not be attached', message });
    }
  });

  useEffect(() => {
    // After a reload, a browser's address holds only the text of the object.
    if (form.draft.ready && typeof prefill === 'object') take(prefill);
  }, [form.draft.ready, prefill]);
}
