import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { setPreference } from '../../engine/preferences.js';
import { useOpenAccount } from '../Sync/useEngine.js';

/** A setting of this account on this device. */
export function usePreference(key, fallback) {
  const account = useOpenAccount();
  const value = useSelector(({ preferences }) => preferences[key]);
  return [value ?? fallback, useCallback((next) => setPreference(account, key, next), [account, key])];
}
