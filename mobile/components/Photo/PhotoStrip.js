import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE, themed, THUMBNAIL } from '../../styles/theme.js';
import { Chip } from '../ui/Chip.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';
import { PhotoImage } from './PhotoImage.js';
import { PhotoViewer } from './PhotoViewer.js';

const UPLOAD_CHIPS = { queued: { label: 'waiting', tone: 'warning' }, failed: { label: 'failed', tone: 'danger' } };

/** Thumbnails that open to zoom. `onRemove(photo)` adds a cross to those that `mayRemove`; children follow. */
export function PhotoStrip({ photos, onRemove, mayRemove = () => true, children }) {
  const styles = useStyles();
  const [opened, setOpened] = useState(null);
  if (photos.length === 0 && !children) return null;
  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {photos.map((photo, index) => (
          <View key={photo.id ?? photo.uri}>
            <Touchable aria-label={`Open photo ${index + 1}`} onPress={() => setOpened(index)}>
              <PhotoImage thumb photo={photo} style={styles.thumbnail} />
            </Touchable>
            {photo.uploadState in UPLOAD_CHIPS && (
              <View style={styles.state}>
                <Chip {...UPLOAD_CHIPS[photo.uploadState]} />
              </View>
            )}
            {onRemove && mayRemove(photo) && (
              <Touchable aria-label={`Remove photo ${index + 1}`} onPress={() => onRemove(photo)} style={styles.remove}>
                <View style={styles.cross}>
                  <Icon name="close" tone="onFill" size={18} />
                </View>
              </Touchable>
            )}
          </View>
        ))}
        {children}
      </ScrollView>
      {photos[opened] && (
        <PhotoViewer photos={photos} index={opened} onShow={setOpened} onClose={() => setOpened(null)} />
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  strip: { flexGrow: 0 },
  content: { gap: SPACE.sm },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: RADIUS.card },
  state: { position: 'absolute', left: SPACE.xs, bottom: SPACE.xs, pointerEvents: 'none' },
  remove: { position: 'absolute', top: 0, right: 0, width: 48, height: 48, alignItems: 'flex-end', padding: SPACE.xs },
  cross: { padding: SPACE.xs, borderRadius: RADIUS.round, backgroundColor: colors.scrim },
}));
