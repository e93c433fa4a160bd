import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/shared/AppText';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { selectEntitlement, selectLapseReason } from '../../../store/slices/entitlementSlice';
import { colors } from '../../../theme';
import { formatPlanDate } from '../planText';
import { CoverFan } from './CoverFan';

function getSubtitle(lapseReason, expiresAt) {
  if (lapseReason === null) {
    return 'Unlimited brushing for all your children';
  }
  const cause =
    lapseReason === 'expired'
      ? `Your yearly plan ended on ${formatPlanDate(expiresAt)}.`
      : 'Your purchase was refunded or couldn’t be confirmed.';
  return `${cause} Every star and sticker is still here.`;
}

export function OfferHero() {
  const { isCompact, contentWidth } = useLayoutSize();
  const lapseReason = useSelector(selectLapseReason);
  const { expiresAt } = useSelector(selectEntitlement);
  return (
    <>
      <CoverFan height={contentWidth * (isCompact ? 0.3 : 0.36)} />
      <View>
        <AppText variant="title" color={colors.textOnDark} align="center" role="heading">
          Unlock all of Brushwood
        </AppText>
        <AppText color={lapseReason ? colors.gold : colors.primaryTint} align="center">
          {getSubtitle(lapseReason, expiresAt)}
        </AppText>
      </View>
    </>
  );
}
