import { StyleSheet } from 'react-native';

import { getCategory } from '../../../catalog/categories';
import { getFact } from '../../../catalog/facts';
import { AppText } from '../../../components/shared/AppText';
import { CaptionedPicture } from '../../../components/shared/CaptionedPicture';
import { PopIn } from '../../../components/shared/PopIn';
import { Slideshow } from '../../../components/shared/Slideshow';
import { Tag } from '../../../components/shared/Tag';
import { getPlaylistIndex } from '../../../domain/playlist';
import { useCaptionVariant } from '../../../hooks/useCaptionVariant';
import { useTimerValue } from '../../../hooks/useTimerValue';
import { spacing } from '../../../theme';

export function FactPanel({ plan }) {
  const facts = plan.playlistIds.map(getFact);
  const factIndex = useTimerValue(getPlaylistIndex);
  const { id, text, categoryId } = facts[factIndex];
  const categoryName = getCategory(categoryId).name;
  const caption = (
    <PopIn key={id} initialScale={0.95}>
      <AppText variant={useCaptionVariant()} align="center">
        {text}
      </AppText>
    </PopIn>
  );
  return (
    <CaptionedPicture caption={caption} lineCount={3}>
      <Slideshow
        imageKeys={facts.map((fact) => `categories/${fact.categoryId}-scene`)}
        activeIndex={factIndex}
        description={`Picture for ${categoryName}`}
      />
      <Tag icon="lightbulb-on" label={categoryName} style={styles.category} />
    </CaptionedPicture>
  );
}

const styles = StyleSheet.create({
  category: { position: 'absolute', top: spacing.ms, left: spacing.ms },
});
