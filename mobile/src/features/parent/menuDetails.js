import { formatClockTime } from '../../domain/clockTime';
import { formatCount, formatList } from '../../domain/text';
import { countFreeSessionsLeft, hasUnlimitedAccess } from '../../domain/trial';

export function describeChildren(records) {
  return formatList(records.map(({ child }) => child.name)) || 'None yet';
}

export function describeReminders(reminders, permission, is24Hour) {
  const times = reminders
    .filter(({ enabled }) => enabled)
    .map((reminder) => formatClockTime(reminder, is24Hour));
  if (times.length > 0 && permission?.granted === false) {
    return 'Needs notification permission';
  }
  return formatList([...new Set(times)]) || 'Off';
}

export function describeEntitlement(entitlement, nowMs) {
  if (hasUnlimitedAccess(entitlement, nowMs)) {
    return entitlement.kind === 'lifetime' ? 'Yours for good' : 'Yearly plan';
  }
  const trialText = `${formatCount(countFreeSessionsLeft(entitlement), 'free brush', 'free brushes')} left`;
  return entitlement.kind === 'yearly' ? `Yearly plan ended, ${trialText}` : trialText;
}
