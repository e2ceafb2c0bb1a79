import { formatAgo, plural } from '../../utils/format.js';
import { Banner, Card, Icon, Inline, Row, Text } from '../ui/index.js';

function headline({ refused, drafts, timesToConfirm, photos, unsentCount, lastSyncAt, online, expired, error }) {
  const problems = refused.length + drafts.length + timesToConfirm.length + photos.failed.length;
  if (problems > 0) return { tone: 'danger', icon: 'alert-circle', title: `${plural(problems, 'item')} to look at` };
  if (unsentCount > 0)
    return { tone: 'warning', icon: 'cloud-upload', title: `${plural(unsentCount, 'item')} to send` };
  if (!lastSyncAt || !online || expired || error)
    return { tone: 'neutral', icon: 'cloud-outline', title: 'Nothing to send' };
  return { tone: 'success', icon: 'checkmark-circle', title: 'Everything is synced' };
}

export function StatusCard({ status }) {
  const { tone, icon, title } = headline(status);
  return (
    <Card>
      <Inline>
        <Icon name={icon} tone={tone} size={28} />
        <Text variant="heading" tone={tone}>
          {title}
        </Text>
      </Inline>
      <Row label="Last sync" value={status.lastSyncAt ? formatAgo(status.lastSyncAt) : 'never'} />
      {status.error && status.online && !status.expired ? (
        <Banner tone="warning" title="The last try failed" message={status.error} />
      ) : null}
    </Card>
  );
}
