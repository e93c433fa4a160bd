import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { InlineIllustration } from '../../../components/shared/Illustration';
import { Row } from '../../../components/shared/Row';
import { Touchable } from '../../../components/shared/Touchable';
import { CARE_STAR_COST } from '../../../domain/companionCare';
import { colors, radii, spacing } from '../../../theme';

const REFUSAL_LABELS = { 'no-stars': 'No stars', 'energy-full': 'Full', 'mood-full': 'Full' };

/** It stays tappable with a `refusal`, so that the companion can say why. */
export function CareButton({ label, imageKey, refusal, onPress }) {
  const textColor = refusal ? colors.textSecondary : colors.textOnDark;
  return (
    <Touchable
      aria-label={`${label}, ${REFUSAL_LABELS[refusal] ?? `costs ${CARE_STAR_COST} star`}`}
      onPress={onPress}
      style={[styles.edge, refusal && styles.refusedEdge]}
    >
      <Row style={[styles.face, refusal && styles.refusedFace]}>
        <View style={styles.plate}>
          <InlineIllustration imageKey={imageKey} size={48} />
        </View>
        <View style={styles.text}>
          <AppText variant="heading" color={textColor}>
            {label}
          </AppText>
          <Row gap={spacing.xs}>
            {!refusal && <InlineIllustration imageKey="icons/star" size={19} />}
            <AppText variant="labelSmall" color={textColor}>
              {REFUSAL_LABELS[refusal] ?? CARE_STAR_COST}
            </AppText>
          </Row>
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  edge: {
    flex: 1,
    paddingBottom: 6,
    borderRadius: radii.sheet,
    backgroundColor: colors.primaryDark,
  },
  refusedEdge: { backgroundColor: colors.border },
  face: { padding: spacing.sm, borderRadius: radii.sheet, backgroundColor: colors.primaryLight },
  refusedFace: { backgroundColor: colors.card },
  plate: { padding: 6, borderRadius: radii.card, backgroundColor: colors.background },
  text: { flex: 1 },
});
