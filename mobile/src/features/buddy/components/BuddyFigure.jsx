import { useIsFocused } from '@react-navigation/native';
import { Animated, StyleSheet, View } from 'react-native';

import { ChildAvatar } from '../../../components/shared/Avatar';
import { SleepMark } from '../../../components/shared/SleepMark';
import { interpolateWave, QUARTER_PERIOD, useLoopProgress } from '../../../hooks/useAnimation';
import { convertToAngle } from '../../../hooks/useKeyframes';
import { BUDDY_STATES } from '../buddyStates';
import { BALL_BOUNCE_MS, BouncingBall } from './BouncingBall';
import { EatenFood } from './EatenFood';
import { RisingHearts } from './RisingHearts';

// `hopFraction` is a fraction of the avatar's size.
const MOTIONS = {
  overjoyed: { periodMs: 1500, swayDegrees: 2, hopFraction: 0.02 },
  happy: { periodMs: 4200, swayDegrees: 2, hopFraction: 0 },
  calm: { periodMs: 6000, swayDegrees: 1.2, hopFraction: 0 },
  feed: { periodMs: 400, swayDegrees: 0, hopFraction: 0.008 },
  play: { periodMs: BALL_BOUNCE_MS, swayDegrees: 3, hopFraction: 0.06 },
  tickle: { periodMs: 260, swayDegrees: 3, hopFraction: 0.01 },
};
const NO_MOTION = { periodMs: 0, swayDegrees: 0, hopFraction: 0 };

export function BuddyFigure({ child, size, stateId, reactionCount }) {
  const isFocused = useIsFocused();
  const { pose, face, effectId } = BUDDY_STATES[stateId];
  const { periodMs, swayDegrees, hopFraction } = MOTIONS[stateId] ?? NO_MOTION;
  const progress = useLoopProgress(periodMs, isFocused && periodMs > 0);
  const transform = [
    { translateY: interpolateWave(progress, 0, -hopFraction * size) },
    {
      rotate: convertToAngle(interpolateWave(progress, -swayDegrees, swayDegrees, QUARTER_PERIOD)),
    },
  ];

  return (
    <View>
      <Animated.View style={[styles.body, { transform }]}>
        <ChildAvatar child={child} pose={pose} face={face} size={size} isAnimated={isFocused} />
      </Animated.View>
      <View key={reactionCount} style={StyleSheet.absoluteFill}>
        {stateId === 'asleep' && <SleepMark avatarSize={size} />}
        {stateId === 'feed' && <EatenFood avatarId={child.avatarId} avatarSize={size} />}
        {stateId === 'play' && <BouncingBall avatarSize={size} />}
        {effectId && <RisingHearts avatarSize={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { transformOrigin: 'bottom' },
});
