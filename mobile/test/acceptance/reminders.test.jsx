import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeNotifier } from '../../dev/fakeNotifier';
import { createRange } from '../../src/domain/numbers';
import { buildRecord } from '../factories';
import { fakeLocalization } from '../fakeLocalization';
import { openParentArea } from '../flows';
import { buildReminder } from '../reminderFactories';
import {
  changeAppState,
  doubleTapButton,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';

const TOGGLE_NAME = 'Maya’s 7:30 PM reminder';
const listScheduled = (notifier) => [...notifier.notificationsById.values()];

async function openReminders(reminders, notifierOptions = { status: 'granted' }) {
  const app = await renderApp({
    records: [buildRecord({ reminders })],
    notifier: createFakeNotifier(notifierOptions),
  });
  await openParentArea();
  await pressButton(/^Reminders/);
  return app;
}

test('a double tap on the pair asks for permission and schedules two reminders', async () => {
  const { notifier } = await openReminders([], { status: 'undetermined' });
  await doubleTapButton('Add morning and evening for Maya');
  expect(listScheduled(notifier)).toMatchObject([
    { hour: 7, minute: 30, weekday: null },
    { hour: 19, minute: 30, weekday: null },
  ]);
});

test('a new reminder is scheduled at the chosen time and weekday', async () => {
  const { notifier } = await openReminders([]);
  await pressButton('Add a reminder for Maya');
  await pressButton('Later');
  await pressControl('checkbox', 'All days');
  await pressControl('checkbox', 'Monday');

  await doubleTapButton('Save');

  expect(listScheduled(notifier)).toMatchObject([{ hour: 19, minute: 45, weekday: 1 }]);
  expect(screen.getByLabelText('Edit Maya’s 7:45 PM reminder, Mon')).toBeOnTheScreen();
});

test('a reminder without a weekday cannot be saved', async () => {
  const { readRecord } = await openReminders([buildReminder()]);
  await pressButton(/^Edit Maya/);
  await pressControl('checkbox', 'All days');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
  expect(readRecord().reminders[0].weekdays).toHaveLength(7);
});

test('turning a reminder off cancels it', async () => {
  const { notifier } = await openReminders([buildReminder()]);
  await pressControl('switch', TOGGLE_NAME);
  expect(listScheduled(notifier)).toEqual([]);
  expect(screen.getByRole('switch', { name: TOGGLE_NAME })).not.toBeChecked();
});

test('deleting a reminder cancels it', async () => {
  const { notifier } = await openReminders([buildReminder()]);
  await pressButton(/^Edit Maya/);
  await pressButton('Delete reminder');
  expect(listScheduled(notifier)).toEqual([]);
  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});

test('a change beyond 64 notifications is refused with the reason', async () => {
  const reminders = createRange(1, 16).map((hour) =>
    buildReminder({ id: `hour-${hour}`, hour, weekdays: [1, 2, 3, 4] }),
  );
  await openReminders([...reminders, buildReminder({ enabled: false })]);
  await pressControl('switch', TOGGLE_NAME);
  expect(screen.getByText(/can schedule 64 alerts/)).toBeOnTheScreen();
});

test('denying the prompt shows a banner that opens the system settings', async () => {
  await openReminders([], { statusAfterPrompt: 'denied' });
  await pressButton('Add morning and evening for Maya');
  await pressButton('Open device settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('toggles are disabled until permission is granted in the system settings', async () => {
  const { notifier } = await openReminders([buildReminder()], { status: 'denied' });
  expect(screen.getByRole('switch', { name: TOGGLE_NAME })).toBeDisabled();

  notifier.status = 'granted';
  await changeAppState('active');

  expect(screen.getByRole('switch', { name: TOGGLE_NAME })).toBeEnabled();
  expect(screen.queryByText('Notifications are off')).toBeNull();
  expect(listScheduled(notifier)).toHaveLength(1);
});

test('a scheduling failure is shown until a retry succeeds', async () => {
  const { notifier } = await openReminders([]);
  jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Injected scheduling failure'));
  await pressButton('Add morning and evening for Maya');

  await pressButton('Try again');

  expect(listScheduled(notifier)).toHaveLength(2);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('times follow a change to the 24-hour setting', async () => {
  await openReminders([buildReminder()]);
  fakeLocalization.uses24hourClock = true;
  await changeAppState('active');
  expect(screen.getByText('19:30')).toBeOnTheScreen();
});

test('renaming a child updates the notification text', async () => {
  const { notifier } = await renderApp({
    records: [buildRecord({ reminders: [buildReminder()] })],
  });
  await openParentArea();
  await pressButton(/^Children/);
  await pressButton(/^Maya/);
  await enterText('Name', 'Mimi');
  await pressButton('Save');
  expect(listScheduled(notifier)).toMatchObject([{ title: 'Time to brush, Mimi!' }]);
});
