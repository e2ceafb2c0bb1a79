import { fireEvent, render, screen } from '@testing-library/react-native';
import { displayUnit } from '../../../domain/units.js';
import { DecimalField } from './DecimalField.js';

test.each([
  [displayUnit('mm', { mm: 'in' }), 12.7, '0.5', '0,25', 6.35],
  [displayUnit('C', { C: 'F' }), 0, '32', '86', 30],
])('shows and takes the user’s unit, and holds the stored one (%#)', (unit, stored, shown, typed, expected) => {
  const onChange = jest.fn();
  render(<DecimalField label="Value" unit={unit} value={stored} onChange={onChange} />);
  expect(screen.getByLabelText('Value')).toHaveDisplayValue(shown);
  fireEvent.changeText(screen.getByLabelText('Value'), typed);
  expect(onChange).toHaveBeenCalledWith(expected);
});

test('a rounded figure that is changed and typed back leaves the stored one as it was', () => {
  const onChange = jest.fn((value) => screen.rerender(field(value)));
  const field = (value) => (
    <DecimalField label="Value" unit={displayUnit('mm', { mm: 'in' })} value={value} onChange={onChange} />
  );
  render(field(13.47));
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('0.5303');
  for (const text of ['0.530', '0.5303']) fireEvent.changeText(screen.getByLabelText('Value'), text);
  expect(onChange.mock.calls).toEqual([[13.462], [13.47]]);
});
