import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { useRef } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DARK } from '../../../domain/palette.js';
import { SPACE } from '../../styles/theme.js';
import { allowSecondTap } from '../../utils/doubleTap.js';
import { formatDateTime } from '../../utils/format.js';
import { IconButton } from '../ui/IconButton.js';
import { Text } from '../ui/Text.js';
import { PhotoImage } from './PhotoImage.js';

/** Full screen. Pinch, double-tap or the buttons zoom far enough to read a vernier. */
export function PhotoViewer({ photos, index, onShow, onClose }) {
  const insets = useSafeAreaInsets();
  const zoom = useRef(null);
  const photo = photos[index];
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label="Photo" onRequestClose={onClose}>
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.bar}>
          <Text variant="label" tone="onFill" style={styles.caption}>
            {index + 1} of {photos.length}
            {photo.takenAt ? ` · ${formatDateTime(photo.takenAt)}` : ''}
          </Text>
          <IconButton icon="close" tone="onFill" label="Close" onPress={onClose} />
        </View>
        <ReactNativeZoomableView
          key={index}
          ref={zoom}
          minZoom={1}
          maxZoom={8}
          zoomStep={1}
          visualTouchFeedbackEnabled={false}
          onPanResponderGrant={allowSecondTap}
        >
          <PhotoImage photo={photo} style={styles.photo} />
        </ReactNativeZoomableView>
        <View style={styles.bar}>
          <IconButton
            repeatable
            icon="chevron-back"
            tone="onFill"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => onShow(index - 1)}
          />
          <IconButton
            repeatable
            icon="remove-circle-outline"
            tone="onFill"
            label="Zoom out"
            onPress={() => zoom.current.zoomTo(1)}
          />
          <IconButton
            repeatable
            icon="add-circle-outline"
            tone="onFill"
            label="Zoom in"
            onPress={() => zoom.current.zoomBy(1)}
          />
          <IconButton
            repeatable
            icon="chevron-forward"
            tone="onFill"
            label="Next photo"
            disabled={index === photos.length - 1}
            onPress={() => onShow(index + 1)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: DARK.page },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: SPACE.sm },
  caption: { flex: 1, paddingLeft: SPACE.sm },
  photo: { width: '100%', height: '100%', pointerEvents: 'none' },
});
