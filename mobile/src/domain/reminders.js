import { z } from 'zod';

import { getSlotOfHour } from './dates';

/** iOS silently drops pending notifications beyond this count. */
export const MAX_NOTIFICATION_COUNT = 64;
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MORNING_TIME = { hour: 7, minute: 30 };
const BEDTIME = { hour: 19, minute: 30 };

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
const WEEKDAY_SET_NAMES = {
  '': 'No days',
  '1,2,3,4,5,6,7': 'Every day',
  '1,2,3,4,5': 'Weekdays',
  '6,7': 'Weekends',
};

/** `weekdays` are ascending ISO numbers: 1 is Monday. `hour` and `minute` have no time zone. */
export const reminderSchema = z.strictObject({
  id: z.string(),
  hour: z.number().int().min(0).max(23),
  minute: z.number().int().min(0).max(59),
  weekdays: z.array(z.number().int().min(1).max(7)).min(1, 'Choose at least one day.'),
  enabled: z.boolean(),
});

export function createDailyReminder(id, time = BEDTIME) {
  return { id, ...time, weekdays: ALL_WEEKDAYS, enabled: true };
}

/** The ids are fixed per child, so adding the pair twice adds it once. */
export function createReminderPair(childId) {
  return [
    createDailyReminder(`${childId}-morning`, MORNING_TIME),
    createDailyReminder(`${childId}-bedtime`, BEDTIME),
  ];
}

/** Adds `savedReminders`, replaces those with the same ids, and sorts by time of day. */
export function mergeReminders(reminders, savedReminders) {
  const savedIds = savedReminders.map(({ id }) => id);
  return [...reminders.filter(({ id }) => !savedIds.includes(id)), ...savedReminders].sort(
    (first, second) => first.hour - second.hour || first.minute - second.minute,
  );
}

/**
 * Returns `{ id, weekday }` for each repeating notification that `reminder` needs. A null `weekday`
 * repeats daily. The ids are derived, so scheduling needs no storage write.
 */
export function listNotifications(reminder) {
  if (!reminder.enabled) {
    return [];
  }
  const weekdays = reminder.weekdays.length === ALL_WEEKDAYS.length ? [null] : reminder.weekdays;
  return weekdays.map((weekday) => ({ id: `${reminder.id}:${weekday ?? 'daily'}`, weekday }));
}

/** Returns the argument of Notifier.schedule. */
export function addNotificationContent(reminder, child) {
  const body =
    getSlotOfHour(reminder.hour) === 'morning'
      ? 'Your Brushwood buddy is ready for a sparkling day.'
      : 'Your Brushwood buddy has a story waiting.';
  return { ...reminder, childId: child.id, title: `Time to brush, ${child.name}!`, body };
}

export function getWeekdayName(weekday) {
  return WEEKDAY_NAMES[weekday - 1];
}

export function abbreviateWeekday(weekday) {
  return getWeekdayName(weekday).slice(0, 3);
}

export function toggleWeekday(weekdays, toggledWeekday) {
  return ALL_WEEKDAYS.filter(
    (weekday) => weekdays.includes(weekday) !== (weekday === toggledWeekday),
  );
}

export function describeWeekdays(weekdays) {
  return WEEKDAY_SET_NAMES[weekdays.join()] ?? weekdays.map(abbreviateWeekday).join(', ');
}
