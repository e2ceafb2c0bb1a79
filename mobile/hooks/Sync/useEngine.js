import { useContext } from 'react';
import { useSelector } from 'react-redux';
import { EngineContext } from '../../context/EngineContext.js';

export const useEngine = () => useContext(EngineContext);

/** The open account, for the hooks in this folder. Null when signed out. */
export function useOpenAccount() {
  const engine = useEngine();
  return useSelector(() => engine.account);
}
