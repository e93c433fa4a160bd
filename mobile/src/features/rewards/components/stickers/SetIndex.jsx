import { StyleSheet, View } from 'react-native';

import { STICKER_SETS } from '../../../../catalog/rewards';
import { ContentColumn } from '../../../../components/shared/ContentColumn';
import { Illustration } from '../../../../components/shared/Illustration';
import { ProgressRing } from '../../../../components/shared/ProgressRing';
import { Touchable } from '../../../../components/shared/Touchable';
import { formatProgress } from '../../../../domain/rewardText';
import { getSetCoverKey, getSetProgress } from '../../../../domain/stickerAlbum';
import { colors, radii, spacing } from '../../../../theme';

/** One button per set, with its progress and a dot for a new sticker. `onSelect` gets its index. */
export function SetIndex({ ownedStickers, onSelect }) {
  return (
    <ContentColumn style={styles.index}>
      {STICKER_SETS.map(({ id, name }, index) => {
        const progress = getSetProgress(ownedStickers, id);
        return (
          <Touchable
            key={id}
            aria-label={`Go to ${name}, ${formatProgress(progress)}${progress.hasNewSticker ? ', new sticker' : ''}`}
            onPress={() => onSelect(index)}
            style={styles.button}
          >
            <ProgressRing fraction={progress.value / progress.target} />
            <Illustration imageKey={getSetCoverKey(id)} size="60%" />
            {progress.hasNewSticker && <View style={styles.newDot} />}
          </Touchable>
        );
      })}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  index: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.ms },
  button: { flex: 1, aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  newDot: {
    position: 'absolute',
    top: '6%',
    right: '6%',
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.pink,
  },
});
