import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';
import { scaleLinear } from 'victory-vendor/d3-scale';
import { FONT, useColors } from '../../styles/theme.js';
import { Inline, Stack, Text } from '../ui/index.js';

const PADDING = { top: 24, right: 16, bottom: 42, left: 48 };
const TICKS = 5;
const LABEL = { fontFamily: FONT.regular, fontSize: 12 };

function scaleOver(values, leastSpan, range) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0, leastSpan - (high - low)) / 2;
  return scaleLinear([low - margin, high + margin], range).nice(TICKS);
}

/** A dot for each of `points` (`{tempC, movement}`, oldest first). The halves differ in colour, so that a drift shows. */
export function TemperaturePlot({ label, points, unit, degrees }) {
  const colors = useColors();
  const height = useWindowDimensions().width > 700 ? 340 : 240;
  const [width, setWidth] = useState(0);
  const shown = points.map(({ tempC, movement }) => [degrees.show(tempC), unit.showChange(movement)]);
  const x = scaleOver(
    shown.map(([temperature]) => temperature),
    2,
    [PADDING.left, width - PADDING.right],
  );
  const y = scaleOver(
    shown.map(([, movement]) => movement),
    unit.showChange(0.02),
    [height - PADDING.bottom, PADDING.top],
  );
  const middle = shown.length >> 1;
  const halves = [
    { name: '○ Earlier half', color: colors.placeholder, fill: 'none', dots: shown.slice(0, middle) },
    { name: '● Later half', color: colors.accent, fill: colors.accent, dots: shown.slice(middle) },
  ];
  const radius = shown.length > 300 ? 2 : 3;
  const circle = ([temperature, movement]) =>
    `M${x(temperature)} ${y(movement) - radius}a${radius} ${radius} 0 1 0 0.01 0z`;
  const text = { ...LABEL, fill: colors.secondary };
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.floor(layout.width));

  return (
    <Stack gap="sm">
      <View accessible role="img" aria-label={label} style={{ height, overflow: 'hidden' }} onLayout={measure}>
        {width > 0 && (
          <Svg width={width} height={height} style={{ position: 'absolute' }}>
            {y.ticks(TICKS).map((tick) => (
              <G key={tick}>
                <Line x1={PADDING.left} x2={width - PADDING.right} y1={y(tick)} y2={y(tick)} stroke={colors.divider} />
                <SvgText {...text} x={PADDING.left - 6} y={y(tick) + 4} textAnchor="end">
                  {y.tickFormat(TICKS)(tick)}
                </SvgText>
              </G>
            ))}
            {x.ticks(TICKS).map((tick) => (
              <SvgText key={tick} {...text} x={x(tick)} y={height - PADDING.bottom + 18} textAnchor="middle">
                {x.tickFormat(TICKS)(tick)}
              </SvgText>
            ))}
            <SvgText {...text} fontFamily={FONT.bold} x={PADDING.left - 6} y={11} textAnchor="end">
              {unit.symbol}
            </SvgText>
            <SvgText {...text} fontFamily={FONT.bold} x={(PADDING.left + width) / 2} y={height - 5} textAnchor="middle">
              {`Temperature, ${degrees.symbol}`}
            </SvgText>
            {halves.map(({ name, color, fill, dots }) => (
              <Path key={name} d={dots.map(circle).join('')} stroke={color} fill={fill} />
            ))}
          </Svg>
        )}
      </View>
      <Inline gap="md">
        {halves.map(({ name, color }) => (
          <Text key={name} variant="caption" style={{ color }}>
            {name}
          </Text>
        ))}
      </Inline>
    </Stack>
  );
}
