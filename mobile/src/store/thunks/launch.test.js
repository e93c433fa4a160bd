import { createTestServices } from '../../../test/createTestServices';
import { buildRecord } from '../../../test/factories';
import { loadStore } from '../../../test/loadStore';
import { setLocalTime } from '../../../test/time';
import { selectChildRecords, selectUnreadableChildIds } from '../slices/familySlice';
import { selectSettings } from '../slices/settingsSlice';

const THEO = buildRecord({ child: { id: 'theo' } });

describe.each([
  ['truncated JSON', 'brushwood:v1:child:theo', '{"child":'],
  ['an unknown field', 'brushwood:v1:child:theo', JSON.stringify({ ...THEO, pets: [] })],
  ['a newer format', 'brushwood:v2:child:theo', JSON.stringify(THEO)],
])('a child record with %s', (_, key, value) => {
  let services;

  beforeEach(() => {
    services = createTestServices();
    services.storage.entries.set(key, value);
  });

  test('is reported as unreadable while the other child opens', async () => {
    const state = (await loadStore(services)).getState();

    expect(selectUnreadableChildIds(state)).toEqual(['theo']);
    expect(selectChildRecords(state).map(({ child }) => child.id)).toEqual(['maya']);
  });

  test('is not overwritten on a later date', async () => {
    setLocalTime('2027-04-01T08:00');
    await loadStore(services);
    expect(services.storage.entries.get(key)).toBe(value);
  });
});

test('unreadable settings take their defaults', async () => {
  const services = createTestServices();
  services.storage.entries.set('brushwood:v1:settings', '{"volume":"loud"}');

  const store = await loadStore(services);

  expect(selectSettings(store.getState()).volume).toBe(1);
});
