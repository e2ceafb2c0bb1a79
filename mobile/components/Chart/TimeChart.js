import { memo, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SPACE, themed } from '../../styles/theme.js';
import { layOutChart, nearestTime } from '../../utils/chartLayout.js';
import { Legend } from './Legend.js';
import { Plot } from './Plot.js';

const NO_LIMITS = [];

/**
 * Lines over time, with an axis per unit, a legend, and the nearest values at a touch. A line is `{key, label, color,
 * unit, points: [{x, y, low?, high?}], dashed?, dots?, change?}`, where a null `y` is a gap. Needs at least one point.
 */
export const TimeChart = memo(function TimeChart({ label, lines, limits = NO_LIMITS, yRange }) {
  const styles = useStyles();
  const height = useWindowDimensions().width > 700 ? 340 : 220;
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState(null);
  const layout = useMemo(
    () => width > 0 && layOutChart({ lines, limits, yRange, width, height }),
    [lines, limits, yRange, width, height],
  );

  const time = touched === null ? null : nearestTime(lines, touched);
  const touch = ({ nativeEvent }) => setTouched(layout.x.invert(nativeEvent.locationX));
  // A screen that is covered by another reports no width in a browser.
  const measure = ({ nativeEvent: { layout: box } }) => box.width > 0 && setWidth(Math.floor(box.width));
  return (
    <View style={styles.chart}>
      <View accessible role="img" aria-label={label} style={{ height }} onLayout={measure}>
        {layout && (
          <>
            <View style={styles.layer}>
              <Plot layout={layout} limits={limits} />
            </View>
            {time !== null && (
              <View
                style={[
                  styles.cursor,
                  { left: layout.x(time), top: layout.padding.top, bottom: layout.padding.bottom },
                ]}
              />
            )}
            <View
              style={styles.layer}
              onStartShouldSetResponder={() => true}
              onResponderGrant={touch}
              onResponderMove={touch}
            />
          </>
        )}
      </View>
      <Legend lines={lines} time={time} />
    </View>
  );
});

const useStyles = themed((colors) => ({
  chart: { gap: SPACE.sm },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', userSelect: 'none' },
  cursor: { position: 'absolute', width: 1, backgroundColor: colors.ink },
}));
