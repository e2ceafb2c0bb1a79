import { useNavigation } from '@react-navigation/native';
import { useSyncSummary } from '../../hooks/Sync/useSyncStatus.js';
import { useIsUnderWay } from '../../hooks/Visit/useVisits.js';
import { formatDateTime, plural } from '../../utils/format.js';
import { Banner, Chip } from '../ui/index.js';

export function VisitState({ visit: { parts, endedAt } }) {
  const isUnderWay = useIsUnderWay();
  if (endedAt) return <Chip label="finished" tone="success" icon="checkmark" />;
  return parts.some(isUnderWay) ? <Chip label="under way" tone="accent" icon="walk" /> : <Chip label="not finished" />;
}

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

/** Whether all that was done on a site has left this device. */
export function UnsentNotice({ site: { unsentCount } }) {
  const navigation = useNavigation();
  const { online, expired, problemCount } = useSyncSummary();
  if (unsentCount === 0) return <Banner tone="success" message="Everything from this site has reached the server." />;
  const needsUser = expired || problemCount > 0;
  const sending = online
    ? 'Sending now.'
    : 'They are safe on this device, and go by themselves once there is a signal.';
  return (
    <Banner
      tone="warning"
      icon="cloud-upload"
      title={`${plural(unsentCount, 'change')} not sent yet`}
      message={needsUser ? 'Something needs you before all of them can go.' : sending}
      action={needsUser && { title: 'Open Sync', onPress: () => navigation.popTo('Tabs', { screen: 'Sync' }) }}
    />
  );
}
