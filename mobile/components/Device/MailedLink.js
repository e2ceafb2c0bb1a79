import { useNavigation, useRoute } from '@react-navigation/native';
import { useOpenedUrl } from '../../hooks/Account/useOpenedUrl.js';
import { useSession } from '../../hooks/Account/useSession.js';
import { Button, EmptyState, Screen } from '../ui/index.js';

/** A link that a browser passes on names its server. Its screen stays shut, and its token unsent, on any other. */
export function MailedLink({ children }) {
  const navigation = useNavigation();
  const { name } = useRoute();
  const { status, server, setServer } = useSession();
  const linked = new URLSearchParams(useOpenedUrl()?.split('#')[1]).get('server');
  if (!linked || linked === server || name === 'SignIn') return children;

  const signedOut = status === 'signedOut';
  return (
    <Screen>
      <EmptyState
        icon="server-outline"
        title={`This link is for ${linked}`}
        message={
          signedOut
            ? 'Go on only if you know this server. It will receive what you type to sign in.'
            : `You are signed in to ${server}. Use the link in your browser, or sign out here and open it again.`
        }
        action={signedOut ? { title: 'Use this server', onPress: () => setServer(linked) } : undefined}
      />
      <Button
        variant="text"
        title="Cancel"
        onPress={() => navigation.reset({ routes: [{ name: signedOut ? 'SignIn' : 'Tabs' }] })}
      />
    </Screen>
  );
}
