import { memo } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
// By file, because the package's index would bring every kind of chart into the bundle.
import { VictoryArea } from 'victory-native/lib/components/victory-area.js';
import { VictoryLine } from 'victory-native/lib/components/victory-line.js';
import { FONT_SIZE } from '../../../domain/chart/layout.js';
import { BAND_SHADE, dotsPath } from '../../../domain/chart/svg.js';
import { FONT, useColors } from '../../styles/theme.js';

/** Draws a layout of `layOutChart`. */
export const Plot = memo(function Plot({ layout: { width, height, plot, marks, series, labels } }) {
  const colors = useColors();
  return (
    <Svg width={width} height={height}>
      <G transform={`translate(${plot.left} ${plot.top})`}>
        {marks.map((mark, index) => (
          <Mark key={index} {...mark} />
        ))}
        {series.map((one) => <Series key={one.key} series={one} plot={plot} />).reverse()}
        {labels.map(({ text, x, y, dx, dy, anchor, color, bold }, index) => (
          <SvgText
            key={index}
            x={x + dx}
            y={y + dy}
            textAnchor={anchor}
            fill={colors[color]}
            fontFamily={bold ? FONT.bold : FONT.regular}
            fontSize={FONT_SIZE}
          >
            {text}
          </SvgText>
        ))}
      </G>
    </Svg>
  );
});

export function Mark({ d, color, shade, dash, width = 1 }) {
  const paint = useColors()[color];
  if (shade) return <Path d={d} fill={paint} fillOpacity={shade} />;
  return (
    <Path
      d={d}
      fill="none"
      stroke={paint}
      strokeWidth={width}
      strokeDasharray={dash}
      strokeLinecap={dash ? 'butt' : 'round'}
    />
  );
}

function Series({ series: { points, color, dash, banded, joined, dots }, plot: { width, height } }) {
  const paint = useColors()[color];
  const frame = {
    standalone: false,
    width,
    height,
    padding: 0,
    domain: { x: [0, width], y: [0, height] },
    sortKey: 'order',
  };
  const upward = (y) => (y === null ? null : height - y);
  const stroke = { stroke: paint, strokeWidth: dash ? 1.5 : 2, strokeLinejoin: 'round', strokeDasharray: dash };
  return (
    <G>
      {banded && (
        <VictoryArea
          {...frame}
          data={points.map(({ x, low, high }, order) => ({ order, x, y: upward(high), y0: upward(low) }))}
          style={{ data: { fill: paint, fillOpacity: BAND_SHADE, stroke: 'none' } }}
        />
      )}
      {joined && (
        <VictoryLine
          {...frame}
          data={points.map(({ x, y }, order) => ({ order, x, y: upward(y) }))}
          style={{ data: stroke }}
        />
      )}
      {dots.length > 0 && <Mark d={dotsPath(dots)} color={color} width={6} />}
    </G>
  );
}
