import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { CoverIllustration } from './Illustration';

/** A wrapped gift, and how to earn it. */
export function StickerHint({ title }) {
  return (
    <Card accessible style={styles.card}>
      <View style={styles.gift}>
        <CoverIllustration imageKey="icons/gift-common-box" />
        <CoverIllustration imageKey="icons/gift-common-lid" />
      </View>
      <View style={styles.details}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="small" color={colors.textSecondary}>
          Brush to the end for 3 stars and a sticker.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  gift: { width: 80, height: 80 },
  details: { flex: 1 },
});
