import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ChildAvatar } from '../../../components/shared/Avatar';
import { CoverIllustration } from '../../../components/shared/Illustration';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { colors, radii, spacing } from '../../../theme';

/** The companion with its toothbrush, in the height that remains under `children`. */
export function BathroomStage({ child, children }) {
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const isFocused = useIsFocused();
  return (
    <View style={styles.stage}>
      <CoverIllustration imageKey="scenes/bathroom" />
      <View style={styles.content}>{children}</View>
      <View onLayout={handleLayout} style={styles.floor}>
        <ChildAvatar
          child={child}
          pose="wave"
          size={Math.min(width, height)}
          isAnimated={isFocused}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    borderRadius: radii.card,
    backgroundColor: colors.mintTint,
    overflow: 'hidden',
  },
  content: { paddingTop: spacing.ms },
  floor: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', marginBottom: spacing.sm },
});
