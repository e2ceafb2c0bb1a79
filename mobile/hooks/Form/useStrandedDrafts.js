import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { discardDraft, moveDraft, strandedDrafts } from '../../engine/stranded.js';
import { useOpenAccount } from '../Sync/useEngine.js';
import { useTask } from '../ui/useTask.js';

/** The half-filled forms whose site, gauge or reading has gone. `drafts` is undefined until they have been read. */
export function useStrandedDrafts() {
  const account = useOpenAccount();
  // While a download is under way, what is missing may be yet to come.
  const complete = useSelector(({ sync }) => sync.synced && !sync.progress);
  const lastSyncAt = useSelector(({ sync }) => sync.lastSyncAt);
  const [changes, setChanges] = useState(0);
  const load = useCallback(async () => (complete && account ? strandedDrafts(account) : []), [account, complete]);
  const { data, error } = useTask(load, `${lastSyncAt} ${changes}`);
  const readAgain = () => setChanges((count) => count + 1);
  return {
    drafts: error ? [] : data,
    discard: (draft) => discardDraft(account, draft.key).finally(readAgain),
    move: (draft, fromId, toId) => moveDraft(account, draft.key, fromId, toId).finally(readAgain),
  };
}
