import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../../hooks/Account/useSession.js';
import { useSearchKey } from '../../hooks/Desk/useSearchKey.js';
import { useTabBadges } from '../../hooks/Desk/useTabBadges.js';
import { DESK, RADIUS, SPACE, themed, TOUCH, useColors } from '../../styles/theme.js';
import { Logo } from '../Account/Logo.js';
import { Icon, Text, Touchable } from '../ui/index.js';

/** Stands in for the tab bar in a wide window. `tabs` are `{name, icon}`, and `current` is the name of one. */
export function SideBar({ tabs, current, onOpen, onSearch }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { user } = useSession();
  const badges = useTabBadges();
  useSearchKey(onSearch);
  return (
    <View role="navigation" style={[styles.bar, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.brand}>
        <Logo size={30} />
        <Text variant="heading">Hairline</Text>
      </View>
      <Touchable aria-keyshortcuts="Control+K Meta+K" onPress={onSearch} style={[styles.item, styles.search]}>
        <Icon name="search" tone="secondary" size={20} />
        <Text tone="secondary" style={styles.name}>
          Find
        </Text>
        {Platform.OS === 'web' && <Text variant="caption">Ctrl K</Text>}
      </Touchable>
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {tabs.map((tab) => (
          <Tab key={tab.name} tab={tab} badge={badges[tab.name]} chosen={tab.name === current} onOpen={onOpen} />
        ))}
      </View>
      <View style={styles.user}>
        <Text variant="label" numberOfLines={1}>
          {user?.displayName}
        </Text>
      </View>
    </View>
  );
}

function Tab({ tab: { name, icon }, badge, chosen, onOpen }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role="tab"
      aria-selected={chosen}
      aria-label={badge?.label ?? name}
      onPress={() => onOpen(name)}
      style={[styles.item, chosen && styles.chosen]}
    >
      <Icon name={chosen ? icon : `${icon}-outline`} tone={chosen ? 'line' : 'secondary'} size={20} />
      {badge && (
        <Text variant="small" tone={badge.ink} style={[styles.badge, { backgroundColor: colors[badge.fill] }]}>
          {badge.shown}
        </Text>
      )}
      <Text variant={chosen ? 'strong' : 'body'} tone={chosen ? 'accent' : 'ink'} style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    width: DESK.sideBar,
    paddingHorizontal: SPACE.md,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  brand: { height: 64, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.sm },
  search: { marginVertical: SPACE.md, backgroundColor: colors.page },
  tabs: { flex: 1, gap: SPACE.xs },
  item: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
  },
  chosen: { backgroundColor: colors.accentTint },
  name: { flex: 1 },
  badge: {
    position: 'absolute',
    right: SPACE.md,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
  user: { padding: SPACE.md, paddingVertical: SPACE.lg, borderTopWidth: 1, borderColor: colors.divider },
}));
