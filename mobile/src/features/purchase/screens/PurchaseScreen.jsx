import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectHasUnlimitedAccess } from '../../../store/slices/entitlementSlice';
import { OfferView } from '../components/OfferView';
import { OwnedView } from '../components/OwnedView';

/** Follows the saved entitlement, so a late success or an approval also replaces the offer. */
export function PurchaseScreen() {
  const isUnlocked = useSelector(selectHasUnlimitedAccess);
  const [wasUnlockedAtMount] = useState(isUnlocked);
  return isUnlocked ? <OwnedView isNewlyUnlocked={!wasUnlockedAtMount} /> : <OfferView />;
}
