import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/theme.js';
import { Text } from './Text.js';

/** A label with its value at the right, or below it where both do not fit, and any `note` under the value. */
export function Row({ label, value, note, tone }) {
  return (
    <View style={styles.row}>
      <Text tone="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="strong" tone={tone} style={styles.value}>
        {value}
      </Text>
      {note ? (
        <Text variant="caption" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
  note: { width: '100%', textAlign: 'right' },
});
