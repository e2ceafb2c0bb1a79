import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenedUrl } from '../../hooks/Account/useOpenedUrl.js';
import { useWebApp } from '../../hooks/Device/useWebApp.js';
import { themed } from '../../styles/theme.js';
import { isPhoneBrowser } from '../../utils/webApp.js';
import { Button } from '../ui/index.js';

/**
 * Offers to pass a mailed link on to the native app. A phone opens https links in an app only for servers named when
 * the app was built, and anyone can host Hairline.
 */
export function MailedLink({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { installed } = useWebApp();
  const { origin, pathname, hash } = new URL(useOpenedUrl());
  const secrets = new URLSearchParams(hash.slice(1));
  const isMailed = secrets.has('token') || pathname === '/app/alerts';
  secrets.set('server', origin);
  const open = () => window.location.assign(`hairline:/${pathname}#${secrets}`);
  return (
    <>
      {children}
      {isMailed && !installed && isPhoneBrowser() && (
        <View style={[styles.bar, { paddingBottom: bottom }]}>
          <Button variant="text" icon="open-outline" title="Open in the native app" onPress={open} />
        </View>
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.divider },
}));
