import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { SPACE, useColors } from '../../styles/theme.js';
import { formatDateTime } from '../../utils/format.js';
import { Text } from '../ui/index.js';

function readout({ points, unit, change }, time) {
  const point = points.find(({ x }) => x === time);
  if (!point) return null;
  const format = change ? unit.formatChange : unit.format;
  if (point.y == null) return 'none';
  return point.low == null
    ? format(point.y)
    : `${format(point.y)} (${unit.figure(point.low)} to ${unit.figure(point.high)})`;
}

/** Names the lines, with their values at the `time` that was touched. */
export function Legend({ lines, time }) {
  const colors = useColors();
  return (
    <View aria-live="polite" style={styles.legend}>
      <View style={styles.entries}>
        {lines.map((line) => (
          <View key={line.key} style={styles.entry}>
            <Svg width={18} height={4} aria-hidden>
              <Line
                x1={0}
                x2={18}
                y1={2}
                y2={2}
                stroke={colors[line.color]}
                strokeWidth={3}
                strokeDasharray={line.dashed ? '5 2' : undefined}
              />
            </Svg>
            <Text variant="caption" style={styles.name}>
              {line.label} {time !== null && <Text variant="label">{readout(line, time)}</Text>}
            </Text>
          </View>
        ))}
      </View>
      <Text variant={time === null ? 'caption' : 'label'}>
        {time === null ? 'Touch the chart to read a value.' : formatDateTime(time)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACE.xs },
  entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
