import { StyleSheet, View } from 'react-native';

import { createRange } from '../../domain/numbers';
import { RARITY_NAMES } from '../../domain/rewardText';
import { colors, radii, rarityColors, spacing } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Row';

const GEM_COUNTS = { common: 1, rare: 2, epic: 3, legendary: 4 };

/** One to four gems, so that color is not the only sign of a rarity. */
export function RarityGems({ rarity, color }) {
  return (
    <Row gap={spacing.xs} style={styles.gems}>
      {createRange(1, GEM_COUNTS[rarity]).map((gemNumber) => (
        <View key={gemNumber} style={[styles.gem, { backgroundColor: color }]} />
      ))}
    </Row>
  );
}

export function RarityTag({ rarity, isOnDark = false }) {
  const { text, tint } = rarityColors[rarity];
  const color = isOnDark ? text : colors.textOnDark;
  return (
    <Row style={[styles.tag, { backgroundColor: isOnDark ? tint : text }]}>
      <RarityGems rarity={rarity} color={color} />
      <AppText variant="labelSmall" color={color}>
        {RARITY_NAMES[rarity]}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  gems: { height: spacing.ms },
  gem: { width: 7, height: 7, borderRadius: 1, transform: [{ rotate: '45deg' }] },
  tag: { paddingHorizontal: spacing.ms, paddingVertical: 3, borderRadius: radii.pill },
});
