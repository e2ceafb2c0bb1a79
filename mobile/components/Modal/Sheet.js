import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDesk } from '../../hooks/Desk/useIsDesk.js';
import { COLUMN, RADIUS, SPACE, themed } from '../../styles/theme.js';
import { IconButton } from '../ui/IconButton.js';
import { Text } from '../ui/Text.js';
import { FeedbackOutlet } from './FeedbackProvider.js';

/** A slide-up panel for a choice or a short form. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isDesk ? 'fade' : 'slide'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, isDesk && styles.centred, { paddingTop: insets.top + SPACE.xl }]}
      >
        <View style={[styles.sheet, isDesk && styles.rounded, { paddingBottom: insets.bottom }]}>
          <View style={styles.head}>
            <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" tone="secondary" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      <FeedbackOutlet />
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  // Twice the screen's height, so that its top edge is never seen sliding up.
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '200%', backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    ...COLUMN,
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  centred: { justifyContent: 'center', paddingBottom: SPACE.xl },
  rounded: { borderRadius: RADIUS.sheet },
  head: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, paddingLeft: SPACE.lg },
  title: { flex: 1 },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xs },
}));
