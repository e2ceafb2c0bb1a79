import { MATERIALS } from '../../../domain/gauges.js';
import { tidy } from '../../../domain/numbers.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { DecimalField, SelectField } from '../Form/index.js';
import { Card } from '../ui/index.js';

// Nobody can type 0.000012 on a ladder without miscounting.
const MILLIONTHS = {
  symbol: '× 10⁻⁶ per °C',
  show: (alpha) => tidy(alpha * 1e6),
  store: (millionths) => Number((millionths / 1e6).toPrecision(12)),
};

const MATERIAL_OPTIONS = MATERIALS.map(({ name, alphaPerC }) => ({
  value: alphaPerC,
  label: name,
  note: `${MILLIONTHS.show(alphaPerC)} ${MILLIONTHS.symbol}`,
}));

export function MaterialFields({ form }) {
  const { value, onChange } = form.field('alphaPerC');
  return (
    <>
      <SelectField
        label="Material"
        placeholder="Another material"
        options={MATERIAL_OPTIONS}
        value={value}
        onChange={onChange}
      />
      <DecimalField signed label="Expansion coefficient" unit={MILLIONTHS} {...form.field('alphaPerC')} />
    </>
  );
}

export function CompensationFields({ form }) {
  const { unit } = useUnits();
  return (
    <Card title="Thermal compensation">
      <DecimalField
        label="Base length"
        unit={unit('mm')}
        hint="The distance between the gauge’s two fixing points. Without it, readings are not compensated."
        {...form.field('baseLengthMm')}
      />
      <MaterialFields form={form} />
      <DecimalField signed label="Reference temperature" unit={unit('C')} {...form.field('refTempC')} />
    </Card>
  );
}
