import { shiftDate } from './dates';

// The dashboard's longest window.
const RETAINED_DAY_COUNT = 30;
// Retained at any age, so that a clock briefly set in the future cannot empty the dashboard.
const RETAINED_SESSION_COUNT = 90;

/** Returns the sessions that can leave the child record, as a Map from 'yyyy-MM' to sessions. */
export function groupArchivableSessions(recentSessions, today) {
  const firstRetainedDate = shiftDate(today, -RETAINED_DAY_COUNT);
  const sessionsByMonth = new Map();
  for (const session of recentSessions.slice(0, -RETAINED_SESSION_COUNT)) {
    if (session.localDate < firstRetainedDate) {
      const month = session.localDate.slice(0, 'yyyy-MM'.length);
      sessionsByMonth.set(month, [...(sessionsByMonth.get(month) ?? []), session]);
    }
  }
  return sessionsByMonth;
}

export function excludeSessions(sessions, excludedSessions) {
  const excludedIds = new Set(excludedSessions.map(({ id }) => id));
  return sessions.filter(({ id }) => !excludedIds.has(id));
}
