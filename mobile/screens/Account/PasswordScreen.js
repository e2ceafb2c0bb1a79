import { passwordChangeSchema } from '../../../domain/schemas/accounts.js';
import { FormScreen, TextField } from '../../components/Form/index.js';
import { Text } from '../../components/ui/index.js';
import { useAccount } from '../../hooks/Account/useAccount.js';
import { useToast } from '../../hooks/Modal/useFeedback.js';
import { checkWith, useForm } from '../../hooks/Form/useForm.js';
import { useSession } from '../../hooks/Account/useSession.js';

export function PasswordScreen({ navigation }) {
  const { user } = useSession();
  const { setPassword } = useAccount();
  const toast = useToast();
  const form = useForm({
    initial: { currentPassword: '', password: '' },
    check: checkWith(passwordChangeSchema),
    async onSubmit(fields) {
      await setPassword(fields);
      toast('Password saved');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form}>
      {user.hasPassword && (
        <TextField
          label="Current password"
          kind="password"
          hint="Forgot it? Sign out, sign in with an e-mailed link, then come back and leave this blank."
          {...form.field('currentPassword')}
        />
      )}
      <TextField
        label="New password"
        kind="password"
        autoComplete="new-password"
        hint="At least 8 characters."
        onSubmitEditing={() => form.submit()}
        {...form.field('password')}
      />
      <Text variant="caption">Saving signs you out on your other devices. Their unsent work is kept.</Text>
    </FormScreen>
  );
}
