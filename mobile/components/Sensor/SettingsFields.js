import { DecimalField, FieldPair, TextField } from '../Form/index.js';
import { Card, Text } from '../ui/index.js';

const NAME_INPUT = { autoCapitalize: 'none', autoCorrect: false };

export function DecodedFields({ form }) {
  return (
    <Card title="Decoded fields">
      <Text variant="caption">The names that the payload decoder gives, such as distance or channels.0.mm.</Text>
      <TextField label="Value field" {...NAME_INPUT} {...form.field('valueField')} />
      <TextField label="Temperature field" hint="In °C. Optional." {...NAME_INPUT} {...form.field('tempField')} />
      <TextField
        label="Battery field"
        hint="In per cent, not volts. If blank, the network's own figure is used."
        {...NAME_INPUT}
        {...form.field('batteryField')}
      />
    </Card>
  );
}

export function CalibrationFields({ form }) {
  return (
    <Card title="Calibration">
      <FieldPair>
        <DecimalField label="Offset" signed {...form.field('offset')} />
        <DecimalField label="Scale" signed {...form.field('scale')} />
      </FieldPair>
      <Text variant="caption">
        A reading is (reported value − offset) × scale, in metric units. For a crackmeter that reports about 78 mm, an
        offset of 78 brings it into range. They are the gauge’s zero and factor.
      </Text>
    </Card>
  );
}
