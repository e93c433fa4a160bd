import { AppText, MaxFontScaleContext } from '../../../components/shared/AppText';
import { Button } from '../../../components/shared/Button';
import { colors, maxFontScales } from '../../../theme';
import { describePlan } from '../planText';

const LOADING_TEXT = { actionLabel: 'Unlock', billingNote: 'One purchase covers every child.' };

/** It does not scroll, so its text keeps the smaller scale limit. `product` is undefined while loading. */
export function CheckoutButton({ product, checkout }) {
  const { actionLabel, billingNote } = product ? describePlan(product) : LOADING_TEXT;
  const isCancelled = checkout.outcome === 'cancelled';
  return (
    <MaxFontScaleContext value={maxFontScales.child}>
      {isCancelled && (
        <AppText role="alert" variant="bodyBold" color={colors.gold} align="center">
          Canceled. You weren’t charged.
        </AppText>
      )}
      <Button
        label={actionLabel}
        variant="gold"
        isLoading={checkout.runningAction === 'purchase'}
        disabled={!product || checkout.runningAction !== null}
        onPress={() => checkout.purchaseProduct(product.productId)}
      />
      <AppText variant="small" color={colors.primaryTint} align="center">
        {billingNote}
      </AppText>
    </MaxFontScaleContext>
  );
}
