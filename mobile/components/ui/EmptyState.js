import { View } from 'react-native';
import { RADIUS, SPACE, themed } from '../../styles/theme.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Says why there is nothing here, and what to do next. `action` is a button's props. */
export function EmptyState({ icon, title, message, action }) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      {icon ? (
        <View style={styles.disc}>
          <Icon name={icon} size={36} />
        </View>
      ) : null}
      <Text variant="heading" role="heading" aria-level={2} style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action ? <Button {...action} /> : null}
    </View>
  );
}

const useStyles = themed((colors) => ({
  empty: { alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingVertical: 2 * SPACE.xl },
  disc: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
  },
  text: { textAlign: 'center', maxWidth: 380 },
}));
