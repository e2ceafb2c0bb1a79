import { useFigures } from '../../hooks/Gauge/useGauges.js';
import { DecimalField, FieldPair } from '../Form/index.js';
import { Stack, Text } from '../ui/index.js';

/** "Zero 91.00 mm, factor 1" */
export function useCalibrationSummary(unit, { zero, factor }) {
  const calibration = { zero: Number(zero) || 0, factor: Number(factor) || 1 };
  const { formatRead } = useFigures({ unit, ...calibration });
  return `Zero ${formatRead({ asRead: calibration.zero })}, factor ${calibration.factor}`;
}

/** A form's `zero` and `factor`, for a gauge that is stored in `unit`. */
export function CalibrationFields({ form, unit }) {
  const { readUnit } = useFigures({ unit, factor: Number(form.values.factor) || 1 });
  return (
    <Stack gap="xs">
      <FieldPair>
        <DecimalField signed label="Factor" {...form.field('factor')} />
        <DecimalField signed label="Zero" unit={readUnit()} {...form.field('zero')} />
      </FieldPair>
      <Text variant="caption">
        Value = (figure as read − zero) × factor. The factor is what one division stands for, in metric units; it is 1
        for an instrument that reads directly, and −1 for one that reads backwards.
      </Text>
    </Stack>
  );
}
