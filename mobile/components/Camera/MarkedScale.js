import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Image, Line } from 'react-native-svg';
import { RADIUS, useColors } from '../../styles/theme.js';

// The close-up, in millimetres about the middle of the main scale.
const CLOSE_UP = { left: -21, top: -10, width: 42, height: 24 };

/** The scale in the frame, enlarged and turned level, with a dot at each line found and a line at the pointer. */
export function MarkedScale({ photo, result: { width, height, marks } }) {
  const colors = useColors();
  const inPixels = ([x1, y1, x2, y2]) => ({ x1: x1 * width, y1: y1 * height, x2: x2 * width, y2: y2 * height });
  const scale = marks.scale.map(inPixels);
  const [first, last] = [scale[0], scale.at(-1)];
  const mm = Math.hypot(last.x2 - first.x2, last.y2 - first.y2) / (scale.length - 1);
  const degrees = (Math.atan2(last.y2 - first.y2, last.x2 - first.x2) * 180) / Math.PI;
  const levelling = `rotate(${-degrees}) translate(${-(first.x2 + last.x2) / 2} ${-(first.y2 + last.y2) / 2})`;
  const viewBox = Object.values(CLOSE_UP).map((length) => length * mm);
  const dot = { r: 0.27 * mm, stroke: colors.onFill, strokeWidth: 0.07 * mm };

  return (
    <View style={styles.frame} role="img" aria-label="The captured scale, with the lines and pointer that were found">
      <Svg width="100%" height="100%" viewBox={viewBox.join(' ')}>
        <G transform={levelling}>
          <Image href={photo} width={width} height={height} preserveAspectRatio="none" />
          {scale.map(({ x1, y1 }, index) => (
            <Circle key={index} cx={x1} cy={y1} fill={colors.accentFill} {...dot} />
          ))}
          {marks.vernier.map(inPixels).map(({ x2, y2 }, index) => (
            <Circle key={index} cx={x2} cy={y2} fill={colors.dangerFill} {...dot} />
          ))}
          <Line {...inPixels(marks.pointer)} stroke={colors.dangerFill} strokeWidth={0.22 * mm} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: CLOSE_UP.width / CLOSE_UP.height, borderRadius: RADIUS.field, overflow: 'hidden' },
});
