import { isHousekeeping } from '../../../domain/sensorFields.js';
import { formatAgo, plural } from '../../utils/format.js';
import { formatField } from '../../utils/sensorWording.js';
import { Chip, SummaryCard } from '../ui/index.js';

const FIELDS_NAMED = 3;

/** What a heard device measures, in a line. */
export const summaryOf = ({ fields }) =>
  fields
    .filter((field) => !isHousekeeping(field))
    .slice(0, FIELDS_NAMED)
    .map((field) => `${field.path} ${formatField(field)}`)
    .join(' · ');

export function DeviceRow({ device, now, onPress }) {
  const { name, serial, sensors, problem, lastSeenAt } = device;
  return (
    <SummaryCard title={name ?? serial} caption={summaryOf(device) || serial} onPress={onPress}>
      {sensors.length > 0 && <Chip tone="success" icon="link" label={plural(sensors.length, 'gauge')} />}
      {problem && <Chip tone="warning" icon="warning" label="Not decoded" />}
      <Chip icon="radio-outline" label={formatAgo(lastSeenAt, now)} />
    </SummaryCard>
  );
}
