import { useForm } from '../../hooks/Form/useForm.js';
import { DateField, FormFooter } from '../Form/index.js';
import { Sheet } from '../Modal/index.js';

export const timeOf = (item) => item.fields?.takenAt ?? item.at;

export function TimeSheet({ item, confirmTime, onClose }) {
  const form = useForm({
    initial: { takenAt: timeOf(item) },
    check: (fields) => (fields.takenAt ? { fields } : { errors: { takenAt: 'Required' } }),
    onSubmit: ({ takenAt }) => confirmTime(item.id, takenAt).then(onClose),
  });
  return (
    <Sheet title={item.title} onClose={onClose} footer={<FormFooter form={form} onCancel={onClose} />}>
      <DateField label="The right time" withTime {...form.field('takenAt')} />
    </Sheet>
  );
}
