import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { deferRoutineNews } from '../../engine/sync/loop.js';
import { useOpenAccount } from './useEngine.js';

/** While this screen is in view and `deferred`, a sensor's message that raises no alert starts no sync. */
export function useDeferredSensorNews(deferred) {
  const account = useOpenAccount();
  useFocusEffect(useCallback(() => (account && deferred ? deferRoutineNews(account) : undefined), [account, deferred]));
}
