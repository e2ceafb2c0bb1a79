import { useActor } from './useActor.js';
import { useSave } from '../Sync/useSave.js';

/** Approving and rejecting are edits like any other, so they work offline. */
export function useApproval(gauge) {
  const { save } = useSave();
  return {
    mayDecide: useActor(gauge.siteId).mayManage,
    decide: (reading, decision) => save('reading', { gaugeId: gauge.id, ...decision }, reading.id),
  };
}
