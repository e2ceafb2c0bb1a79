import { useEffect, useSyncExternalStore } from 'react';
import { appEngine } from '../../context/appEngine.js';
import { webApp } from '../../utils/webApp.js';

/** What the browser grants the app. The fields are listed in utils/webApp.web.js. */
export const useWebApp = () => useSyncExternalStore(webApp.subscribe, webApp.getState);

/** Whether a newer tab has taken over, in which case this one stops syncing. */
export function useDisplaced() {
  const { displaced } = useWebApp();
  useEffect(() => {
    if (displaced) appEngine.stop();
  }, [displaced]);
  return displaced;
}
