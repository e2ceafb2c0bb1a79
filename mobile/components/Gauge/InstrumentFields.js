import { GAUGE_KINDS, GAUGE_TYPES, KNOWN_MODELS } from '../../../domain/gauges.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { ChoiceField, TextField } from '../Form/index.js';
import { SerialField } from '../Sensor/SerialField.js';
import { Card, Row } from '../ui/index.js';

const TYPES = Object.entries(GAUGE_TYPES).map(([value, { name }]) => ({ value, label: name }));
const KINDS = Object.entries(GAUGE_KINDS).map(([value, label]) => ({ value, label }));

export function InstrumentFields({ form, gauge }) {
  const { unit } = useUnits();
  const { type, kind } = form.values;
  const models = KNOWN_MODELS.filter((known) => known.type === type).map(({ model }) => ({
    value: model,
    label: model,
  }));
  return (
    <Card title="Instrument">
      <ChoiceField label="Type" columns={2} options={TYPES} {...form.field('type')} />
      <ChoiceField label="Kind" options={KINDS} {...form.field('kind')} />
      <TextField
        label="Model"
        placeholder={models.length > 0 ? 'Type one, or choose below' : 'As printed on it'}
        autoCorrect={false}
        {...form.field('model')}
      />
      {models.length > 0 && <ChoiceField bare label="Known models" options={models} {...form.field('model')} />}
      {kind === 'connected' && <SerialField gauge={gauge} {...form.field('serial')} />}
      <Row label="Unit" value={unit(GAUGE_TYPES[type].unit).symbol} />
    </Card>
  );
}
