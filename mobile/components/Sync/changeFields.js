import { DateField, DecimalField, TextField } from '../Form/index.js';
import { formatDateTime } from '../../utils/format.js';

const words = (label, props) => ({ label, Control: TextField, props, format: String });
const figure = (label, unit) => ({
  label,
  Control: DecimalField,
  props: { signed: true, unit },
  format: unit?.format ?? String,
});

/** The fields of a queued change that a person typed: how to show each, and the control that corrects it. */
export function typedFieldsOf(item, unit) {
  const known = {
    value: figure('Value', item.unit && unit(item.unit)),
    tempC: figure('Temperature', unit('C')),
    humidityPct: figure('Humidity', unit('pctRH')),
    takenAt: { label: 'Taken at', Control: DateField, props: { withTime: true }, format: formatDateTime },
    comment: words('Comment', { multiline: true }),
    text: words('Reply', { multiline: true }),
    name: words('Name'),
    address: words('Address'),
    label: words('Label'),
    model: words('Model'),
    baseLengthMm: figure('Base length', unit('mm')),
    lat: figure('Latitude'),
    lng: figure('Longitude'),
  };
  return Object.entries(known)
    .filter(([name]) => item.fields?.[name] != null)
    .map(([name, field]) => ({ name, value: item.fields[name], ...field }));
}
