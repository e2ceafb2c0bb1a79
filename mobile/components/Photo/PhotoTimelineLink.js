import { useNavigation } from '@react-navigation/native';
import { usePhotoTimeline } from '../../hooks/Photo/usePhotoTimeline.js';
import { plural } from '../../utils/format.js';
import { Card, ListItem } from '../ui/index.js';

export function PhotoTimelineLink({ gauge }) {
  const navigation = useNavigation();
  const { photos } = usePhotoTimeline(gauge.id);
  if (photos.length === 0) return null;
  return (
    <Card>
      <ListItem
        icon="images-outline"
        title="Photo timeline"
        subtitle={`${plural(photos.length, 'photo')}${photos.length > 1 ? ', to compare side by side' : ''}`}
        onPress={() => navigation.navigate('PhotoTimeline', { gaugeId: gauge.id })}
      />
    </Card>
  );
}
