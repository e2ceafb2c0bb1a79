import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/theme.js';
import { Text } from './Text.js';

/** A label with its value at the right: `value` as text, or children such as a chip. */
export const Row = memo(function Row({ label, value, note, tone, children }) {
  return (
    <View style={styles.row}>
      <Text tone="secondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {value != null && (
          <Text variant="strong" tone={tone} style={styles.right}>
            {value}
          </Text>
        )}
        {children}
        {note ? (
          <Text variant="caption" style={styles.right}>
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.md },
  label: { maxWidth: '55%' },
  value: { flex: 1, alignItems: 'flex-end' },
  right: { textAlign: 'right', maxWidth: '100%' },
});
