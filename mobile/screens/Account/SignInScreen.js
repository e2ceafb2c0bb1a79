import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../components/Account/Logo.js';
import { SignInPanel } from '../../components/Account/SignInPanel.js';
import { Banner, Screen, Stack, Text } from '../../components/ui/index.js';
import { useAccountDeleted } from '../../hooks/Account/useSession.js';
import { InsecureNotice } from '../../components/Device/BrowserNotices.js';
import { SPACE } from '../../styles/theme.js';

export function SignInScreen() {
  const { top } = useSafeAreaInsets();
  const accountDeleted = useAccountDeleted();
  return (
    <Screen>
      <Stack gap="xl" style={[styles.page, { paddingTop: top + SPACE.lg }]}>
        <Stack gap="xs" style={styles.brand}>
          <Logo size={72} />
          <Text variant="figure" role="heading">
            Hairline
          </Text>
          <Text tone="secondary" style={styles.centred}>
            Watch cracks in buildings, with or without signal. Free, with no limit on gauges or people.
          </Text>
        </Stack>
        {accountDeleted && (
          <Banner
            tone="neutral"
            title="Your account was deleted"
            message="Its sites and any unsent work have been erased from this device."
          />
        )}
        <InsecureNotice />
        <SignInPanel />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', width: '100%', maxWidth: 420, alignSelf: 'center' },
  brand: { alignItems: 'center' },
  centred: { textAlign: 'center' },
});
