import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/ui/useAction.js';
import { RADIUS, SHADOW, SPACE, themed, TOUCH } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const SHOWN_MS = 3000;
const SHOWN_WITH_ACTION_MS = 10_000;

/** Stands over the title bar, where neither the keyboard nor a thumb hides it, and lets taps through unless it has an action. */
export function Toast({ note, onExpire }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(note.message);
    const timer = setTimeout(() => onExpire(null), note.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [note, onExpire]);
  const [act] = useAction(() => {
    onExpire(null);
    return note.action.onPress();
  });
  return (
    <View style={[styles.frame, note.action ? styles.touchable : styles.untouchable, { top: top + SPACE.sm }]}>
      <View role="status" style={styles.toast}>
        <Icon name="checkmark-circle" tone="card" size={20} />
        <Text variant="label" tone="card" style={styles.message}>
          {note.message}
        </Text>
        {note.action && (
          <Touchable aria-label={note.action.title} onPress={act} style={styles.action}>
            <Text variant="strong" tone="card" style={styles.actionTitle}>
              {note.action.title}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { position: 'absolute', alignItems: 'center' },
  untouchable: { left: SPACE.lg, right: SPACE.lg, pointerEvents: 'none' },
  // Clear of the buttons at both ends of the title bar.
  touchable: { left: TOUCH + SPACE.sm, right: TOUCH + SPACE.sm, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.ink,
    boxShadow: SHADOW.floating,
  },
  message: { flexShrink: 1 },
  action: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    marginVertical: -SPACE.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionTitle: { textDecorationLine: 'underline' },
}));
