import { useEffect } from 'react';
import { SignInPanel } from '../../components/Account/SignInPanel.js';
import { Banner, Screen } from '../../components/ui/index.js';
import { useSession } from '../../hooks/Account/useSession.js';
import { goHome } from '../../navigation/goHome.js';

export function ResumeSessionScreen({ navigation }) {
  const { status } = useSession();
  useEffect(() => {
    if (status === 'signedIn') goHome(navigation);
  }, [status, navigation]);
  return (
    <Screen>
      <Banner message="Your unsent work is safe on this device. It will be sent when you sign in to the same account." />
      <SignInPanel returning />
    </Screen>
  );
}
