import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SHADOW, SPACE, themed } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';

const SHOWN_MS = 3000;

/** Stands over the title bar, where neither the keyboard nor a thumb hides it, and lets taps through. */
export function Toast({ note, onExpire }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(note.message);
    const timer = setTimeout(() => onExpire(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [note, onExpire]);
  return (
    <View style={[styles.place, { top: top + SPACE.sm }]}>
      <View role="status" style={styles.toast}>
        <Icon name="checkmark-circle" tone="card" size={20} />
        <Text variant="label" tone="card" style={styles.message}>
          {note.message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  place: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, alignItems: 'center', pointerEvents: 'none' },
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
}));
