import { ActivityIndicator } from 'react-native';
import { useAction } from '../../hooks/ui/useAction.js';
import { RADIUS, SPACE, themed, TOUCH, useColors } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const TEXT_TONES = { secondary: 'accent', text: 'accent', dangerText: 'danger' };

/** If `onPress` returns a promise, the button waits for it and shows why it failed. */
export function Button({ title, label = title, icon, variant = 'primary', onPress, busy, disabled, grow, style }) {
  const styles = useStyles();
  const colors = useColors();
  const [press, pending] = useAction(onPress);
  const tone = TEXT_TONES[variant] ?? 'onFill';
  const waiting = Boolean(busy || pending);
  return (
    <Touchable
      aria-label={label}
      aria-busy={waiting}
      disabled={disabled}
      onPress={press}
      style={[styles.button, styles[variant], grow && styles.grow, style]}
    >
      {waiting ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <Text variant="strong" tone={tone} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  button: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    maxWidth: '100%',
  },
  grow: { flexGrow: 1 },
  title: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accentFill },
  neutral: { backgroundColor: colors.neutralFill },
  danger: { backgroundColor: colors.dangerFill },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  text: { paddingHorizontal: SPACE.sm },
  dangerText: { paddingHorizontal: SPACE.sm },
}));
