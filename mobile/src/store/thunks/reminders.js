import {
  listNotifications,
  MAX_NOTIFICATION_COUNT,
  mergeReminders,
  reminderSchema,
} from '../../domain/reminders';
import { selectChildRecords } from '../slices/familySlice';
import { updateChildRecord } from './childRecords';

function countFamilyNotifications(state, childId, childReminders) {
  return selectChildRecords(state)
    .flatMap(({ child, reminders }) => (child.id === childId ? childReminders : reminders))
    .flatMap(listNotifications).length;
}

/**
 * Adds or replaces `savedReminders`. Resolves to `{ isOverLimit }`, and writes nothing if the
 * family would need more than MAX_NOTIFICATION_COUNT notifications.
 */
export function saveReminders(childId, savedReminders) {
  return async (dispatch, getState) => {
    let isOverLimit = false;
    await dispatch(
      updateChildRecord(childId, (record) => {
        const reminders = mergeReminders(
          record.reminders,
          reminderSchema.array().parse(savedReminders),
        );
        isOverLimit =
          countFamilyNotifications(getState(), childId, reminders) > MAX_NOTIFICATION_COUNT;
        return isOverLimit ? record : { ...record, reminders };
      }),
    );
    return { isOverLimit };
  };
}

export function deleteReminder(childId, reminderId) {
  return updateChildRecord(childId, (record) => ({
    ...record,
    reminders: record.reminders.filter(({ id }) => id !== reminderId),
  }));
}
