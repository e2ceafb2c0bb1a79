import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useDialog } from '../Modal/useFeedback.js';
import { useSession } from './useSession.js';

const PASSWORD_CLEARED = {
  title: 'Set a new password?',
  message:
    'This address had not been confirmed, so the password set before now was removed and other devices were signed out.',
  confirmTitle: 'Set a password',
  cancelTitle: 'Later',
};

/** Signs in with a mailed `{token}` or `{email, code}`, and offers a new password if that ended the old one. */
export function useMagicSignIn() {
  const { confirmMagic } = useSession();
  const { confirm } = useDialog();
  // The screen that asked is gone by the time of the answer.
  const root = useContext(NavigationContainerRefContext);
  return async (linkOrCode) => {
    const { passwordCleared } = await confirmMagic(linkOrCode);
    if (passwordCleared) confirm(PASSWORD_CLEARED).then((wanted) => wanted && root.navigate('Password'));
  };
}
