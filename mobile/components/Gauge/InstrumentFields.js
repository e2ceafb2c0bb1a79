import { GAUGE_KINDS, GAUGE_TYPES } from '../../../domain/gauges.js';
import { INSTRUMENTS } from '../../../domain/instruments.js';
import { LAYOUTS } from '../../../domain/points.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { CONNECTED, OTHER, valuesOfInstrument } from '../../utils/gaugeEntry.js';
import { ChoiceField, DecimalField, SelectField, TextField } from '../Form/index.js';
import { SerialField } from '../Sensor/SerialField.js';
import { Card, Row } from '../ui/index.js';

const namedOptions = (table) => Object.entries(table).map(([value, { name }]) => ({ value, label: name }));

const TYPES = namedOptions(GAUGE_TYPES);
const KINDS = Object.entries(GAUGE_KINDS).map(([value, label]) => ({ value, label }));
export const LAYOUT_OPTIONS = namedOptions(LAYOUTS);

const CHOICES = [
  ...INSTRUMENTS.map(({ model, note }) => ({ value: model, label: model, note })),
  { value: CONNECTED, label: 'Connected sensor', note: 'Sends its own measurements' },
  { value: OTHER, label: 'Other', note: 'Give its type and model' },
];

export function InstrumentChoice({ form, gauge }) {
  return (
    <SelectField
      label="Instrument"
      options={CHOICES}
      {...form.field('instrument')}
      onChange={(instrument) => form.set(valuesOfInstrument(instrument, form.values, Boolean(gauge)))}
    />
  );
}

/** What choosing a known instrument fills in. */
export function InstrumentFields({ form, gauge }) {
  const { type, kind, layout } = form.values;
  const unit = useUnits().unit(GAUGE_TYPES[type].unit);
  return (
    <Card title="What it is">
      <ChoiceField label="Type" columns={2} options={TYPES} {...form.field('type')} />
      <ChoiceField label="Kind" options={KINDS} {...form.field('kind')} />
      <TextField label="Model" placeholder="As printed on it" autoCorrect={false} {...form.field('model')} />
      {kind === 'connected' && !layout && <SerialField gauge={gauge} {...form.field('serial')} />}
      {!gauge && (
        <ChoiceField
          label="Axes"
          columns={2}
          options={[{ value: null, label: 'One axis' }, ...LAYOUT_OPTIONS]}
          {...form.field('layout')}
        />
      )}
      <DecimalField
        label="Resolution"
        hint="Optional. The smallest step that it is read to."
        unit={unit}
        {...form.field('resolution')}
      />
      <Row label="Unit" value={unit.symbol} />
    </Card>
  );
}
