import { CLOCK_TOLERANCE } from '../../../domain/time.js';
import { useClock } from '../../hooks/Sync/useClock.js';
import { useNow } from '../../hooks/ui/useNow.js';
import { formatDateTime } from '../../utils/format.js';
import { Banner } from '../ui/index.js';

/** Stands beside the figures of a `useTimedForm` whenever they will not be saved as read now. */
export function EntryTime({ form }) {
  const clock = useClock();
  useNow();
  const time = form.timeOfEntry();
  if (Math.abs(clock.now() - time) <= CLOCK_TOLERANCE) return null;
  return (
    <Banner
      tone="warning"
      icon="time"
      message={`Dated ${formatDateTime(time)}`}
      action={{ title: 'Date it now', onPress: form.dateNow }}
    />
  );
}
