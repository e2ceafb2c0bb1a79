import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashBoundary } from '../components/ui/CrashBoundary.js';
import { Icon } from '../components/ui/index.js';
import { useSites } from '../hooks/useSites.js';
import { useSyncSummary } from '../hooks/useSyncStatus.js';
import { FONT, TYPE, useColors } from '../styles/theme.js';
import { TABS } from './tabs.js';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 58;

const guardedLayout = ({ children }) => <CrashBoundary>{children}</CrashBoundary>;

function badge(name, count, meaning, backgroundColor, color) {
  if (count === 0) return null;
  return {
    tabBarBadge: count > 99 ? '99+' : count,
    tabBarBadgeStyle: { backgroundColor, color, fontFamily: FONT.bold, fontSize: 11 },
    tabBarAccessibilityLabel: `${name}, ${count} ${meaning}`,
  };
}

export function TabNavigator() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const openAlerts = useSites().reduce((sum, site) => sum + site.openAlerts, 0);
  const { unsentCount, problemCount } = useSyncSummary();
  const badges = {
    Alerts: badge('Alerts', openAlerts, 'open', colors.dangerFill, colors.onFill),
    Sync:
      badge('Sync', problemCount, 'to look at', colors.dangerFill, colors.onFill) ??
      badge('Sync', unsentCount, 'waiting', colors.warning, colors.card),
  };
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={guardedLayout}
      screenOptions={{
        headerTitleAlign: 'left',
        headerTitleStyle: TYPE.heading,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelStyle: TYPE.small,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} tone={focused ? 'line' : 'secondary'} size={24} />
            ),
            ...badges[name],
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
