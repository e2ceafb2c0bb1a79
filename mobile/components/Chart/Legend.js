import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { keyMark } from '../../../domain/chart/svg.js';
import { SPACE } from '../../styles/theme.js';
import { formatDateTime, plural } from '../../utils/format.js';
import { Text } from '../ui/index.js';
import { Mark } from './Plot.js';

const MOST_FOOTNOTES = 5;

function readout({ unit, change, shape }, { y, low, high }) {
  const format = change ? unit.formatChange : unit.format;
  if (y == null) return 'none';
  if (low == null) return format(y);
  const range = `${format(low)} to ${format(high)}`;
  return shape === 'band' ? range : `${format(y)} (${range})`;
}

/** Names a chart's lines, with their values in the `reading` that was touched, and the events that it had no room for. */
export function Legend({ chart, reading, footnotes }) {
  return (
    <View aria-live="polite" style={styles.legend}>
      <View style={styles.entries}>
        {chart.lines.map((line) => (
          <View key={line.key} style={styles.entry}>
            <Svg width={18} height={10} aria-hidden>
              <Mark {...keyMark(line)} />
            </Svg>
            <Text variant="caption" style={styles.name}>
              {line.label}{' '}
              {reading?.points[line.key] && <Text variant="label">{readout(line, reading.points[line.key])}</Text>}
            </Text>
          </View>
        ))}
      </View>
      {reading && <Text variant="label">{formatDateTime(reading.time)}</Text>}
      {!reading && !chart.against && <Text variant="caption">Touch to read a value. Drag across to zoom.</Text>}
      {footnotes.slice(-MOST_FOOTNOTES).map((footnote, index) => (
        <Text key={index} variant="caption" numberOfLines={2}>
          {footnote}
        </Text>
      ))}
      {footnotes.length > MOST_FOOTNOTES && (
        <Text variant="caption">Zoom in to name {plural(footnotes.length - MOST_FOOTNOTES, 'earlier event')}.</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACE.xs },
  entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
