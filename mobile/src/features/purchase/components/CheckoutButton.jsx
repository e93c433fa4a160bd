import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText, MaxFontScaleContext } from '../../../components/shared/AppText';
import { Button } from '../../../components/shared/Button';
import { Row } from '../../../components/shared/Row';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { colors, maxFontScales, radii, sizes } from '../../../theme';
import { describePlan } from '../planText';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

const STATUS_TEXTS = {
  waiting: 'Waiting for the store…',
  cancelled: 'Canceled. You weren’t charged.',
};

/** It does not scroll, so its text keeps the smaller scale limit. `product` is undefined while loading. */
export function CheckoutButton({ product, checkout }) {
  const plan = product && describePlan(product);
  const minHeight = sizes.childTarget * useLayoutSize().scale;
  useAnnouncement(STATUS_TEXTS[checkout.outcome]);
  return (
    <MaxFontScaleContext value={maxFontScales.child}>
      {plan && checkout.outcome !== 'waiting' ? (
        <Button
          label={plan.actionLabel}
          variant="gold"
          onPress={() => checkout.purchaseProduct(product.productId)}
        />
      ) : (
        <Row accessible aria-busy style={[styles.progress, { minHeight }]}>
          <ActivityIndicator color={colors.gold} />
          <AppText variant="label" color={colors.textOnDark}>
            {plan ? STATUS_TEXTS.waiting : 'Getting prices…'}
          </AppText>
        </Row>
      )}
      {checkout.outcome === 'cancelled' ? (
        <AppText role="alert" variant="smallBold" color={colors.gold} align="center">
          {STATUS_TEXTS.cancelled}
        </AppText>
      ) : (
        <AppText variant="small" color={colors.primaryTint} align="center">
          {plan?.billingNote ?? 'One purchase covers every child.'}
        </AppText>
      )}
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  progress: {
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
});
