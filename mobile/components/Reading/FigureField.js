import { isCalibrated } from '../../../domain/calibration.js';
import { GAUGE_TYPES } from '../../../domain/gauges.js';
import { useFigures } from '../../hooks/Gauge/useGauges.js';
import { DecimalField } from '../Form/index.js';
import { Stack } from '../ui/index.js';
import { EntryPreview } from './EntryPreview.js';

/**
 * The field `name` of a form, for what a gauge's instrument shows, over what that comes to or, if `compact`, only the last
 * figure. `reading` is one being edited.
 */
export function FigureField({ form, name, gauge, reading, compact, ...props }) {
  const takenAt = reading ? (form.values.takenAt ?? reading.takenAt) : form.timeOfEntry();
  const entry = { id: reading?.id, takenAt, asRead: form.values[name], tempC: form.values.tempC };
  const { readUnit, formatRead } = useFigures(gauge);
  return (
    <Stack gap="sm">
      <DecimalField
        large={!compact}
        unit={readUnit(entry)}
        signed={GAUGE_TYPES[gauge.type].min < 0 || isCalibrated(gauge)}
        {...form.field(name)}
        {...props}
        {...(compact && gauge.latest && { hint: `Last ${formatRead(gauge.latest)}` })}
      />
      {!compact && <EntryPreview gauge={gauge} entry={entry} />}
    </Stack>
  );
}
