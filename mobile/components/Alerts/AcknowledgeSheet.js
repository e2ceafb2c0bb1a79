import { checkFields } from '../../../domain/schemas/records.js';
import { useAcknowledge } from '../../hooks/Alerts/useAlerts.js';
import { useDraftForm } from '../../hooks/Form/useDraftForm.js';
import { plural } from '../../utils/format.js';
import { blankToNull } from '../../utils/records.js';
import { FormFooter, TextField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';
import { Text } from '../ui/index.js';

/** Acknowledges alerts of `useInbox` with one note, or changes the user's own note on one. */
export function AcknowledgeSheet({ alerts, onClose }) {
  const acknowledge = useAcknowledge();
  const [first] = alerts;
  const form = useDraftForm(`acknowledge:${first.id}`, {
    initial: { note: first.note ?? null },
    check: ({ note }) => checkFields('alert', { note: blankToNull(note) }, { current: first }),
    async onSubmit(fields, { draft }) {
      await acknowledge(alerts, fields);
      await draft.clear();
      onClose();
    },
  });
  const cancel = () => form.draft.clear().then(onClose);
  return (
    <Sheet
      title={first.open ? `Acknowledge ${plural(alerts.length, 'alert')}?` : 'Your note'}
      onClose={onClose}
      footer={<FormFooter form={form} saveTitle={first.open ? 'Acknowledge' : 'Save'} onCancel={cancel} />}
    >
      <Text>{alerts.length === 1 ? first.description : 'They close for everyone on their sites.'}</Text>
      <TextField
        label="Note"
        multiline
        placeholder="Optional"
        hint="What was done. The team reads it, and it goes in reports."
        {...form.field('note')}
      />
    </Sheet>
  );
}
