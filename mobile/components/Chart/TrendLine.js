import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { extent } from '../../../domain/chart/axes.js';
import { useColors } from '../../styles/theme.js';

const DOT = 3;

/** The shape of a series at a glance, with no axes. `points` are `{x, y}`, oldest first. Its height stands for `leastSpan` or more. */
export function TrendLine({ label, points, leastSpan = 0, width = 120, height = 40 }) {
  const color = useColors().line;
  const [xs, ys] = ['x', 'y'].map((name) => points.map((point) => point[name]));
  const x = scaleLinear(extent(xs, 0), [DOT, width - DOT]);
  const y = scaleLinear(extent(ys, leastSpan), [height - DOT, DOT]);
  const drawn = points.map((point) => [x(point.x), y(point.y)]);
  return (
    <View accessible role="img" aria-label={label} style={{ width, height }}>
      {drawn.length > 0 && (
        <Svg width={width} height={height}>
          <Path d={line()(drawn)} stroke={color} strokeWidth={1.5} fill="none" />
          <Circle cx={drawn.at(-1)[0]} cy={drawn.at(-1)[1]} r={DOT} fill={color} />
        </Svg>
      )}
    </View>
  );
}
