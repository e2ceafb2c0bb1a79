import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/theme.js';

/** Two short fields side by side. Their boxes stay level when one has an error above it. */
export function FieldPair({ children }) {
  return (
    <View style={styles.pair}>
      {Children.map(children, (field) => field && <View style={styles.half}>{field}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACE.md },
  half: { flexGrow: 1, flexBasis: 150 },
});
