import { useNavigation } from '@react-navigation/native';
import { useSyncSummary } from '../../hooks/Sync/useSyncStatus.js';
import { formatCount } from '../../utils/format.js';
import { Banner, ProgressBar } from '../ui/index.js';

/** Whatever stands between this device and the server: an ended session, no signal, or a long download. */
export function ConnectionBanner() {
  const navigation = useNavigation();
  const { online, expired, progress } = useSyncSummary();
  if (expired) {
    const action = { title: 'Sign in', onPress: () => navigation.navigate('ResumeSession') };
    return (
      <Banner
        tone="warning"
        title="Your session has ended"
        message="Keep working. Nothing is sent until you sign in."
        action={action}
      />
    );
  }
  if (!online) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline"
        message="Offline. Your work is kept here and sent when you are back online."
      />
    );
  }
  if (!progress) return null;
  const total = progress.received + progress.remaining;
  return (
    <Banner
      icon="cloud-download"
      title="Downloading your sites"
      message={`${formatCount(progress.received)} of about ${formatCount(total)} records. You can work meanwhile.`}
    >
      <ProgressBar label="Download" value={progress.received / total} />
    </Banner>
  );
}
