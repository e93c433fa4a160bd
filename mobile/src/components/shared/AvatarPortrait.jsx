import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';
import { InlineIllustration } from './Illustration';

export function AvatarPortrait({ avatarId, size = 44 }) {
  return (
    <View style={styles.circle}>
      <InlineIllustration imageKey={`avatars/${avatarId}/portrait`} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, backgroundColor: colors.goldTint, overflow: 'hidden' },
});
