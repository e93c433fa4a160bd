import { StyleSheet, View } from 'react-native';

import { Illustration } from '../../../../components/shared/Illustration';
import { colors } from '../../../../theme';

/** An unearned badge shows faintly through its silhouette. */
export function BadgeArt({ badge, isEarned, size }) {
  const imageProps = { imageKey: `badges/${badge.id}`, size };
  return (
    <View>
      <Illustration {...imageProps} />
      {!isEarned && (
        <Illustration {...imageProps} tintColor={colors.silhouette} style={styles.overlay} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', opacity: 0.84 },
});
