import { createTestServices } from '../../../test/createTestServices';
import { buildRecord, buildSnapshot } from '../../../test/factories';
import { loadStore } from '../../../test/loadStore';
import { StorageWriteError } from '../../services/storage/errors';
import { selectFreeSessionsLeft } from '../slices/entitlementSlice';
import { selectChildRecord } from '../slices/familySlice';
import { finishSession, saveCheckpoint } from './sessions';

const CHILD_KEY = 'brushwood:v1:child:maya';
const COMPLETED = buildSnapshot(buildRecord());
const AT_45_SEC = buildSnapshot(buildRecord(), { actualSec: 45 });

let services;
let store;

beforeEach(async () => {
  services = createTestServices();
  store = await loadStore(services);
});

test('a completed session writes the child record once, then the entitlement', async () => {
  await store.dispatch(finishSession(COMPLETED));
  expect(services.storage.writtenKeys).toEqual([CHILD_KEY, 'brushwood:v1:entitlement']);
});

test('finishing one session twice rewards it once', async () => {
  await Promise.all([
    store.dispatch(finishSession(COMPLETED)),
    store.dispatch(finishSession(COMPLETED)),
  ]);
  expect(services.storage.readJson(CHILD_KEY).child.stars).toBe(3);
});

test.each([
  ['completed', 4, COMPLETED],
  ['unfinished', 5, AT_45_SEC],
])('one %s session leaves %i free sessions', async (_, expectedCount, snapshot) => {
  await store.dispatch(finishSession(snapshot));
  expect(selectFreeSessionsLeft(store.getState())).toBe(expectedCount);
});

test('siblings share the free sessions', async () => {
  const records = [buildRecord(), buildRecord({ child: { id: 'theo' } })];
  const { dispatch, getState } = await loadStore(createTestServices({ records }));
  await Promise.all(records.map((record) => dispatch(finishSession(buildSnapshot(record)))));
  expect(selectFreeSessionsLeft(getState())).toBe(3);
});

test('a failed entitlement write does not fail the session', async () => {
  services.storage.shouldFailWrite = (key) => key === 'brushwood:v1:entitlement';
  expect(await store.dispatch(finishSession(COMPLETED))).toMatchObject({ starCount: 3 });
});

test('a failed write keeps the previous state', async () => {
  services.storage.shouldFailWrite = () => true;

  await expect(store.dispatch(finishSession(COMPLETED))).rejects.toThrow(StorageWriteError);

  expect(selectChildRecord(store.getState(), 'maya').child.stars).toBe(0);
});

test('the launch after a kill saves the session from its checkpoint', async () => {
  await store.dispatch(saveCheckpoint(AT_45_SEC));

  await loadStore(services);

  expect(services.storage.readJson(CHILD_KEY)).toMatchObject({
    child: { stars: 1, xp: 0 },
    checkpoint: null,
    recentSessions: [{ actualSec: 45, completed: false }],
  });
});

test('a checkpoint that arrives after its session ended is ignored', async () => {
  await store.dispatch(finishSession(COMPLETED));
  await store.dispatch(saveCheckpoint(AT_45_SEC));
  expect(services.storage.readJson(CHILD_KEY).checkpoint).toBeNull();
});

test('a new session first saves the checkpoint of an abandoned one', async () => {
  await store.dispatch(saveCheckpoint(AT_45_SEC));
  await store.dispatch(
    saveCheckpoint(buildSnapshot(buildRecord(), { startedAt: '2027-03-10T09:00', actualSec: 0 })),
  );
  expect(services.storage.readJson(CHILD_KEY).child.stars).toBe(1);
});
