import { createTestServices } from '../../../test/createTestServices';
import { buildRecord } from '../../../test/factories';
import { loadStore } from '../../../test/loadStore';
import { buildReminder } from '../../../test/reminderFactories';
import { setTimeZone } from '../../../test/time';
import { reconcileNotifications } from './notifications';
import { deleteReminder, saveReminders } from './reminders';

async function loadScheduledStore() {
  const services = createTestServices({ records: [buildRecord({ reminders: [buildReminder()] })] });
  const { dispatch } = await loadStore(services);
  await dispatch(reconcileNotifications());
  return { dispatch, ...services };
}

test('a notification without a stored reminder is canceled', async () => {
  const { dispatch, notifier } = await loadScheduledStore();
  await notifier.schedule(buildReminder({ id: 'orphan' }));
  await dispatch(reconcileNotifications());
  expect(await notifier.listScheduledIds()).toEqual(['bedtime:daily']);
});

test('changing the weekdays removes the previous trigger', async () => {
  const { dispatch, notifier } = await loadScheduledStore();
  await dispatch(saveReminders('maya', [buildReminder({ weekdays: [1, 7] })]));
  await dispatch(reconcileNotifications());
  expect(await notifier.listScheduledIds()).toEqual(['bedtime:1', 'bedtime:7']);
});

test('a reminder whose write failed is not scheduled', async () => {
  const { dispatch, notifier, storage } = await loadScheduledStore();
  storage.shouldFailWrite = () => true;
  await Promise.allSettled([dispatch(saveReminders('maya', [buildReminder({ id: 'unsaved' })]))]);
  await dispatch(reconcileNotifications());
  expect(await notifier.listScheduledIds()).toEqual(['bedtime:daily']);
});

test('19:30 is scheduled again as 19:30 after a time zone change', async () => {
  const { dispatch, notifier } = await loadScheduledStore();
  jest.spyOn(notifier, 'schedule');
  setTimeZone('Asia/Tokyo');
  await dispatch(reconcileNotifications());
  expect(notifier.schedule.mock.calls).toMatchObject([[{ hour: 19, minute: 30 }]]);
});

test('a slow reconciliation does not restore a reminder that was deleted meanwhile', async () => {
  const { dispatch, notifier } = await loadScheduledStore();
  const { schedule } = notifier;
  notifier.schedule = (reminder) =>
    new Promise((resolve) => setTimeout(() => resolve(schedule(reminder)), 1000));
  dispatch(reconcileNotifications());
  await jest.advanceTimersByTimeAsync(500);

  await dispatch(deleteReminder('maya', 'bedtime'));
  dispatch(reconcileNotifications());
  await jest.advanceTimersByTimeAsync(500);

  expect(await notifier.listScheduledIds()).toEqual([]);
});
