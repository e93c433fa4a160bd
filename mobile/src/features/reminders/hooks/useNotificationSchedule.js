import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useForeground } from '../../../hooks/useAppStateChange';
import { listFamilyReminders, reconcileNotifications } from '../../../store/thunks/notifications';

/** Reconciles at launch, on foreground, and when a reminder, a name or the set of children changes. */
export function useNotificationSchedule() {
  const dispatch = useDispatch();
  const serializedReminders = useSelector((state) => JSON.stringify(listFamilyReminders(state)));
  useEffect(() => {
    dispatch(reconcileNotifications());
  }, [dispatch, serializedReminders]);
  useForeground(() => dispatch(reconcileNotifications()));
}
