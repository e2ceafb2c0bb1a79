import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { continuousValue } from '../../../domain/movement.js';
import { DARK } from '../../../domain/palette.js';
import { byTakenAt, DAY, toMs } from '../../../domain/time.js';
import { RADIUS, SPACE, WIDE_COLUMN } from '../../styles/theme.js';
import { allowSecondTap } from '../../utils/doubleTap.js';
import { formatDate, plural } from '../../utils/format.js';
import { PhotoImage } from './PhotoImage.js';
import { Card, IconButton, Text } from '../ui/index.js';

/** The value of a photo's reading, with its date if the photo is of another day. */
export function valueOfPhoto({ takenAt, reading }, measure) {
  const readOn = formatDate(reading.takenAt);
  return measure.format(reading.value) + (readOn === formatDate(takenAt) ? '' : `, read ${readOn}`);
}

function changeBetween(gauge, readings, measure) {
  const [earlier, later] = [...readings].sort(byTakenAt);
  if (earlier.id === later.id) return 'The same reading';
  const days = Math.round((toMs(later.takenAt) - toMs(earlier.takenAt)) / DAY);
  const change = measure.formatChange(continuousValue(gauge, later) - continuousValue(gauge, earlier));
  return days === 0 ? `${change} within a day` : `${change} in ${plural(days, 'day')}`;
}

/** Two photos side by side. Each is pinched and dragged on its own, as no two are framed alike; the buttons zoom both. */
export function PhotoComparison({ gauge, left, right, measure }) {
  const leftZoom = useRef(null);
  const rightZoom = useRef(null);
  function zoomBoth(zoom) {
    zoom(leftZoom.current);
    zoom(rightZoom.current);
  }
  const { width, height } = useWindowDimensions();
  const paneHeight = Math.min(height * 0.42, width * 0.6);
  return (
    <View style={styles.frame}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <Pane photo={left} zoom={leftZoom} height={paneHeight} measure={measure} />
          <Pane photo={right} zoom={rightZoom} height={paneHeight} measure={measure} />
        </View>
        <View style={styles.row}>
          <Text variant="strong" style={styles.change}>
            {changeBetween(gauge, [left.reading, right.reading], measure)}
          </Text>
          <IconButton
            repeatable
            icon="remove-circle-outline"
            label="Zoom both out"
            onPress={() => zoomBoth((view) => view.zoomTo(1))}
          />
          <IconButton
            repeatable
            icon="add-circle-outline"
            label="Zoom both in"
            onPress={() => zoomBoth((view) => view.zoomBy(1))}
          />
        </View>
      </Card>
    </View>
  );
}

function Pane({ photo, zoom, height, measure }) {
  return (
    <View style={styles.pane}>
      <View style={[styles.window, { height }]}>
        <ReactNativeZoomableView
          ref={zoom}
          minZoom={1}
          maxZoom={16}
          zoomStep={1}
          visualTouchFeedbackEnabled={false}
          onPanResponderGrant={allowSecondTap}
        >
          <PhotoImage photo={photo} style={styles.photo} />
        </ReactNativeZoomableView>
      </View>
      <Text variant="caption">{`${formatDate(photo.takenAt)} · ${valueOfPhoto(photo, measure)}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...WIDE_COLUMN, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  card: { gap: 0, padding: SPACE.sm, paddingBottom: 0 },
  row: { flexDirection: 'row', gap: SPACE.sm },
  change: { flex: 1, alignSelf: 'center' },
  pane: { flex: 1, gap: SPACE.xs },
  window: { overflow: 'hidden', borderRadius: RADIUS.field, backgroundColor: DARK.page },
  photo: { width: '100%', height: '100%', pointerEvents: 'none' },
});
