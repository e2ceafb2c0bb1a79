import { magicCodeSchema } from '../../../domain/schemas/accounts.js';
import { MailNotice } from '../../components/Account/MailNotice.js';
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
  const token = useLinkToken();
  const { status, user, confirmEmail, resendConfirmation } = useSession();
  const toast = useToast();
  const form = useForm({ initial: { code: '' }, check: checkCode, onSubmit: (proof) => confirmEmail(proof) });

  async function resend() {
    await resendConfirmation();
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
  if (user.emailConfirmed) {
    const onward = { title: 'Go to my sites', onPress: () => goHome(navigation) };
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
            <Button title="Confirm my address" onPress={() => confirmEmail({ token })} />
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
