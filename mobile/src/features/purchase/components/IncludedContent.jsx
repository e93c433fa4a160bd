import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FACTS } from '../../../catalog/facts';
import { JOKES } from '../../../catalog/jokes';
import { SONGS } from '../../../catalog/songs';
import { STORIES } from '../../../catalog/stories';
import { AppText } from '../../../components/shared/AppText';
import { Grid } from '../../../components/shared/Grid';
import { CoverIllustration } from '../../../components/shared/Illustration';
import { colors, maxFontScales, radii, spacing } from '../../../theme';

const CONTENT_TILES = [
  { imageKey: 'modes/story', count: STORIES.length, noun: 'stories' },
  { imageKey: 'modes/sing', count: SONGS.length, noun: 'songs' },
  { imageKey: 'modes/facts', count: FACTS.length, noun: 'facts' },
  { imageKey: 'modes/fun', count: JOKES.length, noun: 'jokes' },
];

export function IncludedContent() {
  const { fontScale } = useWindowDimensions();
  return (
    <Grid columnCount={fontScale > maxFontScales.child ? 2 : 4} gap={spacing.sm}>
      {CONTENT_TILES.map(({ imageKey, count, noun }) => (
        <View key={noun} accessible aria-label={`${count} ${noun}`} style={styles.tile}>
          <View style={styles.picture}>
            <CoverIllustration imageKey={imageKey} />
          </View>
          <AppText variant="label" color={colors.gold} align="center">
            {count}
          </AppText>
          <AppText variant="smallBold" color={colors.textOnDark} align="center">
            {noun}
          </AppText>
        </View>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    paddingBottom: spacing.xs,
    borderRadius: radii.parentCard,
    backgroundColor: colors.glass,
    overflow: 'hidden',
  },
  picture: { aspectRatio: 4 / 3, marginBottom: spacing.xs },
});
