import { DecimalField } from '../Form/index.js';

export function IntervalFields({ form }) {
  return (
    <>
      <DecimalField
        label="Measurement interval"
        suffix="min"
        inputMode="numeric"
        hint="From 10 minutes to 1,440, which is a day."
        {...form.field('measureIntervalMin')}
      />
      <DecimalField
        label="Transmission interval"
        suffix="min"
        inputMode="numeric"
        hint="Up to 10,080, which is a week. Sending less often saves the battery, but delays alerts."
        {...form.field('transmitIntervalMin')}
      />
    </>
  );
}
