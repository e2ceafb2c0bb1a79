import { Chip } from '../ui/index.js';

const CHIPS = {
  local: { label: 'not synced', tone: 'warning', icon: 'cloud-upload-outline' },
  refused: { label: 'sync failed', tone: 'danger', icon: 'alert-circle' },
  synced: { label: 'synced', tone: 'success', icon: 'checkmark' },
};

/** Says nothing of a synced record, unless `always`. */
export function SyncChip({ record: { syncState = 'synced' }, always }) {
  return syncState !== 'synced' || always ? <Chip {...CHIPS[syncState]} /> : null;
}
