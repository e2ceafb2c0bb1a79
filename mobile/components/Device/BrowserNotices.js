import { useWebApp } from '../../hooks/Device/useWebApp.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useSyncSummary } from '../../hooks/Sync/useSyncStatus.js';
import { Banner } from '../ui/index.js';

const WITHOUT_HTTPS = {
  title: 'This address lacks HTTPS',
  message: [
    'Browsers keep these for https:// addresses:',
    '• starting with no signal',
    '• camera read and your position',
    '• notifications',
    '• working in several tabs',
    '• storage that the browser may not clear',
    '',
    'Others on this network can also read what you send. Ask whoever runs the server to put it behind HTTPS.',
  ].join('\n'),
};

export function InsecureNotice() {
  const { notify } = useDialog();
  if (useWebApp().secure) return null;
  return (
    <Banner
      tone="warning"
      icon="lock-open"
      title="Not ready for field work"
      message="Without HTTPS, the app cannot start with no signal, read a gauge by camera or find your position."
      action={{ title: 'Why', label: 'Why HTTPS is needed', onPress: () => void notify(WITHOUT_HTTPS) }}
    />
  );
}

/** Work that is about to be sent needs no warning, and one that came and went would move the list under a finger. */
function StorageNotice() {
  const { persistent, installed, secure } = useWebApp();
  const { unsentCount, problemCount, online, expired } = useSyncSummary();
  const isHeldUp = problemCount > 0 || (unsentCount > 0 && (!online || expired));
  if (persistent || !isHeldUp) return null;
  const advice = secure && !installed ? 'Sync soon, then install the app from Settings.' : 'Sync as soon as you can.';
  return (
    <Banner
      tone="warning"
      title="This browser may clear unsent work"
      message={`It can do so when space runs low, or after a week without use. ${advice}`}
    />
  );
}

function UpdateNotice() {
  if (!useWebApp().outdated) return null;
  const action = { title: 'Update', onPress: () => window.location.reload() };
  return <Banner icon="arrow-up-circle" message="A new version is ready. Your work is kept." action={action} />;
}

/** For the tabs only: no form is open under them, so an update loses nothing. */
export function BrowserNotices() {
  return (
    <>
      <InsecureNotice />
      <StorageNotice />
      <UpdateNotice />
    </>
  );
}
