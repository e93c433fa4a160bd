import { addNotificationContent, listNotifications } from '../../domain/reminders';
import { selectChildRecords } from '../slices/familySlice';
import { permissionRead, reconciliationEnded } from '../slices/notificationsSlice';
import { createTaskQueue } from '../taskQueue';

// The system has one schedule, so this queue outlives the store. Storage writes do not wait for it.
const enqueueReconciliation = createTaskQueue();

/** Returns every child's reminders with their notification content. */
export function listFamilyReminders(state) {
  return selectChildRecords(state).flatMap(({ child, reminders }) =>
    reminders.map((reminder) => addNotificationContent(reminder, child)),
  );
}

async function replaceSchedule(notifier, reminders) {
  const expectedIds = new Set(reminders.flatMap(listNotifications).map(({ id }) => id));
  const scheduledIds = await notifier.listScheduledIds();
  // Canceling comes first, so that the total never exceeds iOS's limit.
  await notifier.cancel(scheduledIds.filter((id) => !expectedIds.has(id)));
  // Listed notifications are replaced too. Android keeps listing one whose alarm was removed by a
  // force stop, or was computed in the previous time zone.
  for (const reminder of reminders) {
    await notifier.schedule(reminder);
  }
}

/** Makes the scheduled notifications equal to the stored reminders. It never rejects. */
export function reconcileNotifications() {
  return (dispatch, getState, { notifier }) =>
    enqueueReconciliation(async () => {
      try {
        const permission = await notifier.getPermission();
        dispatch(permissionRead(permission));
        await replaceSchedule(notifier, permission.granted ? listFamilyReminders(getState()) : []);
        dispatch(reconciliationEnded({ hasFailed: false }));
      } catch {
        // The Reminders screen reports the failure, and the next foreground retries.
        dispatch(reconciliationEnded({ hasFailed: true }));
      }
    });
}

/** Shows the system's prompt unless it was answered before, then applies the answer. */
export function requestNotificationPermission() {
  return async (dispatch, _, { notifier }) => {
    await notifier.requestPermission();
    await dispatch(reconcileNotifications());
  };
}
