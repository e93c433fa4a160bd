import { StyleSheet, View } from 'react-native';

import { BADGES, STICKERS } from '../../../catalog/rewards';
import { AppText } from '../../../components/shared/AppText';
import { Card } from '../../../components/shared/Card';
import { InlineIllustration } from '../../../components/shared/Illustration';
import { Row } from '../../../components/shared/Row';
import { colors, spacing } from '../../../theme';

const BENEFITS = [
  {
    imageKey: 'icons/toothbrush',
    title: 'Builds up to two minutes',
    detail: 'Guides every part of the mouth',
  },
  {
    imageKey: 'icons/trophy',
    title: `${STICKERS.length} stickers and ${BADGES.length} badges`,
    detail: 'Earned by brushing, never bought',
  },
  { imageKey: 'icons/heart', title: 'No ads, no tracking', detail: 'And no account to create' },
  { imageKey: 'icons/moon', title: 'Works offline', detail: 'On trips and at sleepovers, too' },
];

export function BenefitList() {
  return (
    <Card variant="parent" style={styles.card}>
      {BENEFITS.map(({ imageKey, title, detail }) => (
        <Row key={imageKey} gap={spacing.ms} accessible>
          <InlineIllustration imageKey={imageKey} size={40} />
          <View style={styles.text}>
            <AppText variant="bodyBold" color={colors.textOnDark}>
              {title}
            </AppText>
            <AppText variant="small" color={colors.primaryTint}>
              {detail}
            </AppText>
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.ms, backgroundColor: colors.glass },
  text: { flex: 1 },
});
