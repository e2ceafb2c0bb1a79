import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OneTab } from './components/Device/OneTab.js';
import { FeedbackProvider } from './components/Modal/FeedbackProvider.js';
import { DoubleTapGuard } from './components/ui/DoubleTapGuard.js';
import { EmptyState, Loading } from './components/ui/index.js';
import { StoreProvider } from './context/StoreProvider.js';
import { AppNavigator } from './navigation/AppNavigator.js';
import { themed, ThemeProvider } from './styles/theme.js';
import { useAppFonts } from './styles/useAppFonts.js';

function renderStorageError(error, retry) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Your data could not be opened"
      message={`${error.message} Nothing has been erased.`}
      action={{ title: 'Try again', onPress: retry }}
    />
  );
}

/** Tests pass an `engine` with no network, and the `initialState` of the navigation. */
export function App(props) {
  return (
    <ThemeProvider>
      <ThemedApp {...props} />
    </ThemeProvider>
  );
}

function ThemedApp({ engine, initialState }) {
  const styles = useStyles();
  const fontsReady = useAppFonts();
  useEffect(() => {
    if (fontsReady) SplashScreen.hide();
  }, [fontsReady]);
  return (
    <SafeAreaProvider>
      <DoubleTapGuard style={styles.app}>
        <StatusBar style="auto" />
        <FeedbackProvider>
          <OneTab>
            <StoreProvider engine={engine} fallback={<Loading />} renderError={renderStorageError}>
              {fontsReady ? <AppNavigator initialState={initialState} /> : <Loading />}
            </StoreProvider>
          </OneTab>
        </FeedbackProvider>
      </DoubleTapGuard>
    </SafeAreaProvider>
  );
}

const useStyles = themed((colors) => ({
  app: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
