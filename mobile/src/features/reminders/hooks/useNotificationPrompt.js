import { useDispatch } from 'react-redux';

import { useSystemPrompt } from '../../../hooks/useSystemPrompt';
import { requestNotificationPermission } from '../../../store/thunks/notifications';

/** Returns `requestPermission()`, during which the parent gate stays open. */
export function useNotificationPrompt() {
  const dispatch = useDispatch();
  const runSystemPrompt = useSystemPrompt();
  return () => runSystemPrompt(() => dispatch(requestNotificationPermission()));
}
