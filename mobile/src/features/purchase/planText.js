import { YEARLY_PRODUCT_ID } from '../../domain/products';

const MONTHS_PER_YEAR = 12;

export function formatPlanDate(timestampMs) {
  return new Date(timestampMs).toLocaleDateString('en-US', { dateStyle: 'long' });
}

export function describePlan({ productId, displayPrice, price, currencyCode }) {
  if (productId !== YEARLY_PRODUCT_ID) {
    return {
      name: 'Lifetime',
      detail: 'Yours for good',
      period: 'one time',
      highlight: 'No subscription',
      actionLabel: `Unlock for ${displayPrice}`,
      billingNote: 'One payment. Nothing renews.',
    };
  }
  const monthlyPrice = (price / MONTHS_PER_YEAR).toLocaleString(undefined, {
    style: 'currency',
    currency: currencyCode,
  });
  return {
    name: 'Yearly',
    detail: `About ${monthlyPrice} a month`,
    period: 'per year',
    actionLabel: `Subscribe for ${displayPrice} a year`,
    billingNote: 'Renews every year until you cancel.',
  };
}
