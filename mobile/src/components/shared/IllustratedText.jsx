import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, maxFontScales, spacing } from '../../theme';
import { AppText } from './AppText';
import { Illustration } from './Illustration';

/** A 4:3 picture beside a title and a paragraph. With very large text, the picture is above them. */
export function IllustratedText({ imageKey, title, text }) {
  const isStacked = useWindowDimensions().fontScale > maxFontScales.child;
  const imageWidth = useLayoutSize().contentWidth * 0.3;
  return (
    <View accessible style={[styles.container, !isStacked && styles.row]}>
      <Illustration imageKey={imageKey} width={imageWidth} height={imageWidth * 0.75} />
      <View style={!isStacked && styles.fill}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="small" color={colors.textSecondary}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.ms, paddingVertical: spacing.ms },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
