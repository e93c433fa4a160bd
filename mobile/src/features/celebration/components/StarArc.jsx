import { View } from 'react-native';

import { Illustration } from '../../../components/shared/Illustration';
import { formatCount } from '../../../domain/text';

export const STAR_ARC_ASPECT_RATIO = 2.3;
/** Lengths are fractions of the arc's width. */
const SLOTS = [
  { centerX: 0.16, centerY: 0.27, size: 0.3, rotate: '-14deg' },
  { centerX: 0.5, centerY: 0.19, size: 0.38, rotate: '0deg' },
  { centerX: 0.84, centerY: 0.27, size: 0.3, rotate: '14deg' },
];

/** Returns the geometry of the three stars in an arc of `width`. `style` positions a star. */
export function listStarSlots(width) {
  return SLOTS.map(({ rotate, ...fractions }) => {
    const size = fractions.size * width;
    const centerX = fractions.centerX * width;
    const centerY = fractions.centerY * width;
    const style = { position: 'absolute', left: centerX - size / 2, top: centerY - size / 2 };
    return { size, centerX, centerY, rotate, style };
  });
}

export function SlotStar({ imageKey = 'icons/star-face', slot: { size, rotate } }) {
  return <Illustration imageKey={imageKey} size={size} style={{ transform: [{ rotate }] }} />;
}

/** Three slots, of which the first `filledCount` hold a star. `children` are drawn over them. */
export function StarArc({ width, starCount, filledCount = starCount, children }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(starCount, 'star')} earned`}
      style={{ width, height: width / STAR_ARC_ASPECT_RATIO }}
    >
      {listStarSlots(width).map((slot, index) => (
        <View key={index} style={slot.style}>
          <SlotStar
            slot={slot}
            imageKey={index < filledCount ? 'icons/star-face' : 'icons/star-empty'}
          />
        </View>
      ))}
      {children}
    </View>
  );
}
