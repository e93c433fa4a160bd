import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/shared/AppText';
import { PopIn } from '../../../../components/shared/PopIn';
import { RarityTag } from '../../../../components/shared/RarityTag';
import { Row } from '../../../../components/shared/Row';
import { StickerArt } from '../../../../components/shared/StickerArt';
import { StickerFrame } from '../../../../components/shared/StickerFrame';
import { Tag } from '../../../../components/shared/Tag';
import { describeEdgeProgress } from '../../../../domain/rewardText';
import { colors, spacing } from '../../../../theme';
import { useHasElapsed } from '../../hooks/useElapsedCount';
import { RewardReveal } from '../effects/RewardReveal';
import { Gift } from '../Gift';
import { SetStrip } from '../SetStrip';
import { StepLayout } from './StepLayout';

const REVEALS_BY_RARITY = {
  common: { title: 'A new sticker!', particleCount: 14, hasConfetti: false },
  rare: { title: 'A rare sticker!', particleCount: 26, hasConfetti: false },
  epic: { title: 'An epic sticker!', particleCount: 38, hasConfetti: true },
  legendary: { title: 'Legendary!', particleCount: 56, hasConfetti: true },
};

function RevealedSticker({ sticker, count, size }) {
  if (count === 1) {
    return <StickerArt sticker={sticker} count={count} size={size} />;
  }
  return (
    <StickerFrame rarity={sticker.rarity} count={count} edgeWidth={14} style={styles.frame}>
      <StickerArt sticker={sticker} count={count} size={size * 0.72} />
    </StickerFrame>
  );
}

export function StickerStep({ step: { sticker, count, openMs }, record }) {
  const isOpen = useHasElapsed(openMs);
  const { title, particleCount, hasConfetti } = REVEALS_BY_RARITY[sticker.rarity];
  const openTitle = count === 1 ? title : `Now you have ${count}!`;
  return (
    <StepLayout
      title={isOpen ? openTitle : 'What’s inside?'}
      hasConfetti={isOpen && hasConfetti}
      renderStage={({ artSize }) => (
        <>
          {isOpen && (
            <RewardReveal size={artSize} particleCount={particleCount}>
              <RevealedSticker sticker={sticker} count={count} size={artSize} />
            </RewardReveal>
          )}
          <Gift rarity={sticker.rarity} size={artSize} openMs={openMs} />
        </>
      )}
    >
      <PopIn
        aria-hidden={!isOpen}
        delayMs={openMs + 150}
        initialScale={0.85}
        style={styles.details}
      >
        <AppText variant="display" color={colors.textOnDark} align="center">
          {sticker.name}
        </AppText>
        <Row style={styles.tags}>
          <RarityTag rarity={sticker.rarity} isOnDark />
          {count > 1 && <Tag label={describeEdgeProgress(count)} />}
        </Row>
        <SetStrip setId={sticker.setId} ownedStickers={record.stickers} />
      </PopIn>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  frame: { width: '90%', height: '90%' },
  details: { alignItems: 'center', gap: spacing.xs },
  tags: { flexWrap: 'wrap', justifyContent: 'center' },
});
