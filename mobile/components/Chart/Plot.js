import { memo } from 'react';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';
// By file, because the package's index would bring every kind of chart into the bundle.
import { VictoryArea } from 'victory-native/lib/components/victory-area.js';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis.js';
import { VictoryLine } from 'victory-native/lib/components/victory-line.js';
import { FONT, useColors } from '../../styles/theme.js';
import { shownValue } from '../../utils/chartLayout.js';

/** With more points than this, only those that no line reaches get a dot. */
const MOST_DOTS = 60;
const LABEL = { fontFamily: FONT.regular, fontSize: 12 };
/** Half the widest date. A tick nearer than this to the edge has no label, because it would be cut off. */
const LABEL_REACH = 26;
const HIDDEN = { stroke: 'none' };

const within = ([low, high], value) => value >= low && value <= high;

/** Draws a layout of `layOutChart`. */
export const Plot = memo(function Plot({ layout, limits }) {
  const colors = useColors();
  const { width, height, padding, time, axes } = layout;
  const frame = (axis) => ({ standalone: false, width, height, padding, domain: { x: time.domain, y: axis.domain } });
  const offsetOf = (index) => axes.slice(index).reduce((sum, axis) => sum + axis.width, 0);
  const inkOf = (axis) => (axes.length > 1 ? colors[axis.color] : colors.secondary);
  return (
    <Svg width={width} height={height}>
      <VictoryAxis
        {...frame(axes[0])}
        crossAxis={false}
        offsetY={padding.bottom}
        tickValues={time.ticks}
        tickFormat={(tick, ...rest) => (width - layout.x(tick) < LABEL_REACH ? '' : time.format(tick, ...rest))}
        style={{
          axis: { stroke: colors.border },
          ticks: { stroke: colors.border, size: 4 },
          grid: HIDDEN,
          tickLabels: { ...LABEL, fill: colors.secondary, padding: 4 },
        }}
      />
      {axes.map((axis, index) => (
        <G key={axis.symbol}>
          <VictoryAxis
            {...frame(axis)}
            dependentAxis
            crossAxis={false}
            orientation={index === 0 ? 'left' : 'right'}
            offsetX={index === 0 ? padding.left : offsetOf(index)}
            tickValues={axis.ticks}
            tickFormat={(tick) => axis.format(tick)}
            style={{
              axis: HIDDEN,
              grid: index === 0 ? { stroke: colors.divider } : HIDDEN,
              tickLabels: { ...LABEL, fill: colors.secondary, padding: 6 },
            }}
          />
          <SvgText
            {...LABEL}
            fontFamily={FONT.bold}
            fill={inkOf(axis)}
            y={11}
            x={index === 0 ? padding.left - 6 : width - offsetOf(index) + 6}
            textAnchor={index === 0 ? 'end' : 'start'}
          >
            {axis.symbol}
          </SvgText>
        </G>
      ))}
      {axes
        .flatMap((axis) =>
          axis.lines.map((line) => (
            <Series
              key={line.key}
              line={line}
              axis={axis}
              x={layout.x}
              frame={frame(axis)}
              color={colors[line.color]}
            />
          )),
        )
        .reverse()}
      {limits.map((limit, index) => (
        <Limit key={index} limit={limit} layout={layout} color={colors.danger} />
      ))}
    </Svg>
  );
});

function Series({ line, axis, x, frame, color }) {
  const show = (value) => (value == null ? null : shownValue(line, value));
  const data = line.points.map((point) => ({ x: point.x, y: show(point.y) }));
  const joined = (index) => data[index - 1]?.y != null || data[index + 1]?.y != null;
  const dotted = line.dots ?? (!line.dashed && data.length <= MOST_DOTS);
  // One path of round-capped dots costs far less than a shape for each.
  const dots = data
    .filter(({ y }, index) => y !== null && within(axis.domain, y) && (dotted || !joined(index)))
    .map((point) => `M${x(point.x)} ${axis.y(point.y)}h0.01`);
  // The band holds each bucket's lowest and highest reading, so that no peak is averaged away.
  const band =
    line.points.some(({ low }) => low != null) &&
    line.points.map(({ x, y, low = y, high = y }) => ({ x, y: show(high), y0: show(low) }));
  return (
    <G>
      {band && (
        <VictoryArea
          {...frame}
          data={band}
          style={{ data: { fill: color, fillOpacity: 0.18, stroke: color, strokeOpacity: 0.35, strokeWidth: 1 } }}
        />
      )}
      {data.length > 1 && (
        <VictoryLine
          {...frame}
          data={data}
          style={{
            data: {
              stroke: color,
              strokeWidth: line.dashed ? 1.5 : 2,
              strokeLinejoin: 'round',
              ...(line.dashed && { strokeDasharray: '5 3' }),
            },
          }}
        />
      )}
      {dots.length > 0 && <Path d={dots.join('')} stroke={color} strokeWidth={6} strokeLinecap="round" />}
    </G>
  );
}

function Limit({
  limit,
  layout: {
    axes: [axis],
    padding,
    width,
  },
  color,
}) {
  const value = axis.lines[0].unit.show(limit.y);
  if (!within(axis.domain, value)) return null;
  const y = axis.y(value);
  return (
    <G>
      <Line x1={padding.left} x2={width - padding.right} y1={y} y2={y} stroke={color} strokeDasharray="6 4" />
      <SvgText {...LABEL} x={padding.left + 4} y={y - 5} fill={color}>
        {limit.label}
      </SvgText>
    </G>
  );
}
