import { figureAsRead } from '../../../domain/calibration.js';
import { AXIS_NAMES, LAYOUTS } from '../../../domain/points.js';
import { DateField, DecimalField, TextField } from '../Form/index.js';
import { formatDateTime } from '../../utils/format.js';

const words = (label, props) => () => ({ label, Control: TextField, props, format: String });

/** `unitOf(item)` names the figure's stored unit, if it has one. A draft may hold text that is no number. */
const figure = (label, unitOf) => (item, unitNamed) => {
  const stored = unitOf?.(item);
  const unit = stored ? unitNamed(stored) : undefined;
  const format = (value) => (unit && typeof value === 'number' ? unit.format(value) : String(value));
  return { label, Control: DecimalField, props: { signed: true, unit }, format };
};

const ofGauge = ({ unit, ownUnits }) => !ownUnits && unit;

const TYPED_FIELDS = {
  value: figure('Value', ofGauge),
  firstValue: figure('Initial reading', ofGauge),
  closing: figure('Closing reading', ofGauge),
  opening: figure('Opening reading', ofGauge),
  ...Object.fromEntries(
    Object.values(LAYOUTS).flatMap(({ axes }) => axes.map((axis) => [axis, figure(AXIS_NAMES[axis], ofGauge)])),
  ),
  tempC: figure('Temperature', () => 'C'),
  humidityPct: figure('Humidity', () => 'pctRH'),
  takenAt: () => ({ label: 'Taken at', Control: DateField, props: { withTime: true }, format: formatDateTime }),
  comment: words('Comment', { multiline: true }),
  text: words('Text', { multiline: true }),
  name: words('Name'),
  address: words('Address'),
  label: words('Label'),
  model: words('Model'),
  baseLengthMm: figure('Base length', () => 'mm'),
  lat: figure('Latitude'),
  lng: figure('Longitude'),
};

/** The fields of a change or a draft that a person typed: how to show each, and the control that corrects it. */
export function typedFieldsOf(item, unitNamed) {
  const fields = { ...item.fields, value: figureAsRead(item.fields) };
  return Object.entries(TYPED_FIELDS)
    .filter(([name]) => fields[name] != null)
    .map(([name, describe]) => ({ name, value: fields[name], ...describe(item, unitNamed) }));
}

/** Whether the server objected to something that can be typed anew. */
export const isCorrectable = ({ error }) =>
  Object.keys(error.fields ?? {}).some((name) => name in TYPED_FIELDS || name === 'unit');
