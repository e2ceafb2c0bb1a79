import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession.js';
import { Banner } from '../ui/index.js';

export function ConfirmEmailPrompt() {
  const navigation = useNavigation();
  const { status, user } = useSession();
  if (status !== 'signedIn' || user.emailConfirmed) return null;
  const action = { title: 'Confirm', label: 'Confirm your e-mail', onPress: () => navigation.navigate('ConfirmEmail') };
  return <Banner icon="mail" message="Confirm your e-mail address to secure your account." action={action} />;
}
