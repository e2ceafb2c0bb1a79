import { useState } from 'react';
import { magicCodeSchema } from '../../../domain/schemas/accounts.js';
import { MailNotice } from '../../components/Account/MailNotices.js';
import { SignInPanel } from '../../components/Account/SignInPanel.js';
import { FormFooter, TextField } from '../../components/Form/index.js';
import { Banner, Button, Card, EmptyState, Screen, Text } from '../../components/ui/index.js';
import { useToast } from '../../hooks/Modal/useFeedback.js';
import { checkWith, useForm } from '../../hooks/Form/useForm.js';
import { useLinkToken } from '../../hooks/Account/useLinkToken.js';
import { useSession } from '../../hooks/Account/useSession.js';
import { goHome } from '../../navigation/goHome.js';

const checkCode = checkWith(magicCodeSchema.pick({ code: true }));

export function ConfirmEmailScreen({ navigation }) {
  const opened = useLinkToken('confirm');
  const [outdated, setOutdated] = useState(null);
  // The token that this screen sent, which alone explains a confirmed address.
  const [answered, setAnswered] = useState(null);
  const token = opened === outdated ? null : opened;
  const { status, user, confirmEmail, resendConfirmation, signOut, unsentCount } = useSession();
  const toast = useToast();
  const form = useForm({ initial: { code: '' }, check: checkCode, onSubmit: (code) => confirmEmail(code) });

  async function confirmByLink() {
    setAnswered(token);
    await confirmEmail({ token }).catch((error) => {
      setAnswered(null);
      throw error;
    });
  }

  async function resend() {
    await resendConfirmation();
    setOutdated(opened);
    toast('Mail sent');
  }

  if (status !== 'signedIn') {
    return (
      <Screen>
        <Banner message="Sign in to confirm that this address is yours." />
        <SignInPanel returning />
      </Screen>
    );
  }
  const onward = { title: 'Go to my sites', onPress: () => goHome(navigation) };
  const switchAccount = unsentCount === 0 && <Button variant="text" title="Use another account" onPress={signOut} />;
  if (user.emailConfirmed && token && token !== answered) {
    const message = `You are signed in as ${user.email}, which needs no confirming. If this link came to another address, sign in with that one.`;
    return (
      <Screen>
        <EmptyState
          icon="help-circle-outline"
          title="Nothing to confirm for this account"
          message={message}
          action={onward}
        />
        {switchAccount}
      </Screen>
    );
  }
  if (user.emailConfirmed) {
    return (
      <Screen>
        <EmptyState icon="checkmark-circle-outline" title="Address confirmed" message={user.email} action={onward} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Card>
        {token ? (
          <>
            <Text>Confirm that {user.email} is your address.</Text>
            <Button title="Confirm my address" onPress={confirmByLink} />
            {switchAccount}
          </>
        ) : (
          <>
            <Text>We sent a link and a code to {user.email}. Open the link, or type the code here.</Text>
            <MailNotice so="Ask its operator for your code." />
            <TextField label="Code" kind="code" onSubmitEditing={() => form.submit()} {...form.field('code')} />
            <FormFooter form={form} saveTitle="Confirm my address" />
          </>
        )}
        <Button variant="text" title="Send the mail again" onPress={resend} />
      </Card>
    </Screen>
  );
}
