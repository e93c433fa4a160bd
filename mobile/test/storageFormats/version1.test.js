import { selectEntitlement } from '../../src/store/slices/entitlementSlice';
import { selectChildRecord } from '../../src/store/slices/familySlice';
import { selectSettings } from '../../src/store/slices/settingsSlice';
import { archiveOldSessions } from '../../src/store/thunks/maintenance';
import { createTestServices } from '../createTestServices';
import { createFakeStorage } from '../fakeStorage';
import { loadStore } from '../loadStore';
// What release 1.0.0 stores. Never edit it: every later release must open it whole.
import VALUES_BY_KEY from './version1.json';

let storage;
let store;

beforeEach(async () => {
  const entries = Object.entries(VALUES_BY_KEY).map(([key, value]) => [key, JSON.stringify(value)]);
  storage = createFakeStorage(Object.fromEntries(entries));
  store = await loadStore(createTestServices({ storage }));
});

test('a child record opens with every field', () => {
  expect(selectChildRecord(store.getState(), 'maya')).toMatchObject(
    VALUES_BY_KEY['brushwood:v1:child:maya'],
  );
});

test('settings open with every field', () => {
  expect(selectSettings(store.getState())).toMatchObject(VALUES_BY_KEY['brushwood:v1:settings']);
});

test('the entitlement opens with every field', () => {
  expect(selectEntitlement(store.getState())).toMatchObject(
    VALUES_BY_KEY['brushwood:v1:entitlement'],
  );
});

test('a checkpoint becomes a session', () => {
  expect(selectChildRecord(store.getState(), 'theo').recentSessions).toMatchObject([
    { actualSec: 45 },
  ]);
});

test('an archive of 2 sessions accepts 2 more', async () => {
  await store.dispatch(archiveOldSessions());
  expect(storage.readJson('brushwood:v1:sessions:maya:2027-01')).toHaveLength(4);
});
