export const LIFETIME_PRODUCT_ID = 'brushwood.lifetime';
export const YEARLY_PRODUCT_ID = 'brushwood.yearly';

export const PRODUCT_IDS = [LIFETIME_PRODUCT_ID, YEARLY_PRODUCT_ID];

/** Returns the offer at the regular price, or undefined. Only Play's promotions have an `offerId`. */
export function findRegularOffer(offers) {
  return offers.find(({ offerId }) => !offerId);
}
