import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { DESK } from '../../styles/theme.js';

function subscribe(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

const isWide = () => {
  const { width, fontScale } = Dimensions.get('window');
  return width / fontScale >= DESK.fromWidth;
};

/** Whether there is room for the side bar and tables. It draws again only when the answer changes. */
export const useIsDesk = () => useSyncExternalStore(subscribe, isWide);
