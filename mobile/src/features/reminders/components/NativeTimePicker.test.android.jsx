import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeTimePicker } from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

test('a tap opens one 24-hour dialog, whose result is reported', () => {
  const openDialog = DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
    onValueChange({}, new Date('2001-01-01T20:15Z')),
  );
  const onChange = jest.fn();
  render(<NativeTimePicker time={{ hour: 19, minute: 30 }} is24Hour onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: '19:30, Change time' }));

  expect(openDialog.mock.calls).toMatchObject([
    [{ mode: 'time', is24Hour: true, timeZoneName: 'UTC' }],
  ]);
  expect(onChange.mock.calls).toEqual([[{ hour: 20, minute: 15 }]]);
});
