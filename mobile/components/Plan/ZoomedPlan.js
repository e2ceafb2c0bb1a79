import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { Image } from 'expo-image';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { LIGHT } from '../../../domain/palette.js';
import { mostUrgentFirst } from '../../../domain/pins.js';
import { usePlanZoom } from '../../hooks/Plan/usePlanZoom.js';
import { RADIUS, SHADOW, SPACE, themed } from '../../styles/theme.js';
import { groupPlanPins, labelledPins, MAX_ZOOM, roundedSpot, sheetIn, viewParting } from '../../utils/planView.js';
import { PinChoices } from '../Map/Pin.js';
import { IconButton } from '../ui/index.js';
import { PlacedPin } from './PlacedPin.js';

/**
 * A plan's `picture` with its `pins`, to pan and zoom. `marks` maps a pin's id to its badge. `onSelect(pin)` hears of a
 * tap on a pin, and `onTouch(spot)` of one anywhere else on the plan.
 */
export function ZoomedPlan({ picture, frame, pins, selectedId, marks, onSelect, onTouch }) {
  const styles = useStyles();
  const sheet = sheetIn(frame, picture.aspect);
  const { step, show, zoomBy, centre, wasDragged, zoomable, deskControls } = usePlanZoom(sheet, frame);
  const [choices, setChoices] = useState(null);

  const selected = pins.find(({ id }) => id === selectedId);
  // So a group has the place and the label of the pin whose colour it shows.
  const others = pins.filter((pin) => pin !== selected).sort(mostUrgentFirst);
  const groups = [...groupPlanPins(others, sheet, step), ...(selected ? [[selected]] : [])];
  const labelled = labelledPins(
    groups.map(([first]) => first),
    sheet,
    step,
  ).add(selected);

  const showSelected = useEffectEvent(() => selected && !onTouch && show({ x: selected.x, y: selected.y }));
  useEffect(() => void showSelected(), [selectedId]);

  function press(id) {
    if (wasDragged()) return;
    const group = groups.find(([first]) => first.id === id);
    if (group.length === 1) return onSelect(group[0]);
    const closer = viewParting(group, sheet, step);
    return closer ? show(closer) : setChoices(group);
  }
  const latestPress = useRef(null);
  useEffect(() => void (latestPress.current = press));
  const steadyPress = useCallback((id) => latestPress.current(id), []);

  // The plan is laid out at its zoomed size and scaled back, so that it stays sharp and its pins keep their size.
  const size = { width: sheet.width * step, height: sheet.height * step };

  function touch({ nativeEvent: { offsetX, offsetY, locationX = offsetX, locationY = offsetY } }) {
    if (wasDragged()) return;
    // A keyboard or a screen reader gives no place.
    onTouch(roundedSpot(locationX ? { x: locationX / size.width, y: locationY / size.height } : centre()));
  }

  return (
    <>
      <View style={styles.surface} {...deskControls}>
        <ReactNativeZoomableView {...zoomable}>
          <View style={[styles.sheet, size, { transform: [{ scale: 1 / step }] }]}>
            <Image {...picture.image} allowDownscaling={false} style={styles.picture} />
            {onTouch && (
              <Pressable role="button" aria-label="Put the pin here" onPress={touch} style={StyleSheet.absoluteFill} />
            )}
            {groups.map((group) => (
              <PlacedPin
                key={group[0].id}
                group={group}
                selected={group[0] === selected}
                bare={!labelled.has(group[0])}
                mark={sharedMark(group, marks)}
                onPress={steadyPress}
              />
            ))}
          </View>
        </ReactNativeZoomableView>
        <View style={styles.buttons}>
          <IconButton repeatable icon="add" label="Zoom in" disabled={step === MAX_ZOOM} onPress={() => zoomBy(2)} />
          <IconButton repeatable icon="remove" label="Zoom out" disabled={step === 1} onPress={() => zoomBy(0.5)} />
        </View>
      </View>
      {choices && <PinChoices pins={choices} onChoose={onSelect} onClose={() => setChoices(null)} />}
    </>
  );
}

/** A group has a badge only if all its pins have that one. */
function sharedMark(group, marks) {
  const mark = marks?.get(group[0].id);
  return mark && group.every(({ id }) => marks.get(id)?.name === mark.name) ? mark : undefined;
}

const useStyles = themed((colors) => ({
  surface: { flex: 1, touchAction: 'none', userSelect: 'none' },
  // A browser then slides it as one picture, and does not paint every pin for each frame.
  sheet: { backgroundColor: LIGHT.card, willChange: 'transform' },
  picture: { flex: 1, pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    right: SPACE.sm,
    bottom: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
    boxShadow: SHADOW.floating,
  },
}));
