import { setAudioModeAsync } from 'expo-audio';

import { createChannel } from './createChannel';

const EFFECT_CHANNEL_COUNT = 3;

function setExclusive(isExclusive) {
  // 'doNotMix' takes Android's audio focus, without which an alarm would not interrupt playback.
  const interruptionMode = isExclusive ? 'doNotMix' : 'mixWithOthers';
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode });
}

/**
 * Creates the app's fixed set of players. `track` plays stories, songs and music. `voice` plays
 * prompts, facts and jokes, so two of those never overlap. Effects rotate through their own players.
 */
export function createAudio() {
  setExclusive(false);
  const track = createChannel();
  const voice = createChannel();
  const effectChannels = Array.from({ length: EFFECT_CHANNEL_COUNT }, createChannel);
  let effectIndex = 0;

  return {
    track,
    voice,
    setExclusive,
    speakPrompt: (promptId) => voice.play(`prompts/${promptId}`),
    playEffect(effectId) {
      effectIndex = (effectIndex + 1) % EFFECT_CHANNEL_COUNT;
      effectChannels[effectIndex].play(`effects/${effectId}`);
    },
    setVolume(volume) {
      [track, voice, ...effectChannels].forEach((channel) => channel.setVolume(volume));
    },
  };
}
