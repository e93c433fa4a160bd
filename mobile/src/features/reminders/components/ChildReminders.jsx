import { useNavigation } from '@react-navigation/native';

import { AvatarPortrait } from '../../../components/shared/AvatarPortrait';
import { MenuGroup } from '../../../components/shared/MenuGroup';
import { MenuRow } from '../../../components/shared/MenuRow';
import { formatClockTime } from '../../../domain/clockTime';
import { createReminderPair } from '../../../domain/reminders';
import { formatList } from '../../../domain/text';
import { useIs24HourClock } from '../../../hooks/useIs24HourClock';
import { useReminderSaving } from '../hooks/useReminderSaving';
import { LimitDialog } from './LimitDialog';
import { ReminderPairOffer } from './ReminderPairOffer';
import { ReminderRow } from './ReminderRow';

export function ChildReminders({ child, reminders }) {
  const navigation = useNavigation();
  const is24Hour = useIs24HourClock();
  const { submitReminders, limitDialogProps } = useReminderSaving(child.id);
  const reminderPair = createReminderPair(child.id);
  const openEditor = (reminderId) =>
    navigation.navigate('ReminderEditor', { childId: child.id, reminderId });

  return (
    <>
      <MenuGroup
        title={child.name}
        titleLeading={<AvatarPortrait avatarId={child.avatarId} size={36} />}
      >
        {reminders.map((reminder) => (
          <ReminderRow
            key={reminder.id}
            reminder={reminder}
            childName={child.name}
            is24Hour={is24Hour}
            onEdit={() => openEditor(reminder.id)}
            onToggle={(enabled) => submitReminders([{ ...reminder, enabled }])}
          />
        ))}
        {reminders.length === 0 && (
          <ReminderPairOffer
            childName={child.name}
            times={formatList(reminderPair.map((reminder) => formatClockTime(reminder, is24Hour)))}
            onAccept={() => submitReminders(reminderPair)}
          />
        )}
        <MenuRow
          icon="plus"
          title="Add a reminder"
          label={`Add a reminder for ${child.name}`}
          onPress={() => openEditor()}
        />
      </MenuGroup>
      <LimitDialog {...limitDialogProps} />
    </>
  );
}
