import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/theme.js';

export function Stack({ gap = 'md', style, ...props }) {
  return <View style={[{ gap: SPACE[gap] }, style]} {...props} />;
}

/** Side by side, wrapping when the line is full. */
export function Inline({ gap = 'sm', style, ...props }) {
  return <View style={[styles.inline, { gap: SPACE[gap] }, style]} {...props} />;
}

/** Texts, with an `aside` at their right that drops below them where large text leaves them less than `room`. */
export function Beside({ aside, room = 140, style, children }) {
  return (
    <View style={[styles.beside, style]}>
      <View style={[styles.texts, { flexBasis: room }]}>{children}</View>
      {aside ? <View style={styles.aside}>{aside}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  beside: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
  aside: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
});
