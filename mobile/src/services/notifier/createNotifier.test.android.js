import { fakeNotificationCenter } from '../../../test/fakeExpoNotifications';
import { createNotifier } from './createNotifier';

jest.mock(
  'expo-notifications',
  () => require('../../../test/fakeExpoNotifications').expoNotificationsModule,
);

test('a channel that the user turned off counts as a denied permission', async () => {
  fakeNotificationCenter.reset({ status: 'granted' });
  fakeNotificationCenter.channelsById.set('reminders', { importance: 2 });
  expect(await createNotifier().getPermission()).toEqual({ granted: false, canAskAgain: false });
});
