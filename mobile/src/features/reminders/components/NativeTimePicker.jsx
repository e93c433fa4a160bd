import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { MenuRow } from '../../../components/shared/MenuRow';
import { formatClockTime } from '../../../domain/clockTime';
import { colors } from '../../../theme';

/** Edits `time`, an `{ hour, minute }`: with inline wheels on iOS, and in a dialog on Android. */
export function NativeTimePicker({ time, is24Hour, onChange }) {
  // In UTC every time exists, including the hour that daylight saving skips.
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(Date.UTC(2001, 0, 1, time.hour, time.minute)),
    onValueChange: (_, date) =>
      onChange({ hour: date.getUTCHours(), minute: date.getUTCMinutes() }),
  };

  if (Platform.OS === 'android') {
    return (
      <MenuRow
        icon="clock-edit"
        title={formatClockTime(time, is24Hour)}
        titleVariant="display"
        detail="Change time"
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="spinner"
      themeVariant="light"
      textColor={colors.text}
      style={styles.wheels}
    />
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
