import { restoreMissing } from '../../engine/stranded.js';
import { syncRound } from '../../engine/sync/round.js';
import { useActor } from '../Sharing/useActor.js';
import { useOpenAccount } from './useEngine.js';
import { useServerQuery } from './useServerQuery.js';

/** A function that brings back what stranded work is `missing`, or null if this user cannot. */
export function useRestore(item) {
  const account = useOpenAccount();
  const { mayManage } = useActor(item.siteId);
  // The phone cannot tell a deleted site from one that its user was taken off.
  const { data } = useServerQuery(item.missing === 'site' ? '/sites/deleted' : null, { cache: false });
  const may =
    item.missing === 'site'
      ? data?.sites.some(({ id }) => id === item.siteId)
      : ['gauge', 'reading'].includes(item.missing) && mayManage;
  return may ? () => restoreMissing(account, item).then(() => syncRound(account)) : null;
}
