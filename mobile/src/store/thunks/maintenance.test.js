import { createTestServices } from '../../../test/createTestServices';
import {
  addSessions,
  buildRecord,
  buildSnapshot,
  listTwiceDailySessions,
} from '../../../test/factories';
import { loadStore } from '../../../test/loadStore';
import { setLocalTime } from '../../../test/time';
import { archiveOldSessions, refreshToday } from './maintenance';
import { finishSession, saveCheckpoint } from './sessions';

const CHILD_KEY = 'brushwood:v1:child:maya';
const JANUARY_KEY = 'brushwood:v1:sessions:maya:2027-01';

describe('archiving 120 sessions from 1 January', () => {
  let services;
  let store;

  beforeEach(async () => {
    services = createTestServices({
      records: [addSessions(buildRecord(), listTwiceDailySessions('2027-01-01', 60))],
    });
    store = await loadStore(services);
  });

  test('moves all but the latest 90 to their month', async () => {
    await store.dispatch(archiveOldSessions());

    expect(services.storage.readJson(JANUARY_KEY)).toHaveLength(30);
    expect(services.storage.readJson(CHILD_KEY).recentSessions).toHaveLength(90);
  });

  test('stores each session once when it is interrupted and repeated', async () => {
    services.storage.shouldFailWrite = (key) => key === CHILD_KEY;
    await store.dispatch(archiveOldSessions());
    services.storage.shouldFailWrite = () => false;

    await store.dispatch(archiveOldSessions());

    expect(services.storage.readJson(JANUARY_KEY)).toHaveLength(30);
  });

  test('keeps both an unreadable archive and the sessions meant for it', async () => {
    services.storage.entries.set(JANUARY_KEY, '[{');

    await store.dispatch(archiveOldSessions());

    expect(services.storage.entries.get(JANUARY_KEY)).toBe('[{');
    expect(services.storage.readJson(CHILD_KEY).recentSessions).toHaveLength(120);
  });

  test('leaves archives that the next launch does not read', async () => {
    await store.dispatch(archiveOldSessions());
    const getItem = jest.spyOn(services.storage, 'getItem');

    await loadStore(services);

    expect(getItem).not.toHaveBeenCalledWith(JANUARY_KEY);
  });
});

test('midnight during a session does not count its date as skipped', async () => {
  const services = createTestServices();
  const store = await loadStore(services);
  const startedAt = '2027-03-11T23:59:30';
  await store.dispatch(saveCheckpoint(buildSnapshot(buildRecord(), { startedAt, actualSec: 0 })));

  setLocalTime('2027-03-12T00:00:00');
  await store.dispatch(refreshToday());
  await store.dispatch(finishSession(buildSnapshot(buildRecord(), { startedAt })));
  await store.dispatch(refreshToday());

  expect(services.storage.readJson(CHILD_KEY).companion.mood).toBe(85);
});

test.each([
  [4, { mood: 50, energy: 0 }],
  [5, { mood: 70, energy: 50 }],
])(
  'with %i free sessions used, three dates leave the companion at %j',
  async (freeSessionsUsed, expectedMeters) => {
    const services = createTestServices({ entitlement: { freeSessionsUsed } });
    setLocalTime('2027-03-13T08:00');
    await loadStore(services);
    expect(services.storage.readJson(CHILD_KEY).companion).toMatchObject(expectedMeters);
  },
);
