import { useState } from 'react';
import { magicCodeSchema, magicRequestSchema, signInSchema, signUpSchema } from '../../../domain/schemas/accounts.js';
import { checkWith, useForm } from '../Form/useForm.js';
import { useMagicSignIn } from './useMagicSignIn.js';
import { useSession } from './useSession.js';

const SCHEMAS = { signIn: signInSchema, signUp: signUpSchema, askLink: magicRequestSchema, enterCode: magicCodeSchema };

/** One form for every way in, so that the e-mail address is typed once. `invite` is a waiting invitation's token. */
export function useSignInForm(invite) {
  const { user, signIn, signUp, requestMagic } = useSession();
  const signInByMail = useMagicSignIn();
  const [step, setStep] = useState('signIn');

  async function askLink(fields) {
    await requestMagic(fields);
    setStep('enterCode');
  }

  const form = useForm({
    initial: { displayName: '', email: user?.email ?? '', password: '', code: '' },
    check: (values) => checkWith(SCHEMAS[step])({ ...values, invite }),
    onSubmit: (fields) => ({ signIn, signUp, askLink, enterCode: signInByMail })[step](fields),
  });

  function goTo(next) {
    form.clearErrors();
    setStep(next);
  }

  return { form, step, goTo };
}
