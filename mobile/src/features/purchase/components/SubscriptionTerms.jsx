import { AppText } from '../../../components/shared/AppText';
import { YEARLY_PRODUCT_ID } from '../../../domain/products';
import { colors } from '../../../theme';
import { STORE_DETAILS } from '../storeDetails';

export function SubscriptionTerms({ products }) {
  const yearlyProduct = products.find(({ productId }) => productId === YEARLY_PRODUCT_ID);
  if (!yearlyProduct) {
    return null;
  }
  return (
    <AppText variant="small" color={colors.primaryTint} align="center">
      Brushwood Yearly is a one-year subscription. {yearlyProduct.displayPrice} is charged to your{' '}
      {STORE_DETAILS.accountName} when you confirm, and again each year unless you cancel at least
      24 hours before it renews. Cancel anytime in that account’s subscription settings.
    </AppText>
  );
}
