import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { CrashBoundary } from '../components/ui/CrashBoundary.js';
import { Icon } from '../components/ui/index.js';
import { useIsDesk } from '../hooks/Desk/useIsDesk.js';
import { useTabBadges } from '../hooks/Desk/useTabBadges.js';
import { useReturnToPick } from '../hooks/Photo/useResumablePicker.js';
import { FONT, TYPE, useColors } from '../styles/theme.js';
import { TABS } from './tabs.js';

// In a browser, the other tabs would otherwise lie under the open one, within reach of the keyboard.
enableScreens();

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 58;

const guardedLayout = ({ children }) => <CrashBoundary>{children}</CrashBoundary>;
const noTabBar = () => null;

const badgeOptions = (badge, colors) =>
  badge && {
    tabBarBadge: badge.shown,
    tabBarBadgeStyle: {
      backgroundColor: colors[badge.fill],
      color: colors[badge.ink],
      fontFamily: FONT.bold,
      fontSize: 11,
    },
    tabBarAccessibilityLabel: badge.label,
  };

export function TabNavigator() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const badges = useTabBadges();
  useReturnToPick();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={isDesk ? noTabBar : undefined}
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
            ...badgeOptions(badges[name], colors),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
