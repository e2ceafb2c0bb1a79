import { useNavigation } from '@react-navigation/native';
import { useApproval } from '../../hooks/useApproval.js';
import { usePhotoTimeline } from '../../hooks/usePhotoTimeline.js';
import { plural } from '../../utils/format.js';
import { Card, Chip, ListItem } from '../ui/index.js';

export function GaugeSharing({ gauge }) {
  const navigation = useNavigation();
  const { mayDecide } = useApproval(gauge);
  const { photos } = usePhotoTimeline(gauge.id);
  const opens = (route) => () => navigation.navigate(route, { gaugeId: gauge.id });
  if (!gauge.pendingCount && photos.length === 0) return null;
  return (
    <Card>
      {gauge.pendingCount > 0 && (
        <ListItem
          icon="hourglass-outline"
          title="Approval queue"
          subtitle={mayDecide ? 'Guest readings wait for you' : 'Guest readings wait for the owner'}
          right={<Chip tone="warning" label={`${gauge.pendingCount} pending`} />}
          onPress={opens('Approval')}
        />
      )}
      {photos.length > 0 && (
        <ListItem
          icon="images-outline"
          title="Photo timeline"
          subtitle={`${plural(photos.length, 'photo')}${photos.length > 1 ? ', to compare side by side' : ''}`}
          onPress={opens('PhotoTimeline')}
        />
      )}
    </Card>
  );
}
