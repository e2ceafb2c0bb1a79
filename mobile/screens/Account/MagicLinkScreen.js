import { useEffect, useState } from 'react';
import { Button, EmptyState, Screen } from '../../components/ui/index.js';
import { useLinkToken } from '../../hooks/Account/useLinkToken.js';
import { useMagicSignIn } from '../../hooks/Account/useMagicSignIn.js';
import { useSession } from '../../hooks/Account/useSession.js';
import { goHome } from '../../navigation/goHome.js';

/** Where a mailed sign-in link lands. Mail scanners open links, so nothing happens until the button is pressed. */
export function MagicLinkScreen({ navigation }) {
  const token = useLinkToken('magic');
  const invite = useLinkToken('invite');
  const { status, user } = useSession();
  const signIn = useMagicSignIn();
  const [accepted, setAccepted] = useState(false);

  useEffect(() => {
    if (accepted && status === 'signedIn') goHome(navigation, ...(invite ? [{ name: 'Invite' }] : []));
  }, [accepted, status, invite, navigation]);

  async function accept() {
    await signIn({ token });
    setAccepted(true);
  }

  const leave = () =>
    status === 'signedOut'
      ? navigation.reset({ routes: [{ name: invite ? 'Invite' : 'SignIn' }] })
      : goHome(navigation);
  return (
    <Screen>
      {token ? (
        <EmptyState
          icon="mail-open-outline"
          title="Sign in to Hairline"
          message={
            status === 'signedIn'
              ? `This link takes the place of your session as ${user.email}.`
              : 'This link works once, on the device where you press the button.'
          }
          action={{ title: 'Sign in on this device', onPress: accept }}
        />
      ) : (
        <EmptyState
          icon="unlink-outline"
          title="This link is incomplete"
          message="Open it again from the mail, or ask for a new one."
        />
      )}
      <Button
        variant="text"
        title={status === 'signedOut' ? 'Sign in another way' : 'Go to my sites'}
        onPress={leave}
      />
    </Screen>
  );
}
