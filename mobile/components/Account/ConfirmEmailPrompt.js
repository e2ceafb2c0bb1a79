import { useNavigation } from '@react-navigation/native';
import { useServerConfig } from '../../hooks/Sync/useServerConfig.js';
import { useSession } from '../../hooks/Account/useSession.js';
import { Banner } from '../ui/index.js';

export function ConfirmEmailPrompt({ message = 'Confirm your e-mail address to secure your account.' }) {
  const navigation = useNavigation();
  const { status, user } = useSession();
  // Where no mail goes out, no code can arrive.
  const { mail } = useServerConfig();
  if (status !== 'signedIn' || user.emailConfirmed || !mail) return null;
  const action = { title: 'Confirm', label: 'Confirm your e-mail', onPress: () => navigation.navigate('ConfirmEmail') };
  return <Banner icon="mail" message={message} action={action} />;
}
