import { unitsOf } from '../../../domain/figures.js';
import { useForm } from '../../hooks/Form/useForm.js';
import { useGauge } from '../../hooks/Gauge/useGauges.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { DateField, FormFooter } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';
import { Banner } from '../ui/index.js';
import { typedFieldsOf } from './changeFields.js';

export function CorrectionSheet({ item, correct, onClose }) {
  const gauge = useGauge(item.gaugeId);
  const fields = typedFieldsOf({ ...item, ...unitsOf(gauge) }, useUnits().unit);
  // Millimetres must not become degrees by a tap on Send again.
  const toRetype = item.entity === 'reading' && gauge?.unit !== item.unit && { value: null };
  const form = useForm({
    initial: { ...Object.fromEntries(fields.map(({ name, value }) => [name, value])), ...toRetype },
    check: (values) => (values.value === null ? { errors: { value: 'Required' } } : { fields: values }),
    onSubmit: (values, { changes }) => correct(item.id, changes).then(onClose),
  });
  return (
    <Sheet
      title={item.title}
      onClose={onClose}
      footer={<FormFooter form={form} saveTitle="Send again" onCancel={onClose} />}
    >
      <Banner tone="warning" message={item.error.message} />
      {fields.map(({ name, label, Control, props }) => (
        <Control key={name} label={label} {...props} {...form.field(name)} />
      ))}
    </Sheet>
  );
}

export function TimeSheet({ item, confirmTime, onClose }) {
  const form = useForm({
    initial: { takenAt: item.at },
    check: (fields) => (fields.takenAt ? { fields } : { errors: { takenAt: 'Required' } }),
    onSubmit: ({ takenAt }) => confirmTime(item.id, takenAt).then(onClose),
  });
  return (
    <Sheet title={item.title} onClose={onClose} footer={<FormFooter form={form} onCancel={onClose} />}>
      <DateField label="The right time" withTime {...form.field('takenAt')} />
    </Sheet>
  );
}
