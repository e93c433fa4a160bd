import { StyleSheet, View } from 'react-native';

import { getStoryCoverKey } from '../../../catalog/stories';
import { AppText } from '../../../components/shared/AppText';
import { Card } from '../../../components/shared/Card';
import { CoverIllustration } from '../../../components/shared/Illustration';
import { Tag } from '../../../components/shared/Tag';
import { colors, radii, spacing } from '../../../theme';

export function LastStoryCard({ story }) {
  return (
    <Card variant="parent" style={styles.card}>
      <View style={styles.picture}>
        <CoverIllustration imageKey={getStoryCoverKey(story)} />
        <Tag icon="chat" label="Talk about it" style={styles.tag} />
      </View>
      <View style={styles.text}>
        <AppText variant="smallBold" color={colors.primary} role="heading">
          Last story: {story.title}
        </AppText>
        <AppText variant="captionCompact">{story.question}</AppText>
        <AppText variant="small" color={colors.textSecondary}>
          {story.lesson}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, backgroundColor: colors.caption },
  picture: {
    width: '100%',
    aspectRatio: 1200 / 640,
    alignItems: 'flex-start',
    borderTopLeftRadius: radii.parentCard,
    borderTopRightRadius: radii.parentCard,
    backgroundColor: colors.night,
    overflow: 'hidden',
  },
  tag: { margin: spacing.ms },
  text: { gap: spacing.xs, padding: spacing.md },
});
