import { useIsFocused } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect } from 'react';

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
  // The cleanup of useFocusEffect runs after Home has started its greeting, and would stop it.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const timeoutIds = cues.map((cue) => setTimeout(() => playCue(audio, cue), cue.startMs));
    return () => {
      timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
      audio.voice.stop();
    };
  }, [audio, cues, isFocused]);
}
