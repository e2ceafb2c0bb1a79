import { StyleSheet, View } from 'react-native';
import { LIGHT } from '../../../domain/palette.js';
import { RADIUS, SHADOW, SPACE, TOUCH, TYPE } from '../../styles/theme.js';
import { Icon, Text, Touchable } from '../ui/index.js';

// The map is light in either scheme, so its pins keep the light colours.

export function PinHead({ tone = 'accent', icon, count }) {
  return (
    <View style={[styles.head, { backgroundColor: LIGHT[tone] }]}>
      {count ? (
        <Text variant="small" tone="onFill" allowFontScaling={false}>
          {count}
        </Text>
      ) : (
        <Icon name={icon} tone="onFill" size={18} />
      )}
    </View>
  );
}

export function Pin({ text, label, onPress, ...head }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.pin}>
      <PinHead {...head} />
      <View style={styles.tag}>
        <Text variant="small" tone="onFill" numberOfLines={1} allowFontScaling={false}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const HEAD = 34;

const styles = StyleSheet.create({
  // As much room above the head as the tag takes below it, so that the head is centred on the position.
  pin: { minWidth: TOUCH, alignItems: 'center', paddingTop: TYPE.small.lineHeight + 2, gap: 2 },
  head: {
    minWidth: HEAD,
    height: HEAD,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: LIGHT.card,
    boxShadow: SHADOW.floating,
  },
  tag: { maxWidth: 2 * TOUCH, paddingHorizontal: SPACE.xs, borderRadius: SPACE.xs, backgroundColor: LIGHT.ink },
});
