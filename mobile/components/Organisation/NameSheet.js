import { organisationSchema } from '../../../domain/schemas/organisations.js';
import { checkWith, useForm } from '../../hooks/Form/useForm.js';
import { FormFooter, TextField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';

const check = checkWith(organisationSchema);

/** Names a new organisation, or renames one. */
export function NameSheet({ title, name = '', saveTitle, onSave, onClose }) {
  const form = useForm({ initial: { name }, check, onSubmit: (fields) => onSave(fields).then(onClose) });
  return (
    <Sheet title={title} onClose={onClose} footer={<FormFooter form={form} saveTitle={saveTitle} onCancel={onClose} />}>
      <TextField
        label="Name"
        autoFocus
        autoCapitalize="words"
        hint="Your staff see it, and so do clients, on share links and reports."
        onSubmitEditing={() => form.submit()}
        {...form.field('name')}
      />
    </Sheet>
  );
}
