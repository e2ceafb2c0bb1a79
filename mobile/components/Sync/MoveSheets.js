import { useForm } from '../../hooks/Form/useForm.js';
import { useGauges } from '../../hooks/Gauge/useGauges.js';
import { useOpenSites } from '../../hooks/Site/useSites.js';
import { FormFooter, SelectField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';

// Where stranded work goes instead. `onMove(id)` is given the choice.

function MoveSheet({ title, label, options, hint, whenNone, saveTitle, onMove, onClose }) {
  const form = useForm({
    initial: { id: null },
    check: (fields) => (fields.id ? { fields } : { errors: { id: 'Required' } }),
    onSubmit: ({ id }) => onMove(id).then(onClose),
  });
  return (
    <Sheet title={title} onClose={onClose} footer={<FormFooter form={form} saveTitle={saveTitle} onCancel={onClose} />}>
      <SelectField label={label} options={options} hint={options.length > 0 ? hint : whenNone} {...form.field('id')} />
    </Sheet>
  );
}

export function OtherGaugeSheet({ item, ...props }) {
  const siteNames = new Map(useOpenSites().map(({ id, name }) => [id, name]));
  const options = useGauges()
    .filter(({ id, status, unit }) => id !== item.gaugeId && status === 'active' && unit === (item.unit ?? unit))
    .map(({ id, label, siteId }) => ({ value: id, label: `${label}, ${siteNames.get(siteId)}` }));
  return (
    <MoveSheet
      title="Save to another gauge"
      label="Gauge"
      options={options}
      hint="The reading keeps its time, comment and photos."
      whenNone="You have no other gauge of this kind. Add one, then come back."
      {...props}
    />
  );
}

export function OtherSiteSheet({ item, ...props }) {
  const options = useOpenSites()
    .filter(({ id, mayManage }) => mayManage && id !== item.siteId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <MoveSheet
      title="Save to another site"
      label="Site"
      options={options}
      hint="Your unsent gauges move together, with their zones, readings and photos."
      whenNone="There is no other site where you can add gauges. Create one, then come back."
      {...props}
    />
  );
}
