import { TextField } from '../Form/index.js';

const FIELDS = [
  { name: 'measureIntervalMin', label: 'Measurement interval', hint: 'In minutes, from 10 to 1,440, which is a day.' },
  {
    name: 'transmitIntervalMin',
    label: 'Transmission interval',
    hint: 'In minutes, up to 10,080, which is a week. Sending less often saves the battery, but delays alerts.',
  },
];

/** The form holds what was typed, and `intervalsOf` reads it. */
export const IntervalFields = ({ form }) =>
  FIELDS.map(({ name, ...texts }) => (
    <TextField
      key={name}
      inputMode="numeric"
      autoComplete="off"
      {...texts}
      {...form.field(name)}
      value={String(form.values[name])}
    />
  ));
