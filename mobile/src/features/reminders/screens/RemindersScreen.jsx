import { useSelector } from 'react-redux';

import { GradientHeader } from '../../../components/shared/GradientHeader';
import { Screen } from '../../../components/shared/Screen';
import { selectChildRecords } from '../../../store/slices/familySlice';
import { ChildReminders } from '../components/ChildReminders';
import { NotificationBanner } from '../components/NotificationBanner';

export function RemindersScreen({ navigation }) {
  const records = useSelector(selectChildRecords);
  return (
    <Screen
      header={
        <GradientHeader
          title="Reminders"
          subtitle="A nudge at brushing time"
          onBack={navigation.goBack}
        />
      }
    >
      <NotificationBanner hasReminders={records.some(({ reminders }) => reminders.length > 0)} />
      {records.map(({ child, reminders }) => (
        <ChildReminders key={child.id} child={child} reminders={reminders} />
      ))}
    </Screen>
  );
}
