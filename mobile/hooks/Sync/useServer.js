import { useMemo } from 'react';
import { serverCalls } from '../../engine/server.js';
import { useOpenAccount } from './useEngine.js';

export function useServer() {
  const account = useOpenAccount();
  return useMemo(() => serverCalls(account), [account]);
}
