import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { LIGHT } from '../../../domain/palette.js';
import { mostUrgent } from '../../../domain/pins.js';
import { RADIUS, SHADOW, SPACE, TOUCH, TYPE } from '../../styles/theme.js';
import { Sheet } from '../Modal/Sheet.js';
import { ListItem, Text, Touchable } from '../ui/index.js';

// Maps and plans are light in either scheme, so their pins keep the light colours.

export function PinHead({ fill = LIGHT.accent, ink = LIGHT.onFill, icon, count, selected }) {
  return (
    <View style={[styles.head, { backgroundColor: fill }, selected && styles.selected]}>
      {icon ? <Ionicons name={icon} color={ink} size={18} aria-hidden /> : null}
      {count ? (
        <Text variant="small" allowFontScaling={false} style={{ color: ink }}>
          {count}
        </Text>
      ) : null}
    </View>
  );
}

/**
 * One pin for a `group` of `{label, icon, state}` that would cover each other. A `mark`, `{icon, name}`, is its badge.
 * One that is `bare` has no room for its label.
 */
export function Pin({ group, mark, selected, bare, ...touchable }) {
  const [first, ...others] = group;
  const state = mostUrgent(group.map((pin) => pin.state));
  const count = others.length > 0 && group.length;
  const name = count ? `${count}: ${first.label} and ${others.length} more` : first.label;
  const label = [name, state.name, mark?.name, selected && 'selected'].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} style={styles.pin} {...touchable}>
      <View>
        <PinHead {...state} icon={state.icon ?? (!count && first.icon)} count={count} selected={selected} />
        {mark && <Ionicons name={mark.icon} color={LIGHT.onFill} size={14} aria-hidden style={styles.mark} />}
      </View>
      {!bare && (
        <Text variant="small" tone="onFill" numberOfLines={1} allowFontScaling={false} style={styles.tag}>
          {first.label}
        </Text>
      )}
    </Touchable>
  );
}

/** Lists the pins that no zoom would part. */
export function PinChoices({ pins, onChoose, onClose }) {
  function choose(pin) {
    onClose();
    onChoose(pin);
  }
  return (
    <Sheet title="At this spot" onClose={onClose}>
      {pins.map((pin) => (
        <ListItem
          key={pin.id}
          icon={pin.icon}
          title={pin.label}
          subtitle={[pin.parent?.name, pin.state.name].filter(Boolean).join(', ')}
          onPress={() => choose(pin)}
        />
      ))}
    </Sheet>
  );
}

const HEAD = 34;
const RIM = (TOUCH - HEAD) / 2;
const TAG = TYPE.small.lineHeight + 2;

/** The most that a pin takes. Its position is at the centre. */
export const PIN_SIZE = { width: 2 * TOUCH, height: HEAD + 2 * TAG };

const styles = StyleSheet.create({
  // As much room above the head as the tag takes below it, so that the head is centred on the position.
  pin: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', marginTop: TAG - RIM, paddingTop: RIM, gap: 2 },
  head: {
    minWidth: HEAD,
    height: HEAD,
    paddingHorizontal: SPACE.xs,
    flexDirection: 'row',
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: LIGHT.card,
    boxShadow: SHADOW.floating,
  },
  selected: { boxShadow: `0 0 0 3px ${LIGHT.ink}, 0 0 0 5px ${LIGHT.card}` },
  mark: {
    position: 'absolute',
    top: -6,
    right: -8,
    padding: 2,
    borderRadius: RADIUS.round,
    backgroundColor: LIGHT.ink,
  },
  tag: { maxWidth: PIN_SIZE.width, paddingHorizontal: SPACE.xs, borderRadius: SPACE.xs, backgroundColor: LIGHT.ink },
});
