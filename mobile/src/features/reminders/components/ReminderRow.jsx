import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { InlineIllustration } from '../../../components/shared/Illustration';
import { MenuRow } from '../../../components/shared/MenuRow';
import { Toggle } from '../../../components/shared/Toggle';
import { formatClockTime } from '../../../domain/clockTime';
import { getSlotOfHour } from '../../../domain/dates';
import { describeWeekdays } from '../../../domain/reminders';
import { selectNotificationPermission } from '../../../store/slices/notificationsSlice';

const SLOT_IMAGE_KEYS = { morning: 'icons/sun', evening: 'icons/moon' };

export function ReminderRow({ reminder, childName, is24Hour, onEdit, onToggle }) {
  const isPermitted = useSelector(selectNotificationPermission)?.granted === true;
  const time = formatClockTime(reminder, is24Hour);
  const weekdays = describeWeekdays(reminder.weekdays);
  const label = `${childName}’s ${time} reminder`;
  return (
    <MenuRow
      leading={
        <InlineIllustration
          imageKey={SLOT_IMAGE_KEYS[getSlotOfHour(reminder.hour)]}
          size={40}
          style={!(reminder.enabled && isPermitted) && styles.inactiveImage}
        />
      }
      title={time}
      titleVariant="heading"
      detail={weekdays}
      label={`Edit ${label}, ${weekdays}`}
      onPress={onEdit}
      trailing={
        <Toggle
          label={label}
          value={reminder.enabled}
          disabled={!isPermitted}
          onChange={onToggle}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  inactiveImage: { opacity: 0.4 },
});
