export const LIFETIME_PRODUCT_ID = 'brushwood.lifetime';
export const YEARLY_PRODUCT_ID = 'brushwood.yearly';

export const KINDS_BY_PRODUCT_ID = {
  [LIFETIME_PRODUCT_ID]: 'lifetime',
  [YEARLY_PRODUCT_ID]: 'yearly',
};

/** Returns the offer at the regular price, or undefined. Only Play's promotions have an `offerId`. */
export function findRegularOffer(offers) {
  return offers.find(({ offerId }) => !offerId);
}
