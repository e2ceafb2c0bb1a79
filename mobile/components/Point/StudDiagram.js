import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { FONT, SPACE, useColors } from '../../styles/theme.js';
import { Text } from '../ui/index.js';

const STUDS = [
  { name: 'A', x: 26, y: 70, labelX: 8 },
  { name: 'B', x: 26, y: 14, labelX: 8 },
  { name: 'C', x: 86, y: 46, labelX: 104 },
];

export function StudDiagram() {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Svg aria-hidden width={112} height={84}>
        <Path d="M58 0l-6 15 7 13-8 16 6 14-5 12 4 14" fill="none" stroke={colors.ink} strokeWidth={2} />
        <Path d="M26 70V14L86 46Z" fill="none" stroke={colors.accent} strokeDasharray="4 3" />
        {STUDS.map(({ name, x, y }) => (
          <Circle key={name} cx={x} cy={y} r={5} fill={colors.accent} />
        ))}
        {STUDS.map(({ name, y, labelX }) => (
          <SvgText
            key={name}
            x={labelX}
            y={y + 5}
            textAnchor="middle"
            fontSize={14}
            fontFamily={FONT.regular}
            fill={colors.ink}
          >
            {name}
          </SvgText>
        ))}
      </Svg>
      <Text variant="caption" style={styles.text}>
        A and B are on one side of the crack, along it. C is across it. Measure from centre to centre.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
