import { shiftDate } from './dates';
import { createRange, sumNumbers } from './numbers';

export const CHART_DAY_COUNT = 14;
const MAX_AXIS_INTERVAL_COUNT = 4;
const MIN_AXIS_MINUTES = 2;

function listSessionsInWindow(sessions, today, dayCount) {
  const firstDate = shiftDate(today, 1 - dayCount);
  return sessions.filter(({ localDate }) => localDate >= firstDate && localDate <= today);
}

function countCompletedSessions(sessions) {
  return sessions.filter(({ completed }) => completed).length;
}

function sumSessionSec(sessions) {
  return sumNumbers(sessions.map(({ actualSec }) => actualSec));
}

/** Counts cover completed sessions. `averageSec` covers every session of 30 days, or is null. */
export function summarizeSessions(sessions, today) {
  const monthSessions = listSessionsInWindow(sessions, today, 30);
  return {
    weekSessionCount: countCompletedSessions(listSessionsInWindow(sessions, today, 7)),
    monthSessionCount: countCompletedSessions(monthSessions),
    averageSec:
      monthSessions.length > 0
        ? Math.round(sumSessionSec(monthSessions) / monthSessions.length)
        : null,
  };
}

/** Returns `{ localDate, sessions }` for each charted date, ending with `today`. */
export function listChartDays(sessions, today) {
  return createRange(1 - CHART_DAY_COUNT, 0).map((dayOffset) => {
    const localDate = shiftDate(today, dayOffset);
    return { localDate, sessions: sessions.filter((session) => session.localDate === localDate) };
  });
}

/** Returns evenly spaced whole minutes, from 0 to at least the longest day of `chartDays`. */
export function listAxisMinutes(chartDays) {
  const dayMinutes = chartDays.map(({ sessions }) => sumSessionSec(sessions) / 60);
  const maxMinutes = Math.max(MIN_AXIS_MINUTES, ...dayMinutes);
  const stepMinutes = Math.ceil(maxMinutes / MAX_AXIS_INTERVAL_COUNT);
  return createRange(0, Math.ceil(maxMinutes / stepMinutes)).map((index) => index * stepMinutes);
}

/** Returns 'morning', 'evening' or 'unfinished'. */
export function getSessionSeries({ completed, slot }) {
  return completed ? slot : 'unfinished';
}
