import { createTestServices } from '../../../test/createTestServices';
import { buildRecord } from '../../../test/factories';
import { loadStore } from '../../../test/loadStore';
import { buildReminder } from '../../../test/reminderFactories';
import { createRange } from '../../domain/numbers';
import { selectChildRecord } from '../slices/familySlice';
import { saveReminders } from './reminders';

/** Maya has no reminder, and her sibling uses 63 notifications. */
function loadNearlyFullStore() {
  const reminders = createRange(1, 63).map((number) => buildReminder({ id: `theo-${number}` }));
  const records = [buildRecord(), buildRecord({ child: { id: 'theo' }, reminders })];
  return loadStore(createTestServices({ records }));
}

test.each([
  ['the 64th notification is accepted', {}, false, 1],
  ['the 65th notification is refused', { weekdays: [1, 2] }, true, 0],
  ['a disabled reminder does not count', { weekdays: [1, 2], enabled: false }, false, 1],
])('%s', async (_, fields, isOverLimit, expectedCount) => {
  const store = await loadNearlyFullStore();
  const result = await store.dispatch(saveReminders('maya', [buildReminder(fields)]));
  expect(result).toEqual({ isOverLimit });
  expect(selectChildRecord(store.getState(), 'maya').reminders).toHaveLength(expectedCount);
});

test('concurrent saves cannot exceed the limit together', async () => {
  const store = await loadNearlyFullStore();
  const results = await Promise.all(
    ['first', 'second'].map((id) => store.dispatch(saveReminders('maya', [buildReminder({ id })]))),
  );
  expect(results).toEqual([{ isOverLimit: false }, { isOverLimit: true }]);
});

test('a reminder without a weekday is rejected', async () => {
  const store = await loadStore(createTestServices());
  const result = store.dispatch(saveReminders('maya', [buildReminder({ weekdays: [] })]));
  await expect(result).rejects.toThrow('Choose at least one day.');
});
