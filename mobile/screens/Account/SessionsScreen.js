import { Banner, Button, Card, Chip, ListItem, Loading, Screen, Text } from '../../components/ui/index.js';
import { useSessions } from '../../hooks/Account/useAccount.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { deviceName } from '../../utils/deviceName.js';
import { formatAgo, formatDate } from '../../utils/format.js';

export function SessionsScreen() {
  const { sessions, error, loading, refresh, end } = useSessions();
  return (
    <Screen>
      {error && <Banner tone="danger" message={error.message} action={{ title: 'Try again', onPress: refresh }} />}
      {loading && <Loading />}
      {sessions.length > 0 && (
        <>
          <Card>
            {sessions.map((session) => (
              <SessionRow key={session.id} session={session} onEnd={() => end(session)} />
            ))}
          </Card>
          <Text variant="caption">If you do not know a device, sign it out and change your password.</Text>
        </>
      )}
    </Screen>
  );
}

function SessionRow({ session, onEnd }) {
  const { confirm } = useDialog();
  const name = deviceName(session.device);
  const since = `Signed in ${formatDate(session.createdAt)}`;
  if (session.current) {
    return <ListItem title={name} subtitle={since} right={<Chip tone="success" label="This device" />} />;
  }

  async function signOut() {
    const message = 'It stops syncing at once. What it already holds stays on it, unsent work included.';
    if (await confirm({ title: `Sign out ${name}?`, message, confirmTitle: 'Sign out', destructive: true }))
      await onEnd();
  }
  return (
    <ListItem
      title={name}
      subtitle={`${since}\nLast used ${formatAgo(session.lastUsedAt)}`}
      right={<Button variant="dangerText" title="Sign out" label={`Sign out ${name}`} onPress={signOut} />}
    />
  );
}
