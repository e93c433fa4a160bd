import { useClockRefresh } from '../features/launch/hooks/useClockRefresh';
import { useVolumeSetting } from '../features/launch/hooks/useVolumeSetting';
import { useBillingConnection } from '../features/purchase/hooks/useBillingConnection';
import { useNotificationSchedule } from '../features/reminders/hooks/useNotificationSchedule';
import { useNotificationTaps } from '../features/reminders/hooks/useNotificationTaps';

/** Runs the app-wide effects in a leaf component, so that their state re-renders no screen. */
export function AppEffects() {
  useClockRefresh();
  useVolumeSetting();
  useNotificationSchedule();
  useNotificationTaps();
  useBillingConnection();
  return null;
}
