import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceField } from '../../components/Form/index.js';
import { GaugeGate } from '../../components/Sync/Gates.js';
import { PhotoImage } from '../../components/Photo/PhotoImage.js';
import { PhotoViewer } from '../../components/Photo/PhotoViewer.js';
import { PhotoComparison, valueOfPhoto } from '../../components/Photo/PhotoComparison.js';
import { Card, EmptyState, List, Loading, Screen, Stack, Text, Touchable } from '../../components/ui/index.js';
import { usePhotoTimeline } from '../../hooks/Photo/usePhotoTimeline.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { RADIUS, SPACE, THUMBNAIL } from '../../styles/theme.js';
import { formatDate, formatDateTime, formatMonth } from '../../utils/format.js';

const SIDES = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
];
const monthOf = ({ takenAt }) => formatMonth(takenAt);

export function PhotoTimelineScreen({ route }) {
  return <GaugeGate gaugeId={route.params.gaugeId}>{(gauge) => <Timeline gauge={gauge} />}</GaugeGate>;
}

function Timeline({ gauge }) {
  const { photos, loading } = usePhotoTimeline(gauge.id);
  const measure = useUnits().unit(gauge.unit);
  const [chosen, setChosen] = useState({});
  const [opened, setOpened] = useState(null);
  const left = photos.find(({ id }) => id === chosen.left) ?? photos.at(-1);
  const right = photos.find(({ id }) => id === chosen.right) ?? photos[0];
  const comparing = photos.length > 1;

  const sideOf = (photo) => (photo === left && 'left') || (photo === right && 'right');
  function showOn(photo, side) {
    if (sideOf(photo) === side) return;
    setChosen(
      sideOf(photo) ? { left: right.id, right: left.id } : { left: left.id, right: right.id, [side]: photo.id },
    );
  }

  const renderPhoto = (photo) => (
    <Card style={styles.row}>
      <Touchable
        aria-label={`Open the photo of ${formatDate(photo.takenAt)}`}
        onPress={() => setOpened(photos.indexOf(photo))}
      >
        <PhotoImage thumb photo={photo} style={styles.thumbnail} />
      </Touchable>
      <Stack gap="xs" style={styles.texts}>
        <Text variant="strong">{valueOfPhoto(photo, measure)}</Text>
        <Text variant="caption">{formatDateTime(photo.takenAt)}</Text>
        {comparing && (
          <ChoiceField
            bare
            columns={2}
            label="Compare on the"
            options={SIDES}
            value={sideOf(photo)}
            onChange={(side) => showOn(photo, side)}
          />
        )}
      </Stack>
    </Card>
  );
  const none = (
    <EmptyState icon="images-outline" title="No photos yet" message="Photos added to readings line up here by date." />
  );
  return (
    <Screen scroll={false}>
      {comparing && <PhotoComparison gauge={gauge} left={left} right={right} measure={measure} />}
      <List
        items={photos}
        renderItem={renderPhoto}
        sectionOf={monthOf}
        empty={loading ? <Loading message="Loading the photos" /> : none}
      />
      {photos[opened] && (
        <PhotoViewer photos={photos} index={opened} onShow={setOpened} onClose={() => setOpened(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: RADIUS.field },
  texts: { flex: 1 },
});
