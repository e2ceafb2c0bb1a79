import { Chip } from '../ui/index.js';

const CHIPS = {
  local: { label: 'not synced', tone: 'warning', icon: 'cloud-upload-outline' },
  refused: { label: 'sync failed', tone: 'danger', icon: 'alert-circle' },
  synced: { label: 'synced', tone: 'success', icon: 'checkmark' },
};

/** Says nothing of a synced record, unless `always`. A site or gauge is not synced while anything on it is unsent. */
export function SyncChip({ record: { syncState = 'synced', unsentCount }, always }) {
  const state = syncState === 'synced' && unsentCount > 0 ? 'local' : syncState;
  return state !== 'synced' || always ? <Chip {...CHIPS[state]} /> : null;
}
