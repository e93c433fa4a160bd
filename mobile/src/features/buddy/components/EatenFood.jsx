import { Animated } from 'react-native';

import { AVATAR_ANCHORS, getAvatar } from '../../../catalog/unlockables';
import { Illustration } from '../../../components/shared/Illustration';
import { EASE_OUT, useKeyframes } from '../../../hooks/useKeyframes';
import { useReduceMotion } from '../../../hooks/useReduceMotion';

const ARRIVAL_MS = 350;
const END_MS = 2400;
const BITE_SCALES = [
  [800, 1],
  [900, 0.8],
  [1400, 0.8],
  [1500, 0.58],
  [2000, 0.58],
  [END_MS, 0.2],
];

/** The avatar's favorite food rises to its mouth and is eaten in three bites. */
export function EatenFood({ avatarId, avatarSize }) {
  const interpolateKeyframes = useKeyframes(END_MS);
  const isMotionReduced = useReduceMotion();
  const { x, y } = AVATAR_ANCHORS[avatarId].mouth;
  const size = avatarSize * 0.3;
  const position = {
    position: 'absolute',
    left: x * avatarSize - size / 2,
    top: y * avatarSize,
    transformOrigin: 'top',
  };
  const opacity = interpolateKeyframes([0, 0], [ARRIVAL_MS, 1], [2000, 1], [END_MS, 0]);
  const transform = [
    { translateY: interpolateKeyframes([0, avatarSize / 2], [ARRIVAL_MS, 0, EASE_OUT]) },
    { scale: interpolateKeyframes(...BITE_SCALES) },
  ];
  return (
    <Animated.View style={[position, { opacity }, !isMotionReduced && { transform }]}>
      <Illustration imageKey={`foods/${getAvatar(avatarId).foodId}`} size={size} />
    </Animated.View>
  );
}
