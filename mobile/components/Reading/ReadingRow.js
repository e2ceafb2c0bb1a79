import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { RADIUS, SPACE, TOUCH } from '../../styles/theme.js';
import { formatDateTime, plural } from '../../utils/format.js';
import { PhotoImage } from '../Photo/PhotoImage.js';
import { SyncChip } from '../Sync/SyncChip.js';
import { Beside, Card, Chip, Inline, Text } from '../ui/index.js';
import { ORIGINS } from './ReadingFacts.js';
import { ReadingFigures } from './ReadingFigures.js';

const MARKS = {
  pending: { label: 'pending approval', tone: 'warning', icon: 'hourglass-outline' },
  rejected: { label: 'rejected', tone: 'danger', icon: 'close' },
  erased: { label: 'erased', icon: 'trash-outline' },
  camera: { label: 'camera', icon: 'scan-outline' },
  guest: { label: 'guest', icon: 'person-outline' },
  queued: { label: 'photo waiting', tone: 'warning', icon: 'image-outline' },
  failed: { label: 'photo failed', tone: 'danger', icon: 'image-outline' },
};

/** Opens the reading's page, unless `onPress` says otherwise. */
export const ReadingRow = memo(function ReadingRow({ gauge, reading, onPress }) {
  const navigation = useNavigation();
  const { unit } = useUnits();
  const measure = unit(gauge.unit);
  const { photos = [], replies = [], tempC, compensatedValue } = reading;
  const marks = [
    ...new Set([
      reading.source !== 'erased' && reading.approval,
      reading.source,
      ...photos.map((photo) => photo.uploadState),
    ]),
  ].filter((mark) => mark in MARKS);
  const unsent = reading.syncState && reading.syncState !== 'synced';
  const open = () => navigation.navigate('Reading', { gaugeId: gauge.id, readingId: reading.id });
  return (
    <Card onPress={onPress ?? open} style={styles.card}>
      <Beside aside={<ReadingFigures gauge={gauge} reading={reading} />}>
        <Text variant="label">{formatDateTime(reading.takenAt)}</Text>
        <Text variant="caption">
          {tempC == null ? 'No temperature' : `${unit('C').format(tempC)} ${ORIGINS[reading.tempOrigin] ?? ''}`}
        </Text>
        {compensatedValue != null && <Text variant="caption">compensated {measure.format(compensatedValue)}</Text>}
      </Beside>
      {reading.comment ? <Text numberOfLines={2}>{reading.comment}</Text> : null}
      {photos.length > 0 && (
        <Inline>
          {photos.map((photo) => (
            <PhotoImage key={photo.id} thumb photo={photo} style={styles.thumbnail} />
          ))}
        </Inline>
      )}
      {(unsent || marks.length > 0 || replies.length > 0) && (
        <Inline>
          <SyncChip record={reading} />
          {marks.map((mark) => (
            <Chip key={mark} {...MARKS[mark]} />
          ))}
          {replies.length > 0 && <Chip icon="chatbubble-outline" label={plural(replies.length, 'reply', 'replies')} />}
        </Inline>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  thumbnail: { width: TOUCH + SPACE.sm, height: TOUCH + SPACE.sm, borderRadius: RADIUS.field },
});
