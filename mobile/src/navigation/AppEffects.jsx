import { useClockRefresh } from '../features/launch/hooks/useClockRefresh';
import { useVolumeSetting } from '../features/launch/hooks/useVolumeSetting';

/** Runs the app-wide effects in a leaf component, so that their state re-renders no screen. */
export function AppEffects() {
  useClockRefresh();
  useVolumeSetting();
  return null;
}
