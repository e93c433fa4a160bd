import { StyleSheet } from 'react-native';

import { AppText } from '../src/components/shared/AppText';
import { IconButton } from '../src/components/shared/IconButton';
import { Row } from '../src/components/shared/Row';
import { formatClockTime } from '../src/domain/clockTime';

const STEP_MINUTES = 15;
const MINUTES_PER_DAY = 24 * 60;

/** Stands in for NativeTimePicker, which has no browser implementation. */
export function StepperTimePicker({ time, is24Hour, onChange }) {
  function shiftTime(minuteCount) {
    const totalMinutes =
      (time.hour * 60 + time.minute + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    onChange({ hour: Math.floor(totalMinutes / 60), minute: totalMinutes % 60 });
  }

  return (
    <Row style={styles.picker}>
      <IconButton
        icon="minus"
        label="Earlier"
        variant="solid"
        onPress={() => shiftTime(-STEP_MINUTES)}
      />
      <AppText variant="display">{formatClockTime(time, is24Hour)}</AppText>
      <IconButton
        icon="plus"
        label="Later"
        variant="solid"
        onPress={() => shiftTime(STEP_MINUTES)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { justifyContent: 'space-between' },
});
