import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../theme';
import { AppText } from './AppText';
import { PopIn } from './PopIn';
import { useLayoutSize } from '../../hooks/useLayoutSize';

/** The companion's words, with a tail that points down. Each new `text` pops in. */
export function SpeechBubble({ text }) {
  const { isCompact } = useLayoutSize();
  return (
    <PopIn key={text} initialScale={0.85} style={styles.bubble}>
      <View style={styles.tail} />
      <AppText variant={isCompact ? 'label' : 'heading'} align="center" numberOfLines={2}>
        {text}
      </AppText>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'center',
    maxWidth: '96%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  tail: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: -6,
    width: spacing.md,
    height: spacing.md,
    borderRadius: spacing.xs,
    backgroundColor: colors.card,
    transform: [{ rotate: '45deg' }],
  },
});
