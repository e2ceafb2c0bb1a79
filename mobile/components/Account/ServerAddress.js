import { useState } from 'react';
import { useForm } from '../../hooks/Form/useForm.js';
import { useSession } from '../../hooks/Account/useSession.js';
import { FormFooter, TextField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';
import { Button, ListItem } from '../ui/index.js';

export function ServerAddress() {
  const { server } = useSession();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListItem
        icon="server-outline"
        title="Server"
        subtitle={server || 'Not set'}
        right={<Button variant="text" title="Change" label="Change server" onPress={() => setEditing(true)} />}
      />
      {editing && <ServerSheet onClose={() => setEditing(false)} />}
    </>
  );
}

function ServerSheet({ onClose }) {
  const { server, setServer } = useSession();
  const form = useForm({
    initial: { server: server ?? '' },
    async onSubmit(fields) {
      await setServer(fields.server);
      onClose();
    },
  });
  return (
    <Sheet title="Your Hairline server" onClose={onClose} footer={<FormFooter form={form} onCancel={onClose} />}>
      <TextField
        label="Server address"
        kind="url"
        autoFocus
        hint="The address that the server prints when it starts, such as http://192.168.1.20:4180."
        onSubmitEditing={() => form.submit()}
        {...form.field('server')}
      />
    </Sheet>
  );
}
