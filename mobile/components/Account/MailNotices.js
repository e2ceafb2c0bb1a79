import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/Account/useSession.js';
import { useServerConfig } from '../../hooks/Sync/useServer.js';
import { Banner } from '../ui/index.js';

/** Says that this server sends no mail, if so, and what follows from that. */
export function MailNotice({ so }) {
  const { known, mail } = useServerConfig();
  if (!known || mail) return null;
  return (
    <Banner tone="warning" title="No mail goes out" message={`This server has no mail service (SMTP) set. ${so}`} />
  );
}

export function ConfirmEmailPrompt({ message = 'Confirm your e-mail address to secure your account.' }) {
  const navigation = useNavigation();
  const { status, user } = useSession();
  // Where no mail goes out, no code can arrive.
  const { mail } = useServerConfig();
  if (status !== 'signedIn' || user.emailConfirmed || !mail) return null;
  const action = { title: 'Confirm', label: 'Confirm your e-mail', onPress: () => navigation.navigate('ConfirmEmail') };
  return <Banner icon="mail" message={message} action={action} />;
}
