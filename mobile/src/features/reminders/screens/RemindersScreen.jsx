import { useSelector } from 'react-redux';

import { GradientHeader } from '../../../components/shared/GradientHeader';
import { Screen } from '../../../components/shared/Screen';
import { selectChildRecords } from '../../../store/slices/familySlice';
import { ChildReminders } from '../components/ChildReminders';
import { NotificationBanner } from '../components/NotificationBanner';

/** Lists every child's reminders, starting with those of `route.params.childId`. */
export function RemindersScreen({ navigation, route }) {
  const records = useSelector(selectChildRecords);
  const isFirst = ({ child }) => child.id === route.params.childId;
  const orderedRecords = [
    ...records.filter(isFirst),
    ...records.filter((record) => !isFirst(record)),
  ];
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
      {orderedRecords.map(({ child, reminders }) => (
        <ChildReminders key={child.id} child={child} reminders={reminders} />
      ))}
    </Screen>
  );
}
