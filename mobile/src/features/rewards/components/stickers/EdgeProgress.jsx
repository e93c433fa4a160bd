import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/shared/AppText';
import { Row } from '../../../../components/shared/Row';
import { StickerArt } from '../../../../components/shared/StickerArt';
import { createRange } from '../../../../domain/numbers';
import { describeEdgeProgress } from '../../../../domain/rewardText';
import { STICKER_EDGES } from '../../../../domain/stickerAlbum';
import { colors, radii, spacing, stickerEdgeGradients } from '../../../../theme';

/** A silver and a gold bar with one slot for each copy that their edge requires. */
export function EdgeProgress({ sticker, count }) {
  return (
    <View style={styles.progress}>
      <Row>
        {STICKER_EDGES.map(({ id, minCount }, index) => (
          <LinearGradient
            key={id}
            colors={stickerEdgeGradients[id]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={styles.bar}
          >
            {createRange((STICKER_EDGES[index - 1]?.minCount ?? 0) + 1, minCount).map(
              (copyNumber) => (
                <StickerArt
                  key={copyNumber}
                  sticker={sticker}
                  count={copyNumber <= count ? 1 : 0}
                  size={38}
                  silhouetteColor={colors.glassDark}
                />
              ),
            )}
          </LinearGradient>
        ))}
      </Row>
      <AppText variant="labelSmall" align="center">
        You have {count} · {describeEdgeProgress(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: spacing.sm },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.parentCard,
  },
});
