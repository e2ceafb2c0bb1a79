import DateTimePicker from '@react-native-community/datetimepicker';
import DateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import TimeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from './DateField.js';

const SHOWN = new Date(2026, 4, 20, 9, 0);
const PICKED = new Date(2026, 4, 18, 14, 30);

const pick = Platform.select({
  ios: () => fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(PICKED)),
  android() {
    DateDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: new Date(2026, 4, 18, 9, 0).getTime() });
    TimeDialog.open.mockResolvedValue({ action: 'timeSetAction', timestamp: PICKED.getTime() });
    return userEvent.press(screen.getByRole('button'));
  },
});

test.each([
  [true, PICKED],
  [false, new Date(2026, 4, 18)],
])('the platform’s picker gives an ISO time (with the time of day: %s)', async (withTime, expected) => {
  const onChange = jest.fn();
  render(<DateField label="Taken at" withTime={withTime} value={SHOWN.toISOString()} onChange={onChange} />);
  await pick();
  await waitFor(() => expect(onChange.mock.calls).toEqual([[expected.toISOString()]]));
});
