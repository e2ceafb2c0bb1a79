import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE, themed, WIDE_COLUMN } from '../../styles/theme.js';

/** Room at the end of a list for a floating button. */
export const FAB_CLEARANCE = 88;

/**
 * The frame of every screen: clear of the keyboard and the home bar, and of a readable width. It scrolls its children
 * unless `scroll` is false, as for a `List` or a map. `footer` stays at the bottom, and `fab` floats above it.
 * One with no control in it is `readOnly`, which lets a keyboard reach it to scroll.
 */
export function Screen({ scroll = true, wide, readOnly, footer, fab, scrollRef, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const column = wide ? WIDE_COLUMN : COLUMN;
  const edges = {
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.fill, footer ? styles.underFooter : styles.page, edges]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.fill}>
        <View style={[styles.fill, styles.page]}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={readOnly ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, column, fab && styles.clearOfFab]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {fab ? (
            <View style={styles.floating}>
              <View style={[styles.corner, column]}>{fab}</View>
            </View>
          ) : null}
        </View>
        {footer ? (
          <View style={styles.footer}>
            <View style={[styles.footerContent, column]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themed((colors) => ({
  fill: { flex: 1 },
  page: { backgroundColor: colors.page },
  underFooter: { backgroundColor: colors.card },
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg },
  clearOfFab: { paddingBottom: FAB_CLEARANCE },
  floating: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  corner: { alignItems: 'flex-end', padding: SPACE.lg, pointerEvents: 'box-none' },
  footer: { borderTopWidth: 1, borderColor: colors.divider },
  footerContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
