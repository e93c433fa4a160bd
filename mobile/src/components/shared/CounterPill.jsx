import { StyleSheet } from 'react-native';

import { formatCount } from '../../domain/text';
import { colors, radii, shadows, spacing } from '../../theme';
import { AppText } from './AppText';
import { InlineIllustration } from './Illustration';
import { Row } from './Row';

/** A picture and a number. `label` is the whole text for screen readers, such as "3 stars". */
export function CounterPill({ imageKey, count, label }) {
  return (
    <Row accessible aria-label={label} gap={spacing.xs} style={styles.pill}>
      <InlineIllustration imageKey={imageKey} size={28} />
      <AppText variant="heading">{count}</AppText>
    </Row>
  );
}

export function StarCounter({ starCount }) {
  return (
    <CounterPill imageKey="icons/star" count={starCount} label={formatCount(starCount, 'star')} />
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingVertical: 10,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
