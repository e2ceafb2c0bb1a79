import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACE, useColors } from '../../styles/theme.js';
import { Text } from './Text.js';

export function Loading({ message }) {
  return (
    <View style={styles.loading}>
      <ActivityIndicator size="large" color={useColors().line} aria-label={message ?? 'Loading'} />
      {message ? <Text variant="caption">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.xl },
});
