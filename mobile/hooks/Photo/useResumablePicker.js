// Android may kill the app to make room for its camera, and then restarts it at Sites with the photo set aside. So the
// open screens are stored before the camera starts, and opened again with the photo for the one that asked.
import { useNavigation, useRoute } from '@react-navigation/native';
import { getPendingResultAsync } from 'expo-image-picker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { toIso } from '../../../domain/time.js';
import { useDialog } from '../Modal/useFeedback.js';
import { usePreference } from '../Settings/usePreference.js';
import { useAction } from '../ui/useAction.js';
import { usePhotoPicker } from './usePhotoPicker.js';

const usePickUnderWay = () => usePreference('pickUnderWay', null);

/** As `usePhotoPicker`. After a kill, and once `ready`, `onResume` gets a `choose` that gives the photos set aside. */
export function useResumablePicker(onResume, { ready = true }) {
  const navigation = useNavigation();
  const { resumedPick } = useRoute().params ?? {};
  const [, setPickUnderWay] = usePickUnderWay();
  const { take, choose, prepare } = usePhotoPicker();

  const [addSetAside] = useAction(() => {
    const { result, takenAt } = resumedPick;
    navigation.setParams({ resumedPick: undefined });
    return onResume(async (limit) =>
      (await prepare(result, limit)).map((photo) => (takenAt ? { uri: photo.uri, takenAt } : photo)),
    );
  });
  const resume = useEffectEvent(addSetAside);
  useEffect(() => {
    if (ready && resumedPick?.result) resume();
  }, [ready, resumedPick]);

  async function resumably(pick, takenAt) {
    const routes = navigation.getState().routes.map(({ name, params }) => ({ name, params }));
    await setPickUnderWay({ routes, takenAt });
    try {
      return await pick();
    } finally {
      await setPickUnderWay(null);
    }
  }

  if (Platform.OS !== 'android') return { take, choose };
  return { take: () => resumably(take, toIso(Date.now())), choose: (limit) => resumably(() => choose(limit)) };
}

/** As the app starts, returns to the screen whose photo was set aside, if there is one. */
export function useReturnToPick() {
  const navigation = useNavigation();
  const { notify } = useDialog();
  const [pickUnderWay, setPickUnderWay] = usePickUnderWay();

  const returnToPick = useEffectEvent(async () => {
    if (!pickUnderWay) return;
    const { routes, takenAt } = pickUnderWay;
    const { name, params } = routes.at(-1);
    try {
      await setPickUnderWay(null);
      const result = await getPendingResultAsync();
      const asker = { name, params: { ...params, resumedPick: { result, takenAt } } };
      if (result?.assets) navigation.reset({ index: routes.length - 1, routes: [...routes.slice(0, -1), asker] });
    } catch ({ message }) {
      notify({ title: 'Your last photo could not be recovered', message });
    }
  });
  useEffect(() => {
    returnToPick();
  }, []);
}
