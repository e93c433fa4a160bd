import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '../../../../components/shared/ContentColumn';
import { PopIn } from '../../../../components/shared/PopIn';
import { useMeasuredSize } from '../../../../hooks/useMeasuredSize';
import { spacing } from '../../../../theme';
import { getPraise } from '../../getPraise';
import { CelebrationTitle } from '../CelebrationTitle';
import { CheeringCompanion } from '../CheeringCompanion';
import { Confetti } from '../effects/Confetti';
import { STAR_ARC_ASPECT_RATIO, StarArc } from '../StarArc';

const MAX_COLUMN_ASPECT_RATIO = 1.4;

/** The stars are above the companion, or beside it when the reward cards leave a low stage. */
function getHeroLayout({ width, height }, hasStars) {
  if (!hasStars) {
    return { flexDirection: 'column', companionSize: Math.min(width, height) };
  }
  if (width > height * MAX_COLUMN_ASPECT_RATIO) {
    const companionSize = Math.min(height, width * 0.52);
    const arcWidth = Math.min(width - companionSize, height * 1.8);
    return { flexDirection: 'row-reverse', companionSize, arcWidth };
  }
  const arcWidth = Math.min(width * 0.9, height * 0.78);
  const companionSize = Math.min(width, height - arcWidth / STAR_ARC_ASPECT_RATIO);
  return { flexDirection: 'column', companionSize, arcWidth };
}

/** The praise, the stars and the companion. With 0 stars, no empty slots are shown. */
export function SummaryHero({ outcome: { starCount, session }, child }) {
  const { top } = useSafeAreaInsets();
  const [stageSize, handleLayout] = useMeasuredSize();
  const { flexDirection, companionSize, arcWidth } = getHeroLayout(stageSize, starCount > 0);
  return (
    <ContentColumn style={[styles.hero, { paddingTop: top + spacing.sm }]}>
      <CelebrationTitle text={getPraise(starCount, child.name)} />
      <View onLayout={handleLayout} style={styles.stage}>
        {session.completed && <Confetti />}
        <PopIn initialScale={0.85} style={[styles.figures, { flexDirection }]}>
          {starCount > 0 && <StarArc width={arcWidth} starCount={starCount} />}
          <CheeringCompanion child={child} size={companionSize} isCompleted={session.completed} />
        </PopIn>
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: spacing.xs },
  stage: { flexGrow: 1, minHeight: 88 },
  figures: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
