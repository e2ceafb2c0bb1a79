import { View } from 'react-native';
import { RADIUS, SHADOW, SPACE, themed } from '../../styles/theme.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `action` stands at the right of the title. With `onPress` the whole card is a button, so it should hold no other. */
export function Card({ title, action, onPress, label, style, children, ...props }) {
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={[styles.card, style]} {...(onPress && { onPress, 'aria-label': label })} {...props}>
      {title ? (
        <View style={styles.head}>
          <Text variant="strong" tone="accent" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {action ? <View style={styles.action}>{action}</View> : null}
        </View>
      ) : null}
      {children}
    </Frame>
  );
}

const useStyles = themed((colors) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm, rowGap: SPACE.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  // A full-size touch target that does not make the title's line taller.
  action: { marginVertical: -SPACE.md, flexDirection: 'row', alignItems: 'center' },
}));
