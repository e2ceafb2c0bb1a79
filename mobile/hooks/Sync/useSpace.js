import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { freeSpace, measureSpace } from '../../engine/space.js';
import { useOpenAccount } from './useEngine.js';
import { useTask } from '../ui/useTask.js';

export function useSpace() {
  const account = useOpenAccount();
  // Measuring reads all that is stored, so it waits for the end of the first download and of sending.
  const settled = useSelector(({ sync, queue }) => sync.synced && queue.length === 0);
  const [measurements, setMeasurements] = useState(0);
  const refresh = useCallback(() => setMeasurements((count) => count + 1), []);
  const measure = useCallback(() => measureSpace(account), [account]);
  const { data, error } = useTask(account && measure, `${measurements}:${settled}`);

  const free = useCallback(async () => {
    const before = await measure();
    await freeSpace(account);
    const after = await measure();
    refresh();
    return Math.max(0, before.total - after.total);
  }, [account, measure, refresh]);

  return { usage: data ?? null, error, free };
}
