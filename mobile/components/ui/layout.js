import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/theme.js';

export function Stack({ gap = 'md', style, ...props }) {
  return <View style={[{ gap: SPACE[gap] }, style]} {...props} />;
}

/** Side by side, wrapping when the line is full. */
export function Inline({ gap = 'sm', style, ...props }) {
  return <View style={[styles.inline, { gap: SPACE[gap] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
