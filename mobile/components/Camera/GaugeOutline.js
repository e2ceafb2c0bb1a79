import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../styles/theme.js';

// In millimetres: a G1 is 140 × 40.
const OUTLINE = { width: 140, height: 40, rx: 3 };
const VIEW_BOX = '-5 -20 150 80';
const AROUND_OUTLINE = 'M-999 -999H999V999H-999z M3 0H137q3 0 3 3V37q0 3 -3 3H3q-3 0 -3 -3V3q0 -3 3 -3z';

/** The shape of the gauge over the live view, with the rest dimmed. It is only a guide: any rotation is read. */
export function GaugeOutline() {
  const colors = useColors();
  return (
    <View style={styles.overlay} role="img" aria-label="Gauge outline">
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path d={AROUND_OUTLINE} fillRule="evenodd" fill={colors.scrim} />
        <Rect {...OUTLINE} fill="none" stroke={colors.onFill} strokeWidth={0.8} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
