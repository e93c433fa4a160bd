import { countDaysBetween } from '../../domain/dates';
import { formatDuration } from '../../domain/duration';
import { getSessionSeries } from '../../domain/statistics';
import { colors } from '../../theme';

/** Unfinished sessions are hollow, so that color is not the only cue. */
export const SERIES = {
  morning: { label: 'Morning', markStyle: { backgroundColor: colors.gold } },
  evening: { label: 'Evening', markStyle: { backgroundColor: colors.primaryLight } },
  unfinished: {
    label: 'Unfinished',
    markStyle: { backgroundColor: colors.card, borderWidth: 2, borderColor: colors.outline },
  },
};

const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];

// Date parses 'yyyy-MM-dd' as midnight UTC, so these formats use that time zone.
const createDateFormat = (options) =>
  new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });
const DAY_FORMAT = createDateFormat({ weekday: 'short', month: 'short', day: 'numeric' });
const WEEKDAY_INITIAL_FORMAT = createDateFormat({ weekday: 'narrow' });

export function formatDay(localDate, today) {
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(localDate, today)] ?? DAY_FORMAT.format(new Date(localDate))
  );
}

export function formatWeekdayInitial(localDate) {
  return WEEKDAY_INITIAL_FORMAT.format(new Date(localDate));
}

export function describeDaySessions(sessions) {
  const descriptions = sessions.map(
    (session) => `${SERIES[getSessionSeries(session)].label} ${formatDuration(session.actualSec)}`,
  );
  return descriptions.join(', ') || 'No brushing';
}
