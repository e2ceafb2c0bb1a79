import { useMemo } from 'react';
import { presumedTime } from '../../engine/clock.js';
import { useOpenAccount } from './useEngine.js';

/**
 * The device's clock as corrected by the server's. `stamp()` notes the present in a form that can be stored, and given
 * to a later save as its `stamp`, so that the change is dated then. `timeOf(stamp)` and `now()` give milliseconds.
 */
export function useClock() {
  const account = useOpenAccount();
  return useMemo(() => {
    const stamp = () => ({ moment: account.now(), anchor: account.anchor });
    const timeOf = (noted) => Math.round(presumedTime(noted));
    // A screen can outlive its account by one render.
    return { stamp, timeOf, now: () => (account ? timeOf(stamp()) : Date.now()) };
  }, [account]);
}
