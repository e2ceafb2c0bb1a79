import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashBoundary } from '../components/ui/CrashBoundary.js';
import { Icon } from '../components/ui/index.js';
import { useReturnToPick } from '../hooks/Photo/useResumablePicker.js';
import { useSites } from '../hooks/Site/useSites.js';
import { useSyncSummary } from '../hooks/Sync/useSyncStatus.js';
import { FONT, TYPE, useColors } from '../styles/theme.js';
import { TABS } from './tabs.js';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 58;

const guardedLayout = ({ children }) => <CrashBoundary>{children}</CrashBoundary>;

function badge(count, meaning, backgroundColor, color) {
  if (count === 0) return null;
  const shown = count > 99 ? '99+' : count;
  return {
    tabBarBadge: shown,
    tabBarBadgeStyle: { backgroundColor, color, fontFamily: FONT.bold, fontSize: 11 },
    // Starts with the words on the screen, in their order, for those who steer by voice.
    tabBarAccessibilityLabel: `${shown} ${meaning}`,
  };
}

export function TabNavigator() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const openAlerts = useSites().reduce((sum, site) => sum + site.openAlerts, 0);
  const { unsentCount, problemCount } = useSyncSummary();
  useReturnToPick();
  const badges = {
    Alerts: badge(openAlerts, 'alerts open', colors.dangerFill, colors.onFill),
    Sync:
      badge(problemCount, 'sync items to look at', colors.dangerFill, colors.onFill) ??
      badge(unsentCount, 'sync items waiting', colors.warning, colors.card),
  };
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={guardedLayout}
      screenOptions={{
        headerTitleAlign: 'left',
        headerTitleStyle: TYPE.heading,
        tabBarInactiveTintColor: colors.secondary,
        // As in the systems' own tab bars: five larger labels would not fit.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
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
