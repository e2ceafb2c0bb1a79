import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACE, TOUCH } from '../../styles/theme.js';
import { formatDate, formatDateTime } from '../../utils/format.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

export function DateInput({ label, date, withTime, emptyText = 'Choose…', onPick }) {
  if (Platform.OS === 'ios' && date) {
    return (
      <View style={styles.input}>
        <DateTimePicker
          accessibilityLabel={label}
          value={date}
          mode={withTime ? 'datetime' : 'date'}
          display="compact"
          onValueChange={(event, picked) => onPick(picked)}
        />
      </View>
    );
  }

  // Android asks for the day and the time in two dialogs.
  const ask = (mode, value, then) =>
    DateTimePickerAndroid.open({ mode, value, onValueChange: (event, picked) => then(picked) });
  function open() {
    if (Platform.OS === 'ios') onPick(new Date());
    else ask('date', date ?? new Date(), (day) => (withTime ? ask('time', day, onPick) : onPick(day)));
  }

  const shown = date ? (withTime ? formatDateTime : formatDate)(date.getTime()) : emptyText;
  return (
    <Touchable aria-label={`${label}: ${shown}`} onPress={open} style={styles.input}>
      <Icon name="calendar-outline" size={20} />
      <Text>{shown}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
});
