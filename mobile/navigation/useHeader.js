import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { IconButton } from '../components/ui/IconButton.js';

/** Titles a screen after its record. With `editRoute`, a pencil opens that route with `editParams`, kept stable. */
export function useHeader(title, editLabel, editRoute, editParams) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const edit = () => (
      <IconButton icon="create-outline" label={editLabel} onPress={() => navigation.navigate(editRoute, editParams)} />
    );
    navigation.setOptions({ title, headerRight: editRoute ? edit : undefined });
  }, [navigation, title, editLabel, editRoute, editParams]);
}
