import { useIsUnderWay } from '../../hooks/Visit/useVisits.js';
import { formatDateTime } from '../../utils/format.js';
import { Banner } from '../ui/index.js';

/** Keeps today's readings from joining, unnoticed, a visit that was left open on another day. */
export function LateNotice({ part, onFinish }) {
  const isUnderWay = useIsUnderWay();
  if (isUnderWay(part)) return null;
  return (
    <Banner
      tone="warning"
      icon="time"
      message={`This visit began on ${formatDateTime(part.startedAt)}.`}
      action={{ title: 'Finish it', onPress: onFinish }}
    />
  );
}
