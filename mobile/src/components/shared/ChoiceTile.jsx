import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { CheckMark } from './CheckMark';
import { InlineIllustration } from './Illustration';
import { Touchable } from './Touchable';

/** One option of a Grid. `role` is 'radio' or 'checkbox'; `imageKey` and `detail` are optional. */
export function ChoiceTile({
  label,
  detail,
  imageKey,
  imageSize = 56,
  isSelected,
  role = 'radio',
  ...touchableProps
}) {
  return (
    <Touchable
      role={role}
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile]}
      {...touchableProps}
    >
      {imageKey && <InlineIllustration imageKey={imageKey} size={imageSize} />}
      <AppText variant={imageKey ? 'smallBold' : 'label'} align="center" numberOfLines={2}>
        {label}
      </AppText>
      {detail && (
        <AppText variant="small" color={colors.textSecondary} align="center">
          {detail}
        </AppText>
      )}
      {isSelected && (
        <View style={styles.checkMark}>
          <CheckMark size={20} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: sizes.childTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.parentCard,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.mint, backgroundColor: colors.mintTint },
  checkMark: { position: 'absolute', top: -6, right: -6 },
});
