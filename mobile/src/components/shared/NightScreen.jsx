import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors, gradients, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Screen } from './Screen';
import { useLayoutSize } from '../../hooks/useLayoutSize';

/** The dark, non-scrolling frame of Brushing and the bedtime book. */
export function NightScreen({ children }) {
  return (
    <Screen
      isScrollable={false}
      background={<LinearGradient colors={gradients.night} style={StyleSheet.absoluteFill} />}
      contentStyle={styles.content}
    >
      {children}
    </Screen>
  );
}

/** A close button, a centered title with `children` under it, and an optional `trailing` button. */
export function NightHeader({ title, closeLabel, onClose, trailing, children }) {
  const { scale } = useLayoutSize();
  return (
    <Row>
      <IconButton icon="close" label={closeLabel} onPress={() => onClose()} />
      <View style={styles.titles}>
        <AppText
          variant="label"
          role="heading"
          color={colors.textOnDark}
          align="center"
          numberOfLines={2}
        >
          {title}
        </AppText>
        {children}
      </View>
      <View style={{ width: sizes.childTarget * scale }}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.ms, maxWidth: sizes.maxPictureWidth },
  titles: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
