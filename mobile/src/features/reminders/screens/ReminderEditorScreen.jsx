import { useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { AvatarPortrait } from '../../../components/shared/AvatarPortrait';
import { Button } from '../../../components/shared/Button';
import { Card } from '../../../components/shared/Card';
import { DiscardChangesDialog } from '../../../components/shared/DiscardChangesDialog';
import { FormField } from '../../../components/shared/FormField';
import { GradientHeader } from '../../../components/shared/GradientHeader';
import { Screen } from '../../../components/shared/Screen';
import { createDailyReminder, reminderSchema } from '../../../domain/reminders';
import { useForm } from '../../../hooks/useForm';
import { useIs24HourClock } from '../../../hooks/useIs24HourClock';
import { useSave } from '../../../hooks/useSave';
import { useServices } from '../../../services/ServicesContext';
import { selectChildRecord } from '../../../store/slices/familySlice';
import { deleteReminder } from '../../../store/thunks/reminders';
import { sizes } from '../../../theme';
import { LimitDialog } from '../components/LimitDialog';
import { NotificationPreview } from '../components/NotificationPreview';
import { WeekdaysField } from '../components/WeekdaysField';
import { useReminderSaving } from '../hooks/useReminderSaving';

/** Edits `route.params.reminderId` of `route.params.childId`, or adds a reminder without that id. */
export function ReminderEditorScreen({ navigation, route }) {
  const { childId, reminderId } = route.params;
  const { random, TimePicker } = useServices();
  const store = useStore();
  const save = useSave();
  const is24Hour = useIs24HourClock();
  const { submitReminders, limitDialogProps } = useReminderSaving(childId);
  const [{ child, reminders }] = useState(() => selectChildRecord(store.getState(), childId));
  const [initialReminder] = useState(
    () => reminders.find(({ id }) => id === reminderId) ?? createDailyReminder(random.createId()),
  );
  const { values, hasChanges, scrollRef, getFieldProps, validateValues } = useForm(
    reminderSchema,
    initialReminder,
  );
  const isSavedRef = useRef(false);

  function closeEditor() {
    isSavedRef.current = true;
    // A second tap can arrive during the closing transition.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function changeTime({ hour, minute }) {
    getFieldProps('hour').onChange(hour);
    getFieldProps('minute').onChange(minute);
  }

  async function submitForm() {
    const reminder = validateValues();
    // Saving turns a reminder on, as the system's alarm clocks do.
    if (reminder && (await submitReminders([{ ...reminder, enabled: true }]))) {
      closeEditor();
    }
  }

  async function submitDeletion() {
    const { isSaved } = await save(deleteReminder(childId, reminderId));
    if (isSaved) {
      closeEditor();
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <GradientHeader
          title={reminderId ? 'Edit reminder' : 'New reminder'}
          subtitle={`For ${child.name}`}
          onBack={navigation.goBack}
          trailing={<AvatarPortrait avatarId={child.avatarId} size={sizes.childTarget} />}
        />
      }
      footer={<Button label="Save" icon="check-bold" onPress={submitForm} />}
    >
      <FormField label="Time">
        <Card variant="parent">
          <TimePicker time={values} is24Hour={is24Hour} onChange={changeTime} />
        </Card>
      </FormField>
      <WeekdaysField {...getFieldProps('weekdays')} />
      <NotificationPreview reminder={values} child={child} />
      {reminderId && (
        <Button
          label="Delete reminder"
          icon="trash-can-outline"
          variant="dangerText"
          onPress={submitDeletion}
        />
      )}
      <LimitDialog {...limitDialogProps} />
      <DiscardChangesDialog hasChanges={hasChanges} isSavedRef={isSavedRef} />
    </Screen>
  );
}
