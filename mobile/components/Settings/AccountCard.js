import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { profileSchema } from '../../../domain/schemas/accounts.js';
import { checkWith, useForm } from '../../hooks/Form/useForm.js';
import { useSession } from '../../hooks/Account/useSession.js';
import { FormFooter, TextField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';
import { Card, ListItem } from '../ui/index.js';

export function AccountCard() {
  const navigation = useNavigation();
  const { user, server } = useSession();
  const [renaming, setRenaming] = useState(false);
  return (
    <Card title="Account">
      <ListItem icon="person-outline" title="Name" subtitle={user.displayName} onPress={() => setRenaming(true)} />
      <ListItem
        icon="mail-outline"
        title="E-mail"
        subtitle={user.emailConfirmed ? user.email : `${user.email} (not confirmed)`}
        onPress={user.emailConfirmed ? undefined : () => navigation.navigate('ConfirmEmail')}
      />
      <ListItem
        icon="key-outline"
        title={user.hasPassword ? 'Change password' : 'Set a password'}
        onPress={() => navigation.navigate('Password')}
      />
      <ListItem
        icon="phone-portrait-outline"
        title="Signed-in devices"
        onPress={() => navigation.navigate('Sessions')}
      />
      <ListItem icon="server-outline" title="Server" subtitle={server} />
      {renaming && <NameSheet onClose={() => setRenaming(false)} />}
    </Card>
  );
}

function NameSheet({ onClose }) {
  const { user, updateProfile } = useSession();
  const form = useForm({
    initial: { displayName: user.displayName },
    check: checkWith(profileSchema),
    onSubmit: (fields) => updateProfile(fields).then(onClose),
  });
  return (
    <Sheet title="Your name" onClose={onClose} footer={<FormFooter form={form} onCancel={onClose} />}>
      <TextField
        label="Name"
        hint="Colleagues see it beside your readings and replies."
        autoComplete="name"
        autoFocus
        onSubmitEditing={() => form.submit()}
        {...form.field('displayName')}
      />
    </Sheet>
  );
}
