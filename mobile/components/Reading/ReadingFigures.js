import { StyleSheet, View } from 'react-native';
import { useFigures } from '../../hooks/Gauge/useGauges.js';
import { Text } from '../ui/index.js';

/** A reading's figure over its movement and any `change` since the reading before, for a row of a list. */
export function ReadingFigures({ gauge, reading, change }) {
  const { formatMain, formatChange } = useFigures(gauge);
  return (
    <>
      <Text variant="heading">{formatMain(reading)}</Text>
      {reading.movement != null && <Text variant="caption">moved {formatChange(reading.movement)}</Text>}
      {change != null && <Text variant="caption">{formatChange(change)} since last</Text>}
    </>
  );
}

/** One of several named figures that stand side by side. */
export function Figure({ label, value, note, large }) {
  return (
    <View accessible style={large ? styles.large : styles.figure}>
      <Text variant="small" tone="accent">
        {label}
      </Text>
      <Text variant={large ? 'heading' : 'strong'}>{value}</Text>
      {note ? <Text variant="caption">{note}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '28%' },
  large: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
