import { useDispatch, useSelector } from 'react-redux';

import { PermissionBanner } from '../../../components/shared/PermissionBanner';
import { WarningBanner } from '../../../components/shared/WarningBanner';
import {
  selectHasSchedulingFailed,
  selectNotificationPermission,
} from '../../../store/slices/notificationsSlice';
import { reconcileNotifications } from '../../../store/thunks/notifications';
import { useNotificationPrompt } from '../hooks/useNotificationPrompt';

/** Says why reminders would not appear. Before the first reminder, an unasked permission is normal. */
export function NotificationBanner({ hasReminders }) {
  const dispatch = useDispatch();
  const permission = useSelector(selectNotificationPermission);
  const hasSchedulingFailed = useSelector(selectHasSchedulingFailed);
  const requestPermission = useNotificationPrompt();

  if (permission?.granted === false && (hasReminders || !permission.canAskAgain)) {
    return (
      <PermissionBanner
        icon="bell-off"
        title="Notifications are off"
        message="Your reminders are kept, and will start as soon as you allow notifications."
        canAskAgain={permission.canAskAgain}
        requestLabel="Allow notifications"
        onRequest={requestPermission}
      />
    );
  }
  return (
    hasSchedulingFailed && (
      <WarningBanner
        icon="bell-alert"
        title="Reminders may not appear"
        message="They are saved, but this device didn’t schedule them."
        actionLabel="Try again"
        onAction={() => dispatch(reconcileNotifications())}
      />
    )
  );
}
