import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pin, PIN_SIZE } from '../Map/Pin.js';

function lookOf({ group, ...props }) {
  const [{ x, y, label, state }] = group;
  return [x, y, label, state, group.length, props];
}

/** A group of pins at its place on a plan. A plan has hundreds, so each is drawn again only when it looks different. */
export const PlacedPin = memo(
  function PlacedPin({ group, onPress, ...pin }) {
    const [{ id, x, y }] = group;
    return (
      <View style={[styles.place, { left: `${100 * x}%`, top: `${100 * y}%` }]}>
        {/* A keyboard has the list, and would only lose its way among pins that are out of the frame. */}
        <Pin group={group} onPress={() => onPress(id)} tabIndex={-1} {...pin} />
      </View>
    );
  },
  (before, after) => isEqual(lookOf(before), lookOf(after)),
);

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    ...PIN_SIZE,
    marginLeft: -PIN_SIZE.width / 2,
    marginTop: -PIN_SIZE.height / 2,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
