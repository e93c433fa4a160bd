import { buildReminder } from '../../test/reminderFactories';
import { describeWeekdays, mergeReminders, toggleWeekday } from './reminders';

test.each([
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[6, 7], 'Weekends'],
  [[1, 3, 7], 'Mon, Wed, Sun'],
  [[], 'No days'],
])('weekdays %j are described as "%s"', (weekdays, expected) => {
  expect(describeWeekdays(weekdays)).toBe(expected);
});

test('toggleWeekday inserts an absent weekday in order', () => {
  expect(toggleWeekday([1, 7], 3)).toEqual([1, 3, 7]);
});

test('toggleWeekday removes a present weekday', () => {
  expect(toggleWeekday([1, 7], 1)).toEqual([7]);
});

test('mergeReminders replaces by id and sorts by time', () => {
  const reminders = [buildReminder({ id: 'a' }), buildReminder({ id: 'b', hour: 20 })];
  expect(mergeReminders(reminders, [buildReminder({ id: 'b', minute: 15 })])).toMatchObject([
    { id: 'b', hour: 19, minute: 15 },
    { id: 'a', hour: 19, minute: 30 },
  ]);
});
