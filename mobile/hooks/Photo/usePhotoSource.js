import { useCallback } from 'react';
import { photoUri } from '../../engine/cache.js';
import { useOpenAccount } from '../Sync/useEngine.js';
import { useReconnections } from '../Sync/useServer.js';
import { useTask } from '../ui/useTask.js';

export function usePhotoSource(photoId, { thumb = false } = {}) {
  const account = useOpenAccount();
  const load = useCallback(
    async () => ({ uri: await account.inTurn(`photo:${photoId}`, () => photoUri(account, photoId, { thumb })) }),
    [account, photoId, thumb],
  );
  const { data, error } = useTask(photoId && account ? load : null, useReconnections());
  return { source: data ?? null, error };
}
