import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { keepSiteOffline, releaseSite, selectKeptAt } from '../../engine/offline.js';
import { useOpenAccount } from './useEngine.js';

export function useOfflineSite(siteId) {
  const account = useOpenAccount();
  const keptAt = useSelector((state) => selectKeptAt(state, siteId));
  // By site, because a list hands a row's state on to another site as it scrolls.
  const [attempts, setAttempts] = useState({});

  const keep = useCallback(async () => {
    const show = (attempt) => setAttempts((all) => ({ ...all, [siteId]: attempt }));
    show({ progress: { done: 0, total: 1 } });
    await keepSiteOffline(account, siteId, (progress) => show({ progress })).then(
      () => show({}),
      (error) => show({ error }),
    );
  }, [account, siteId]);
  const release = useCallback(() => releaseSite(account, siteId), [account, siteId]);

  const { progress = null, error = null } = attempts[siteId] ?? {};
  return { kept: keptAt !== null, keptAt, progress, error, keep, release };
}
