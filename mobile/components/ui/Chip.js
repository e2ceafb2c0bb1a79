import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** A state in a word. `tone` is neutral, accent, success, warning or danger. */
export function Chip({ label, tone = 'neutral', icon }) {
  return (
    <View style={[styles.chip, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      {icon ? <Icon name={icon} tone={tone} size={14} /> : null}
      <Text variant="small" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
