import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectOnline } from '../../context/store/slices/sync.js';
import { serverCalls } from '../../engine/server.js';
import { useOpenAccount } from './useEngine.js';

export function useServer() {
  const account = useOpenAccount();
  return useMemo(() => serverCalls(account), [account]);
}

export const useServerConfig = () => useSelector(({ session }) => session.config, shallowEqual);

export const useOnline = () => useSelector(selectOnline);

/** Rises each time the server can be reached again, which is the moment to repeat a call that failed. */
export const useReconnections = () => useSelector(({ sync }) => sync.reconnections);
