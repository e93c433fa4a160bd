import { StyleSheet, View } from 'react-native';

import { AppText, MaxFontScaleContext } from '../../../components/shared/AppText';
import { CheckMark } from '../../../components/shared/CheckMark';
import { Row } from '../../../components/shared/Row';
import { Tag } from '../../../components/shared/Tag';
import { Touchable } from '../../../components/shared/Touchable';
import { colors, maxFontScales, radii, spacing } from '../../../theme';
import { describePlan } from '../planText';

export function PlanCard({ product, isSelected, ...touchableProps }) {
  const { name, detail, period, highlight } = describePlan(product);
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${product.displayPrice} ${period}. ${detail}`}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selectedCard]}
      {...touchableProps}
    >
      <CheckMark isChecked={isSelected} />
      <Row style={styles.columns}>
        <View style={styles.column}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="small" color={colors.textSecondary}>
            {detail}
          </AppText>
        </View>
        <View style={styles.column}>
          <AppText variant="heading" color={colors.primary} align="right">
            {product.displayPrice}
          </AppText>
          <AppText variant="small" color={colors.textSecondary} align="right">
            {period}
          </AppText>
        </View>
      </Row>
      {highlight && (
        <MaxFontScaleContext value={maxFontScales.child}>
          <Tag label={highlight} backgroundColor={colors.mintLight} style={styles.highlight} />
        </MaxFontScaleContext>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    padding: spacing.ms,
    borderRadius: radii.parentCard,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.mintLight, backgroundColor: colors.mintTint },
  columns: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between' },
  column: { maxWidth: '100%' },
  highlight: { position: 'absolute', top: -spacing.md, right: spacing.ms, paddingVertical: 2 },
});
