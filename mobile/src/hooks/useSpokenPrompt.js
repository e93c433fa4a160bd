import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';

/** Speaks `promptId` when the screen gains focus or the id changes; null is silent. */
export function useSpokenPrompt(promptId) {
  const { audio } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || promptId === null) {
      return undefined;
    }
    audio.speakPrompt(promptId);
    return () => audio.voice.stop();
  }, [audio, promptId, isFocused]);
}
