import { useGaugesEdit } from '../../hooks/Desk/useGaugesEdit.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { ChoiceField, DecimalField, FormFooter, SwitchField } from '../Form/index.js';
import { MaterialFields } from '../Gauge/CompensationFields.js';
import { INDOORS, ZoneFields } from '../Gauge/PlacementFields.js';
import { Sheet } from '../Modal/Sheet.js';

const SETTINGS = [
  { value: 'zoneId', label: 'Zone' },
  { value: 'indoor', label: 'Indoors' },
  { value: 'status', label: 'Archiving' },
  { value: 'baseLengthMm', label: 'Base length' },
  { value: 'alphaPerC', label: 'Material' },
  { value: 'refTempC', label: 'Reference temperature' },
];

const STATUSES = [
  { value: 'archived', label: 'Archived' },
  { value: 'active', label: 'In use' },
];

export function GaugesEditSheet({ title, siteId, gauges, onClose }) {
  const { unit } = useUnits();
  const form = useGaugesEdit({ siteId, gauges, onSaved: onClose });
  const { setting } = form.values;
  const field = form.field(setting);
  const fields = {
    zoneId: <ZoneFields form={form} siteId={siteId} />,
    indoor: <SwitchField {...INDOORS} {...field} />,
    status: <ChoiceField label="They are" columns={2} options={STATUSES} {...field} />,
    baseLengthMm: <DecimalField label="Base length" unit={unit('mm')} {...field} />,
    alphaPerC: <MaterialFields form={form} />,
    refTempC: <DecimalField signed label="Reference temperature" unit={unit('C')} {...field} />,
  };
  return (
    <Sheet title={title} onClose={onClose} footer={<FormFooter form={form} onCancel={onClose} />}>
      <ChoiceField label="What to change" columns={3} options={SETTINGS} {...form.field('setting')} />
      {fields[setting]}
    </Sheet>
  );
}
