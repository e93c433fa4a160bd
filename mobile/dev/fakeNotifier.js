import { listNotifications } from '../src/domain/reminders';

/**
 * An in-memory Notifier. `status` and `statusAfterPrompt` are 'granted', 'denied' or
 * 'undetermined'. `notificationsById` holds what is scheduled, and `emitTap(childId)` is a tap.
 */
export function createFakeNotifier({
  status = 'undetermined',
  statusAfterPrompt = 'granted',
} = {}) {
  const notificationsById = new Map();
  let tapListener = null;
  let launchChildId = null;

  const notifier = {
    status,
    notificationsById,
    getPermission: async () => ({
      granted: notifier.status === 'granted',
      canAskAgain: notifier.status !== 'denied',
    }),
    requestPermission() {
      if (notifier.status === 'undetermined') {
        notifier.status = statusAfterPrompt;
      }
      return notifier.getPermission();
    },
    async schedule(reminder) {
      const { childId, title, hour, minute } = reminder;
      const notifications = listNotifications(reminder);
      for (const { id, weekday } of notifications) {
        notificationsById.set(id, { childId, title, hour, minute, weekday });
      }
      return notifications.map(({ id }) => id);
    },
    async cancel(ids) {
      ids.forEach((id) => notificationsById.delete(id));
    },
    listScheduledIds: async () => [...notificationsById.keys()],
    subscribeToTaps(onTap) {
      tapListener = onTap;
      if (launchChildId !== null) {
        notifier.emitTap(launchChildId);
      }
      return () => {
        tapListener = null;
      };
    },
    emitTap(childId) {
      launchChildId = tapListener ? null : childId;
      tapListener?.(childId);
    },
  };
  return notifier;
}
