import { StyleSheet } from 'react-native';

import { Illustration } from '../../../../components/shared/Illustration';
import { PopIn } from '../../../../components/shared/PopIn';
import { listSetStickers } from '../../../../domain/stickerAlbum';
import { RewardReveal } from '../effects/RewardReveal';
import { StepCaption, StepLayout } from './StepLayout';

const STICKER_INTERVAL_MS = 90;

/** The stickers of a completed set in a circle around a trophy. */
export function SetStep({ step: { set } }) {
  const stickers = listSetStickers(set.id);

  function renderStage({ width, height, artSize }) {
    const size = artSize * 0.28;
    const radius = artSize * 0.48;
    return (
      <>
        <RewardReveal size={artSize * 0.48}>
          <Illustration imageKey="icons/trophy" size="100%" />
        </RewardReveal>
        {stickers.map(({ id }, index) => {
          const angle = (2 * Math.PI * index) / stickers.length;
          const left = (width - size) / 2 + radius * Math.sin(angle);
          const top = (height - size) / 2 - radius * Math.cos(angle);
          return (
            <PopIn
              key={id}
              delayMs={index * STICKER_INTERVAL_MS}
              style={[styles.sticker, { left, top }]}
            >
              <Illustration imageKey={`stickers/${id}`} size={size} />
            </PopIn>
          );
        })}
      </>
    );
  }

  return (
    <StepLayout title="Set complete!" hasConfetti renderStage={renderStage}>
      <StepCaption name={set.name} detail={`You found all ${stickers.length} stickers.`} />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  sticker: { position: 'absolute' },
});
