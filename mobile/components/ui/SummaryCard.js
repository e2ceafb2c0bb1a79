import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/theme.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Beside, Inline } from './layout.js';
import { Text } from './Text.js';

/** A record in a list: its name over a `caption`, any `figures` at the right, and its children, which are chips. */
export function SummaryCard({ title, caption, figures, onPress, children }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.top}>
        <Beside aside={figures} style={styles.texts}>
          <Text variant="strong" tone="accent">
            {title}
          </Text>
          {caption ? (
            <Text variant="caption" numberOfLines={2}>
              {caption}
            </Text>
          ) : null}
        </Beside>
        <Icon name="chevron-forward" tone="placeholder" size={18} />
      </View>
      <Inline>{children}</Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  texts: { flex: 1 },
});
