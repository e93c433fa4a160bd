import { createTestServices } from '../../../test/createTestServices';
import { buildRecord, PROFILE } from '../../../test/factories';
import { loadStore } from '../../../test/loadStore';
import { buildReminder, buildSiblingRecord } from '../../../test/reminderFactories';
import { selectFreeSessionsLeft } from '../slices/entitlementSlice';
import { addChild } from './childRecords';
import { deleteChild, eraseAllData } from './deletion';
import { reconcileNotifications } from './notifications';

async function launchStore(services) {
  services.storage.shouldFailWrite = () => false;
  const store = await loadStore(services);
  await store.dispatch(reconcileNotifications());
  return store;
}

/** Each child has a record, an archive and a scheduled reminder, so storage holds 6 keys. */
async function launchSiblings() {
  const services = createTestServices({
    records: [buildRecord({ reminders: [buildReminder()] }), buildSiblingRecord()],
    entitlement: { freeSessionsUsed: 3 },
  });
  services.storage.entries.set('brushwood:v1:sessions:maya:2026-12', '[]');
  services.storage.entries.set('brushwood:v1:sessions:theo:2026-12', '[]');
  return { services, store: await launchStore(services) };
}

/** Dispatches `thunk` while every write after the first `writeCount` fails, as after a kill. */
async function interruptThunk({ services, store }, thunk, writeCount) {
  let remainingCount = writeCount;
  services.storage.shouldFailWrite = () => remainingCount-- <= 0;
  await Promise.allSettled([store.dispatch(thunk)]);
}

test.each([1, 2, 3, 4])(
  'a child deletion interrupted after %i of 4 writes is finished at launch',
  async (writeCount) => {
    const fixture = await launchSiblings();
    const { storage, notifier } = fixture.services;
    const otherEntries = [...storage.entries].filter(([key]) => !key.includes('maya'));

    await interruptThunk(fixture, deleteChild('maya'), writeCount);
    await launchStore(fixture.services);

    expect([...storage.entries]).toEqual(otherEntries);
    expect(await notifier.listScheduledIds()).toEqual(['theo-bedtime:daily']);
  },
);

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'an erase interrupted after %i of 8 writes is finished at launch',
  async (writeCount) => {
    const fixture = await launchSiblings();

    await interruptThunk(fixture, eraseAllData(), writeCount);
    await launchStore(fixture.services);

    expect(await fixture.services.storage.getAllKeys()).toEqual([]);
    expect(await fixture.services.notifier.listScheduledIds()).toEqual([]);
  },
);

test('an erase whose first write fails removes nothing', async () => {
  const fixture = await launchSiblings();
  const previousEntries = [...fixture.services.storage.entries];

  await interruptThunk(fixture, eraseAllData(), 0);
  await launchStore(fixture.services);

  expect([...fixture.services.storage.entries]).toEqual(previousEntries);
});

test('a child added after an unfinished erase survives the next launch', async () => {
  const fixture = await launchSiblings();
  await interruptThunk(fixture, eraseAllData(), 2);
  fixture.services.storage.shouldFailWrite = () => false;

  await fixture.store.dispatch(addChild('zoe', PROFILE));
  await launchStore(fixture.services);

  expect(await fixture.services.storage.getAllKeys()).toEqual(['brushwood:v1:child:zoe']);
});

test('deleting a child returns no free session', async () => {
  const { store } = await launchSiblings();
  await store.dispatch(deleteChild('maya'));
  expect(selectFreeSessionsLeft(store.getState())).toBe(2);
});
