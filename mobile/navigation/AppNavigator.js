import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { DARK } from '../../domain/palette.js';
import { AlertNotifier } from '../components/Alerts/AlertNotifier.js';
import { MailedLink } from '../components/Device/MailedLink.js';
import { CrashBoundary } from '../components/ui/CrashBoundary.js';
import { useSessionStatus } from '../hooks/Account/useSession.js';
import { SignInScreen } from '../screens/Account/SignInScreen.js';
import { FONT, useColors } from '../styles/theme.js';
import { DeskFrame } from './DeskFrame.js';
import { PacedScreen } from './PacedScreen.js';
import { LINKING, SCREENS } from './routes.js';
import { TabNavigator } from './TabNavigator.js';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: { fontFamily: FONT.bold, fontSize: 18 },
};
const DOCUMENT_TITLE = { formatter: (options, route) => `${options?.title ?? route?.name} · Hairline` };

// Where a link in a mail can land before anyone has signed in.
const OPEN_TO_ANYONE = ['SignIn', ...SCREENS.filter(({ anyone }) => anyone).map(({ name }) => name)];

const pacedLayout = ({ navigation, route, children }) => (
  <PacedScreen navigation={navigation}>
    <CrashBoundary>
      {OPEN_TO_ANYONE.includes(route.name) ? <MailedLink>{children}</MailedLink> : children}
    </CrashBoundary>
  </PacedScreen>
);

const deskLayout = (props) => <DeskFrame {...props} />;

function navigationTheme(colors) {
  const [regular, bold] = [FONT.regular, FONT.bold].map((fontFamily) => ({ fontFamily, fontWeight: 'normal' }));
  return {
    ...(colors === DARK ? DarkTheme : DefaultTheme),
    fonts: { regular, medium: bold, bold, heavy: bold },
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.ink,
      border: colors.divider,
      notification: colors.dangerFill,
    },
  };
}

export function AppNavigator({ initialState }) {
  const colors = useColors();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  const hasAccount = useSessionStatus() !== 'signedOut';
  return (
    <NavigationContainer linking={LINKING} theme={theme} documentTitle={DOCUMENT_TITLE} initialState={initialState}>
      {/* After signing in, go on to the address that was asked for. */}
      <Stack.Navigator
        layout={deskLayout}
        screenOptions={SCREEN_OPTIONS}
        screenLayout={pacedLayout}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {hasAccount ? (
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false, title: 'Sites' }} />
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false, title: 'Sign in' }} />
        )}
        {SCREENS.filter(({ anyone }) => anyone || hasAccount).map(({ name, component, title, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={(screen) => ({ title, ...(typeof options === 'function' ? options(screen) : options) })}
          />
        ))}
      </Stack.Navigator>
      {hasAccount && <AlertNotifier />}
    </NavigationContainer>
  );
}
