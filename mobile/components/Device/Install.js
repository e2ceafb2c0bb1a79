import { useWebApp } from '../../hooks/Device/useWebApp.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { usePreference } from '../../hooks/Settings/usePreference.js';
import { isPhoneBrowser } from '../../utils/webApp.js';
import { Banner, Button, Inline } from '../ui/index.js';

const ON_IOS =
  'Press Share, then Add to Home Screen.\n\nThe installed app starts empty and asks you to sign in, so let this tab finish syncing first.';
const ELSEWHERE = 'Open the browser’s menu, and choose Install or Add to Home screen.';

/** Installs through the browser's dialog, or says how to. Null where there is nothing to install. */
function useInstall() {
  const { secure, installed, install } = useWebApp();
  const { notify } = useDialog();
  if (installed || !secure) return null;
  // Only Apple's browsers have `standalone`.
  const message = 'standalone' in navigator && isPhoneBrowser() ? ON_IOS : ELSEWHERE;
  return install ?? (() => void notify({ title: 'Install Hairline', message }));
}

export function InstallButton() {
  const install = useInstall();
  return (
    install && <Button variant="secondary" icon="download-outline" title="Install on this device" onPress={install} />
  );
}

export function InstallBanner() {
  const install = useInstall();
  const [declined, setDeclined] = usePreference('installDeclined', false);
  if (!install || declined || !isPhoneBrowser()) return null;
  return (
    <Banner
      icon="phone-portrait"
      title="Add Hairline to your home screen"
      message="Your readings are safer there: a browser may clear what a tab has stored."
    >
      <Inline>
        <Button variant="text" title="Install" onPress={install} />
        <Button variant="text" title="Not now" onPress={() => setDeclined(true)} />
      </Inline>
    </Banner>
  );
}
