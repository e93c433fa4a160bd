import { Button } from '../../../components/shared/Button';
import { Dialog } from '../../../components/shared/Dialog';
import { NOTICES_BY_OUTCOME } from '../notices';

/** Explains a purchase or restore that did not unlock. */
export function CheckoutDialog({ checkout }) {
  const notice = NOTICES_BY_OUTCOME[checkout.outcome];
  if (!notice) {
    return null;
  }
  const { canRetry, ...content } = notice;
  return (
    <Dialog isVisible onDismiss={checkout.dismissOutcome} {...content}>
      {canRetry && <Button label="Try again" icon="refresh" onPress={checkout.retryAction} />}
      <Button
        label={canRetry ? 'Not now' : 'OK'}
        variant={canRetry ? 'text' : 'primary'}
        onPress={checkout.dismissOutcome}
      />
    </Dialog>
  );
}
