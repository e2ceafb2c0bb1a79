import { useNavigation } from '@react-navigation/native';
import { useSyncSummary } from '../../hooks/Sync/useSyncStatus.js';
import { plural } from '../../utils/format.js';
import { Banner } from '../ui/index.js';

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
