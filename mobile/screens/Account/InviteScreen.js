import { SignInPanel } from '../../components/Account/SignInPanel.js';
import { Banner, Button, Card, EmptyState, Loading, Screen, Text } from '../../components/ui/index.js';
import { useInvitation } from '../../hooks/Account/useInvitation.js';
import { useLinkToken } from '../../hooks/Account/useLinkToken.js';
import { useSession } from '../../hooks/Account/useSession.js';
import { goHome } from '../../navigation/goHome.js';
import { whatRoleGrants } from '../../utils/roleWords.js';

/** Where an invitation's link lands. Nothing is used up until Join is pressed. */
export function InviteScreen({ navigation }) {
  const token = useLinkToken('invite');
  const { status, user, signOut, unsentCount } = useSession();
  const { invitation, loading, error, retry, accept } = useInvitation(token);

  async function join() {
    const { siteId } = await accept();
    goHome(navigation, ...(siteId ? [{ name: 'Site', params: { siteId } }] : []));
  }

  if (loading) return <Loading message="Opening the invitation" />;
  if (!invitation) {
    const onward =
      status === 'signedOut'
        ? { title: 'Sign in', onPress: () => navigation.reset({ routes: [{ name: 'SignIn' }] }) }
        : { title: 'Go to my sites', onPress: () => goHome(navigation) };
    return (
      <Screen>
        <EmptyState
          icon="mail-unread-outline"
          title="This invitation cannot be opened"
          message={error?.message ?? 'Open the whole link again, from the message that brought it.'}
          action={error && error.code !== 'gone' ? { title: 'Try again', onPress: retry } : onward}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <Card>
        <Text tone="secondary">{invitation.ownerName} invites you to</Text>
        <Text variant="heading">{invitation.siteName ?? invitation.organisationName}</Text>
        <Text>
          {invitation.siteId ? '' : 'You get all of its sites. '}
          {whatRoleGrants(invitation.role ?? 'member')}
        </Text>
        {status === 'signedIn' && (
          <>
            <Button title={invitation.siteId ? 'Join this site' : 'Join this organisation'} onPress={join} />
            <Text variant="caption">You join as {user.email}.</Text>
            {unsentCount === 0 && <Button variant="text" title="Use another account" onPress={signOut} />}
          </>
        )}
      </Card>
      {status !== 'signedIn' && (
        <>
          <Banner message="Sign in or make a free account to join." />
          <SignInPanel invite={token} returning={status === 'expired'} />
        </>
      )}
    </Screen>
  );
}
