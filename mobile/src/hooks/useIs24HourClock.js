import { getCalendars } from 'expo-localization';
import { useState } from 'react';

import { useForeground } from './useAppStateChange';

const readIs24Hour = () => getCalendars()[0].uses24hourClock === true;

/** Follows the phone's 12- or 24-hour setting, which is read again on foreground. */
export function useIs24HourClock() {
  const [is24Hour, setIs24Hour] = useState(readIs24Hour);
  useForeground(() => setIs24Hour(readIs24Hour()));
  return is24Hour;
}
