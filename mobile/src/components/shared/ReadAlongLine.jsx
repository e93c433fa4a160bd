import { StyleSheet, View } from 'react-native';

import { useCaptionVariant } from '../../hooks/useCaptionVariant';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, radii } from '../../theme';
import { AppText } from './AppText';

/** Highlights word `wordIndex` of `text` and dims the words after it. */
export function ReadAlongLine({ text, wordIndex }) {
  const variant = useCaptionVariant();
  const paddingHorizontal = useLayoutSize().isTablet ? 5 : 3;
  return (
    <View accessible aria-label={text} style={styles.line}>
      {text.split(' ').map((word, index) => (
        <AppText
          key={index}
          testID={index === wordIndex ? 'spoken-word' : undefined}
          variant={variant}
          color={index > wordIndex ? colors.textSecondary : colors.text}
          style={[styles.word, { paddingHorizontal }, index === wordIndex && styles.spokenWord]}
        >
          {word}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  word: { borderRadius: radii.small, overflow: 'hidden' },
  spokenWord: { backgroundColor: colors.gold },
});
