import { useNavigation } from '@react-navigation/native';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useSession } from '../../hooks/Account/useSession.js';
import { plural } from '../../utils/format.js';
import { Card, ListItem } from '../ui/index.js';

function signOutQuestion({ unsentCount, user }) {
  if (unsentCount === 0) {
    const message =
      'Your sites are removed from this device. They come back when you sign in again, with a connection.';
    return { title: 'Sign out?', message, confirmTitle: 'Sign out' };
  }
  return {
    title: `${plural(unsentCount, 'change')} not synced`,
    message: `This work is only on this device. It stays here, and is sent when you next sign in here as ${user.email}.`,
    confirmTitle: 'Sign out anyway',
    cancelTitle: 'Stay signed in',
    destructive: true,
  };
}

export function LeaveCard() {
  const navigation = useNavigation();
  const session = useSession();
  const { confirm } = useDialog();

  async function signOut() {
    if (await confirm(signOutQuestion(session))) await session.signOut();
  }

  return (
    <Card>
      <ListItem icon="log-out-outline" title="Sign out" chevron={false} onPress={signOut} />
      <ListItem
        icon="trash-outline"
        tone="danger"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
