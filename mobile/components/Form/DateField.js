import { View } from 'react-native';
import { toMs } from '../../../domain/time.js';
import { startOfDay } from '../../utils/days.js';
import { IconButton } from '../ui/IconButton.js';
import { DateInput } from './DateInput.js';
import { Field, useBoxStyles } from './Field.js';

/**
 * `value` is an ISO time or null. Without `withTime` it is the start of a day in the device's zone. With `emptyText`,
 * such as "Now", the field may be blank and can be cleared.
 */
export function DateField({ label, value, onChange, withTime, emptyText, error, hint, style }) {
  const box = useBoxStyles();
  const pick = (date) => onChange(date && (withTime ? date.toISOString() : startOfDay(date)));
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={[box.box, error && box.invalid]}>
        <DateInput
          label={label}
          date={value ? new Date(toMs(value)) : null}
          withTime={withTime}
          emptyText={emptyText}
          onPick={pick}
        />
        {emptyText && value ? (
          <IconButton icon="close-circle" tone="placeholder" label={`Clear ${label}`} onPress={() => onChange(null)} />
        ) : null}
      </View>
    </Field>
  );
}
