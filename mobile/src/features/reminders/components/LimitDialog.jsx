import { Button } from '../../../components/shared/Button';
import { Dialog } from '../../../components/shared/Dialog';
import { MAX_NOTIFICATION_COUNT } from '../../../domain/reminders';

export function LimitDialog({ isVisible, onDismiss }) {
  return (
    <Dialog
      isVisible={isVisible}
      onDismiss={onDismiss}
      imageKey="spots/reminders"
      title="Too many reminders"
      message={`Brushwood can schedule ${MAX_NOTIFICATION_COUNT} alerts. To make room, turn a reminder off, or set it to every day so that it counts as one.`}
    >
      <Button label="OK" onPress={onDismiss} />
    </Dialog>
  );
}
