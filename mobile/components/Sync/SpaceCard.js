import { useNavigation } from '@react-navigation/native';
import { RETENTION_DAYS } from '../../../domain/limits.js';
import { useToast } from '../../hooks/Modal/useFeedback.js';
import { useSpace } from '../../hooks/Sync/useSpace.js';
import { formatBytes } from '../../utils/format.js';
import { Banner, Button, Card, ListItem, Row, Text } from '../ui/index.js';

const PARTS = {
  records: 'Sites and readings',
  photos: 'Photos',
  cache: 'Charts and thumbnails',
  unsent: 'Unsent work',
  total: 'In all',
};

export function SpaceCard() {
  const navigation = useNavigation();
  const toast = useToast();
  const { usage, error, free } = useSpace();

  async function freeSpace() {
    const bytes = await free();
    toast(bytes > 0 ? `Freed ${formatBytes(bytes)}` : 'There is nothing to free');
  }

  return (
    <>
      <Card>
        <ListItem
          icon="cloud-download-outline"
          title="Keep sites offline"
          subtitle="Charts and thumbnails, for a visit"
          onPress={() => navigation.navigate('OfflineSites')}
        />
      </Card>
      <Card title="On this device">
        {error ? <Banner tone="warning" message={error.message} /> : null}
        {Object.entries(PARTS).map(([part, label]) => (
          <Row key={part} label={label} value={usage ? formatBytes(usage[part]) : '…'} />
        ))}
        <Button variant="secondary" title="Free up space" onPress={freeSpace} />
        <Text variant="caption">
          This removes only copies of what the server holds. Unsent work, sites kept offline and your last{' '}
          {RETENTION_DAYS} days stay.
        </Text>
      </Card>
    </>
  );
}
