import { plural } from '../../utils/format.js';
import { Chip } from '../ui/index.js';

/** What waits for someone on a site or a gauge. */
export function AttentionChips({ record: { openAlerts, pendingCount } }) {
  return (
    <>
      {openAlerts > 0 && <Chip tone="danger" icon="notifications" label={plural(openAlerts, 'open alert')} />}
      {pendingCount > 0 && <Chip tone="warning" icon="hourglass-outline" label={`${pendingCount} to approve`} />}
    </>
  );
}
