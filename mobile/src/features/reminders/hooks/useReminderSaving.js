import { useState } from 'react';

import { useSave } from '../../../hooks/useSave';
import { saveReminders } from '../../../store/thunks/reminders';
import { useNotificationPrompt } from './useNotificationPrompt';

/**
 * Returns `submitReminders(reminders)`, which asks for permission, saves whatever the answer is,
 * and resolves to whether it saved. `limitDialogProps` are the props of a LimitDialog.
 */
export function useReminderSaving(childId) {
  const save = useSave();
  const requestPermission = useNotificationPrompt();
  const [isOverLimit, setIsOverLimit] = useState(false);

  async function submitReminders(reminders) {
    await requestPermission();
    const { isSaved, result } = await save(saveReminders(childId, reminders));
    setIsOverLimit(isSaved && result.isOverLimit);
    return isSaved && !result.isOverLimit;
  }

  return {
    submitReminders,
    limitDialogProps: { isVisible: isOverLimit, onDismiss: () => setIsOverLimit(false) },
  };
}
