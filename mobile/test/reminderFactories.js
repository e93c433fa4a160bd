import { createDailyReminder } from '../src/domain/reminders';
import { buildRecord } from './factories';

/** Returns an enabled reminder for 19:30 every day, with id 'bedtime'. */
export function buildReminder(fields) {
  return { ...createDailyReminder('bedtime'), ...fields };
}

/** Returns Maya's brother Theo, whose one reminder has id 'theo-bedtime'. */
export function buildSiblingRecord() {
  return buildRecord({
    child: { id: 'theo', name: 'Theo' },
    reminders: [buildReminder({ id: 'theo-bedtime' })],
  });
}
