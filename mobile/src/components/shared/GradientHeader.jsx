import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients, maxFontScales, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { ContentColumn } from './ContentColumn';
import { IconButton } from './IconButton';
import { Row } from './Row';

// The header does not scroll, so its text keeps the smaller scale limit in the parent area too.
const TEXT_PROPS = {
  color: colors.textOnDark,
  maxFontSizeMultiplier: maxFontScales.child,
  numberOfLines: 2,
};

/** `trailing` sits at the end of the title row, and `children` below it. No `title` omits the row. */
export function GradientHeader({ title, subtitle, onBack, trailing, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={gradients.header}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop: top + spacing.sm }]}
    >
      <ContentColumn style={styles.column}>
        {title && (
          <Row gap={spacing.ms} style={styles.titleRow}>
            {onBack && <IconButton icon="arrow-left" label="Back" onPress={() => onBack()} />}
            <View style={styles.titles}>
              <AppText variant="title" role="heading" {...TEXT_PROPS}>
                {title}
              </AppText>
              {subtitle && (
                <AppText variant="small" {...TEXT_PROPS}>
                  {subtitle}
                </AppText>
              )}
            </View>
            {trailing}
          </Row>
        )}
        {children}
      </ContentColumn>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  column: { gap: spacing.ms },
  titleRow: { minHeight: sizes.childTarget },
  titles: { flex: 1 },
});
