import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import * as repairs from '../../engine/queue/repairs.js';
import { selectProblemCount, selectQueueLists, selectUnsentCount } from '../../context/store/selectors/queue.js';
import { selectOnline } from '../../context/store/slices/sync.js';
import { syncRound } from '../../engine/sync/round.js';
import { useOpenAccount } from './useEngine.js';

const selectSummary = (state) => ({
  online: selectOnline(state),
  syncing: state.sync.syncing,
  synced: state.sync.synced,
  progress: state.sync.progress,
  expired: state.session.status === 'expired',
  unsentCount: selectUnsentCount(state),
  problemCount: selectProblemCount(state),
});

export const useSyncSummary = () => useSelector(selectSummary, shallowEqual);

function actionsOf(account) {
  async function retry(photoId) {
    await repairs.retryPhotos(account, photoId);
    await syncRound(account);
  }
  return {
    retry: () => retry(),
    retryPhoto: retry,
    discardPhoto: (photoId) => repairs.discardPhoto(account, photoId),
    correct: (changeId, fields) => repairs.correctChange(account, changeId, fields),
    moveToGauge: (changeId, gaugeId) => repairs.moveToGauge(account, changeId, gaugeId),
    moveToSite: (changeId, siteId) => repairs.moveToSite(account, changeId, siteId),
    discard: (changeId) => repairs.discardChange(account, changeId),
    confirmTime: (changeId, time) => repairs.confirmTime(account, changeId, time),
  };
}

export function useSyncStatus() {
  const account = useOpenAccount();
  const { lastSyncAt, error } = useSelector(({ sync }) => sync);
  const actions = useMemo(() => actionsOf(account), [account]);
  return { ...useSyncSummary(), ...useSelector(selectQueueLists), lastSyncAt, error, ...actions };
}
