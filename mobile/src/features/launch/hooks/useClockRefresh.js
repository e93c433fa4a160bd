import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useForeground } from '../../../hooks/useAppStateChange';
import { useTimeout } from '../../../hooks/useTimeout';
import { selectNowMs, selectToday } from '../../../store/slices/clockSlice';
import { archiveOldSessions, refreshToday } from '../../../store/thunks/maintenance';

// In the hour that daylight saving repeats, startOfHour can return its first occurrence.
const REPEATED_HOUR_DELAY_MS = 60_000;

/** Refreshes "today" on foreground and on every hour, which includes midnight. */
export function useClockRefresh() {
  const dispatch = useDispatch();
  const nowMs = useSelector(selectNowMs);
  const today = useSelector(selectToday);
  const nextHourDelayMs = addHours(startOfHour(nowMs), 1) - nowMs;
  const refreshClock = () => dispatch(refreshToday());

  useForeground(refreshClock);
  useTimeout(refreshClock, nextHourDelayMs > 0 ? nextHourDelayMs : REPEATED_HOUR_DELAY_MS, nowMs);
  useEffect(() => {
    dispatch(archiveOldSessions());
  }, [dispatch, today]);
}
