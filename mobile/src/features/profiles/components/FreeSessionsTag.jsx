import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Tag } from '../../../components/shared/Tag';
import { formatCount } from '../../../domain/text';
import {
  selectFreeSessionsLeft,
  selectHasUnlimitedAccess,
} from '../../../store/slices/entitlementSlice';
import { colors, spacing } from '../../../theme';

export function FreeSessionsTag() {
  const hasUnlimitedAccess = useSelector(selectHasUnlimitedAccess);
  const freeSessionsLeft = useSelector(selectFreeSessionsLeft);
  if (hasUnlimitedAccess) {
    return null;
  }
  return (
    <Tag
      icon="gift"
      label={`${formatCount(freeSessionsLeft, 'free brush', 'free brushes')} left`}
      backgroundColor={colors.card}
      style={styles.tag}
    />
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'center', paddingVertical: spacing.sm },
});
