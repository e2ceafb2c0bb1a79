import { useSignInForm } from '../../hooks/Account/useSignInForm.js';
import { useServerConfig } from '../../hooks/Sync/useServer.js';
import { ChoiceField, TextField } from '../Form/index.js';
import { Banner, Button, Card, Stack, Text } from '../ui/index.js';
import { MailNotice } from './MailNotices.js';
import { ServerAddress } from './ServerAddress.js';

const WAYS_IN = [
  { value: 'signIn', label: 'I have an account' },
  { value: 'signUp', label: 'I am new here' },
];
const SUBMIT_TITLES = { signIn: 'Sign in', signUp: 'Create account', askLink: 'Send the link', enterCode: 'Sign in' };

/** Signs in or up, by password or by mail. `returning` leaves out signing up. */
export function SignInPanel({ returning, invite }) {
  const { form, step, goTo } = useSignInForm(invite);
  const needsInvitation = useServerConfig().signUp === 'invited' && !invite;
  const address = form.values.email.trim();
  const byPassword = step === 'signIn' || step === 'signUp';
  const submit = () => void form.submit();
  const field = (name) => ({ ...form.field(name), onSubmitEditing: submit });
  return (
    <Stack>
      <Card>
        {byPassword && !returning && (
          <ChoiceField bare columns={2} label="Account" options={WAYS_IN} value={step} onChange={goTo} />
        )}
        {step === 'askLink' && <Text>We will mail you a link and a code. Either signs you in, with no password.</Text>}
        {!byPassword && <MailNotice so="Ask its operator for your code." />}
        {step === 'signUp' && needsInvitation && (
          <Banner message="New accounts here are by invitation. Open the link in yours, or ask a colleague for one." />
        )}
        {step === 'signUp' && (
          <TextField
            label="Your name"
            hint="Colleagues see it beside your readings."
            autoComplete="name"
            autoCapitalize="words"
            {...field('displayName')}
          />
        )}
        {step !== 'enterCode' && <TextField label="E-mail" kind="email" {...field('email')} />}
        {step === 'signIn' && <TextField label="Password" kind="password" {...field('password')} />}
        {step === 'signUp' && (
          <TextField
            label="Password"
            kind="password"
            autoComplete="new-password"
            hint="8 characters or more."
            {...field('password')}
          />
        )}
        {step === 'enterCode' && (
          <>
            <Text>
              {needsInvitation
                ? `If ${address} has an account or an invitation, a mail is on its way. Type the code from it here.`
                : `A mail is on its way to ${address}. Type the code from it here. If the address has no account yet, this makes one.`}
            </Text>
            <TextField label="Code" kind="code" autoFocus {...field('code')} />
          </>
        )}
        {form.message ? <Banner tone="danger" message={form.message} /> : null}
        <Button title={SUBMIT_TITLES[step]} busy={form.busy} onPress={submit} />
        {step === 'signIn' && (
          <Button variant="text" title="E-mail me a sign-in link" onPress={() => goTo('askLink')} />
        )}
        {step === 'enterCode' && <Button variant="text" title="Send another mail" onPress={() => goTo('askLink')} />}
        {!byPassword && <Button variant="text" title="Use a password" onPress={() => goTo('signIn')} />}
      </Card>
      {!returning && <ServerAddress />}
    </Stack>
  );
}
