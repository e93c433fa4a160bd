import { useFocusEffect } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback, useState } from 'react';

import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { useTimeout } from '../../../hooks/useTimeout';
import { useServices } from '../../../services/ServicesContext';
import { BUDDY_STATES } from '../buddyStates';

/** `stateId` is the current reaction, or else `emotion`. `reactionCount` tells repeats apart. */
export function useBuddyReaction(emotion) {
  const { audio } = useServices();
  const [reactionId, setReactionId] = useState(null);
  const [reactionCount, setReactionCount] = useState(0);

  useTimeout(
    () => setReactionId(null),
    reactionId && BUDDY_STATES[reactionId].durationMs,
    reactionCount,
  );
  // The companion greets once per visit, not again after each reaction.
  useSpokenPrompt(reactionCount === 0 ? `buddy-${emotion}` : reactionId && `buddy-${reactionId}`);
  useFocusEffect(useCallback(() => () => setReactionCount(0), []));

  function startReaction(nextReactionId) {
    const { effectId } = BUDDY_STATES[nextReactionId];
    if (effectId) {
      audio.playEffect(effectId);
      impactAsync(ImpactFeedbackStyle.Light);
    }
    setReactionId(nextReactionId);
    setReactionCount((count) => count + 1);
  }

  return { stateId: reactionId ?? emotion, reactionCount, startReaction };
}
