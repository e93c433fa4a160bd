import { createFakeNotifier } from '../../../dev/fakeNotifier';
import { createTestServices } from '../../../test/createTestServices';
import { buildRecord } from '../../../test/factories';
import { fakeNotificationCenter } from '../../../test/fakeExpoNotifications';
import { loadStore } from '../../../test/loadStore';
import { buildReminder } from '../../../test/reminderFactories';
import { createReminderPair } from '../../domain/reminders';
import { reconcileNotifications } from '../../store/thunks/notifications';
import { createNotifier } from './createNotifier';

jest.mock(
  'expo-notifications',
  () => require('../../../test/fakeExpoNotifications').expoNotificationsModule,
);

const REMINDER = buildReminder({ childId: 'maya', title: 'Title', body: 'Body' });
const listRequests = () => [...fakeNotificationCenter.requestsById.values()];

function createExpoFixture(options) {
  fakeNotificationCenter.reset(options);
  return {
    notifier: createNotifier(),
    device: fakeNotificationCenter,
    listTitles: () => listRequests().map(({ content }) => content.title),
  };
}

function createFakeFixture(options) {
  const notifier = createFakeNotifier(options);
  const listTitles = () => [...notifier.notificationsById.values()].map(({ title }) => title);
  return { notifier, device: notifier, listTitles };
}

describe.each([
  ['createNotifier', createExpoFixture],
  ['createFakeNotifier', createFakeFixture],
])('Notifier contract: %s', (_, createFixture) => {
  test('permission can be requested at first', async () => {
    const { notifier } = createFixture();
    expect(await notifier.getPermission()).toEqual({ granted: false, canAskAgain: true });
  });

  test.each([
    ['granted', { granted: true, canAskAgain: true }],
    ['denied', { granted: false, canAskAgain: false }],
  ])('requestPermission returns a %s prompt', async (statusAfterPrompt, expected) => {
    const { notifier } = createFixture({ statusAfterPrompt });
    expect(await notifier.requestPermission()).toEqual(expected);
  });

  test.each([
    ['an everyday reminder', {}, ['bedtime:daily']],
    ['a weekend reminder', { weekdays: [6, 7] }, ['bedtime:6', 'bedtime:7']],
    ['a disabled reminder', { enabled: false }, []],
  ])('schedule returns and lists the ids of %s', async (_name, fields, expectedIds) => {
    const { notifier } = createFixture();
    expect(await notifier.schedule({ ...REMINDER, ...fields })).toEqual(expectedIds);
    expect(await notifier.listScheduledIds()).toEqual(expectedIds);
  });

  test('scheduling a reminder again replaces it', async () => {
    const { notifier, listTitles } = createFixture();
    await notifier.schedule(REMINDER);
    await notifier.schedule({ ...REMINDER, title: 'New title' });
    expect(listTitles()).toEqual(['New title']);
  });

  test('cancel removes only the given ids and ignores unknown ones', async () => {
    const { notifier } = createFixture();
    await notifier.schedule({ ...REMINDER, weekdays: [1, 2] });
    await notifier.cancel(['bedtime:1', 'unknown']);
    expect(await notifier.listScheduledIds()).toEqual(['bedtime:2']);
  });

  test('taps are reported until the listener unsubscribes', () => {
    const { notifier, device } = createFixture();
    const onTap = jest.fn();
    const unsubscribe = notifier.subscribeToTaps(onTap);
    device.emitTap('maya');
    unsubscribe();
    device.emitTap('theo');
    expect(onTap.mock.calls).toEqual([['maya']]);
  });

  test('the tap that launched the app is reported once', () => {
    const { notifier, device } = createFixture();
    const onTap = jest.fn();
    device.emitTap('maya');
    notifier.subscribeToTaps(onTap)();
    notifier.subscribeToTaps(onTap);
    expect(onTap.mock.calls).toEqual([['maya']]);
  });
});

test.each([
  ['Monday', 1, 2],
  ['Saturday', 6, 7],
  ['Sunday', 7, 1],
])('%s, ISO weekday %i, is scheduled as Expo weekday %i', async (_, isoWeekday, expected) => {
  await createExpoFixture().notifier.schedule({ ...REMINDER, weekdays: [isoWeekday] });
  expect(listRequests()[0].trigger).toMatchObject({ type: 'weekly', weekday: expected });
});

test('a request has the child id and a wall-clock trigger without a time zone', async () => {
  await createExpoFixture().notifier.schedule(REMINDER);
  expect(listRequests()).toEqual([
    {
      identifier: 'bedtime:daily',
      content: { title: 'Title', body: 'Body', sound: true, data: { childId: 'maya' } },
      trigger: { type: 'daily', hour: 19, minute: 30, channelId: 'reminders' },
    },
  ]);
});

test('cancel also dismisses a delivered notification', async () => {
  const { notifier, device } = createExpoFixture();
  device.deliveredIds.add('bedtime:daily').add('morning:daily');
  await notifier.cancel(['bedtime:daily']);
  expect([...device.deliveredIds]).toEqual(['morning:daily']);
});

test('5 children with 2 everyday reminders each use 10 daily triggers', async () => {
  const { notifier } = createExpoFixture({ status: 'granted' });
  const records = ['a', 'b', 'c', 'd', 'e'].map((id) =>
    buildRecord({ child: { id }, reminders: createReminderPair(id) }),
  );
  const store = await loadStore(createTestServices({ records, notifier }));

  await store.dispatch(reconcileNotifications());

  expect(listRequests().map(({ trigger }) => trigger.type)).toEqual(Array(10).fill('daily'));
});
