import { useFocusEffect } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback } from 'react';

import { useServices } from '../../../services/ServicesContext';

function playCue(audio, { promptId, effectId, hasHaptic }) {
  if (promptId) {
    audio.speakPrompt(promptId);
  } else {
    audio.playEffect(effectId);
  }
  if (hasHaptic) {
    impactAsync(ImpactFeedbackStyle.Medium);
  }
}

/** Plays a step's `cues` on schedule. New `cues` or a loss of focus cancels the remaining ones. */
export function useCuePlayback(cues) {
  const { audio } = useServices();
  useFocusEffect(
    useCallback(() => {
      const timeoutIds = cues.map((cue) => setTimeout(() => playCue(audio, cue), cue.startMs));
      return () => {
        timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
        audio.voice.stop();
      };
    }, [audio, cues]),
  );
}
