import { getHours } from 'date-fns/getHours';

import { countDaysBetween, getLocalDate, isNextDate } from './dates';
import { clampNumber } from './numbers';

export const METER_MAX = 100;
const INITIAL_MOOD = 70;
const INITIAL_ENERGY = 50;
const MOOD_PER_SESSION = 15;
const MOOD_LOSS_PER_SKIPPED_DATE = 10;
const ENERGY_LOSS_PER_DATE = 20;
const BEDTIME_START_HOUR = 18;
const BEDTIME_END_HOUR = 5;
// Time zones span 26 hours, so travel moves the local date back by at most 2 days.
const MAX_TIME_ZONE_SHIFT_DAYS = 2;

export function changeMeter(value, change) {
  return clampNumber(value + change, 0, METER_MAX);
}

export function createCompanion(nowMs) {
  const today = getLocalDate(nowMs);
  return {
    mood: INITIAL_MOOD,
    energy: INITIAL_ENERGY,
    lastFedAt: null,
    lastUpdatedAt: nowMs,
    creationDate: today,
    nextDecayDate: today,
  };
}

export function raiseMoodForSession(companion, nowMs) {
  return {
    ...companion,
    mood: changeMeter(companion.mood, MOOD_PER_SESSION),
    lastUpdatedAt: nowMs,
  };
}

/**
 * Applies the decay of each date from `companion.nextDecayDate` to the day before `today`.
 * Returns the same object when there is no such date.
 */
export function decayCompanion(companion, { sessions, today, nowMs, isBrushingBlocked }) {
  const dateCount = countDaysBetween(companion.nextDecayDate, today);
  if (dateCount <= 0) {
    return companion;
  }
  const advancedCompanion = { ...companion, nextDecayDate: today, lastUpdatedAt: nowMs };
  if (isBrushingBlocked) {
    return advancedCompanion;
  }
  const brushedDates = sessions
    .filter(({ completed }) => completed)
    .map(({ localDate }) => localDate);
  const exemptDates = new Set(
    [companion.creationDate, ...brushedDates].filter(
      (date) => date >= companion.nextDecayDate && date < today,
    ),
  );
  const skippedDateCount = dateCount - exemptDates.size;
  return {
    ...advancedCompanion,
    mood: changeMeter(companion.mood, -MOOD_LOSS_PER_SKIPPED_DATE * skippedDateCount),
    energy: changeMeter(companion.energy, -ENERGY_LOSS_PER_DATE * dateCount),
  };
}

/**
 * Sessions on two consecutive dates, both long before `nextDecayDate`, show that it came from a
 * clock set in the future. Decay then resumes from `sessionDate`.
 */
export function repairDecayDate(companion, sessionDate, previousSessionDate) {
  const isFutureDate =
    isNextDate(previousSessionDate, sessionDate) &&
    countDaysBetween(sessionDate, companion.nextDecayDate) > MAX_TIME_ZONE_SHIFT_DAYS;
  return isFutureDate ? { ...companion, nextDecayDate: sessionDate } : companion;
}

/** Bedtime lasts from a completed session that started at 18:00 or later until 05:00. */
export function isBedtime(sessions, nowMs) {
  const session = sessions.findLast(({ completed }) => completed);
  if (!session || getHours(session.startedAt) < BEDTIME_START_HOUR) {
    return false;
  }
  const dayCount = countDaysBetween(session.localDate, getLocalDate(nowMs));
  const hour = getHours(nowMs);
  return (
    (dayCount === 0 && hour >= BEDTIME_START_HOUR) || (dayCount === 1 && hour < BEDTIME_END_HOUR)
  );
}
