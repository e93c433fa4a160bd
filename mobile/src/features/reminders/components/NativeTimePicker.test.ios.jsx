import { fireEvent, render, screen } from '@testing-library/react-native';

import { setTimeZone } from '../../../../test/time';
import { NativeTimePicker } from './NativeTimePicker';

test('the wheels report a time that is independent of the device time zone', () => {
  setTimeZone('Asia/Kolkata');
  const onChange = jest.fn();
  render(<NativeTimePicker time={{ hour: 19, minute: 30 }} onChange={onChange} />);
  const { date, timeZoneName } = screen.root.props;

  fireEvent(screen.root, 'change', { nativeEvent: { timestamp: date + 45 * 60_000 } });

  expect(timeZoneName).toBe('UTC');
  expect(onChange.mock.calls).toEqual([[{ hour: 20, minute: 15 }]]);
});
