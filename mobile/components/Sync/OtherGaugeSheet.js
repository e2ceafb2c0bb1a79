import { useMemo } from 'react';
import { useForm } from '../../hooks/Form/useForm.js';
import { useGauges } from '../../hooks/Gauge/useGauges.js';
import { useSites } from '../../hooks/Site/useSites.js';
import { FormFooter, SelectField } from '../Form/index.js';
import { Sheet } from '../Modal/index.js';

/** Moves a refused reading, with its photos, to a gauge that measures the same thing. */
export function OtherGaugeSheet({ item, moveToGauge, onClose }) {
  const gauges = useGauges();
  const sites = useSites();
  const options = useMemo(() => {
    const siteNames = new Map(sites.map(({ id, name }) => [id, name]));
    return gauges
      .filter(({ id, status, unit }) => id !== item.gaugeId && status === 'active' && unit === (item.unit ?? unit))
      .map(({ id, label, siteId }) => ({ value: id, label: `${label}, ${siteNames.get(siteId)}` }));
  }, [gauges, sites, item]);

  const form = useForm({
    initial: { gaugeId: null },
    check: (fields) => (fields.gaugeId ? { fields } : { errors: { gaugeId: 'Required' } }),
    onSubmit: ({ gaugeId }) => moveToGauge(item.id, gaugeId).then(onClose),
  });
  const hint =
    options.length > 0
      ? 'The reading keeps its time, comment and photos.'
      : 'You have no other gauge of this kind. Add one, then come back.';
  return (
    <Sheet title="Save to another gauge" onClose={onClose} footer={<FormFooter form={form} onCancel={onClose} />}>
      <SelectField label="Gauge" options={options} hint={hint} {...form.field('gaugeId')} />
    </Sheet>
  );
}
