import { createAudioPlayer } from 'expo-audio';

import { getAudioSource } from '../../catalog/assets';

/** Wraps one reused player. Playing a clip replaces the channel's previous clip. */
export function createChannel() {
  // Otherwise iOS deactivates the audio session 100 ms after a pause, while the next clip loads.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  // Null while stopped. Its phase runs 'loading', 'seeking', 'started'.
  let activeRequest = null;
  let volume = 1;
  let isDucked = false;

  function applyVolume() {
    player.volume = isDucked ? 0 : volume;
  }

  async function startPlayback(request) {
    request.phase = 'seeking';
    if (request.positionMs > 0) {
      // iOS seeks with an infinite tolerance unless both tolerances are given.
      await player.seekTo(request.positionMs / 1000, 0, 0);
    }
    if (request === activeRequest) {
      player.play();
      request.phase = 'started';
    }
  }

  function stop() {
    activeRequest = null;
    player.pause();
  }

  player.addListener('playbackStatusUpdate', (status) => {
    if (activeRequest?.phase === 'loading' && player.isLoaded) {
      // play() throws while a phone call holds the audio session; the app continues without sound.
      startPlayback(activeRequest).catch(stop);
    } else if (activeRequest === null && status.playing) {
      // Native code resumes by itself after an interruption or foregrounding.
      player.pause();
    }
  });

  return {
    play(audioKey, { positionMs = 0, isLooping = false } = {}) {
      stop();
      activeRequest = { phase: 'loading', positionMs };
      player.replace(getAudioSource(audioKey));
      player.loop = isLooping;
      applyVolume();
    },
    stop,
    isPlaying: () => activeRequest?.phase === 'started' && player.playing,
    getPositionMs: () => player.currentTime * 1000,
    setVolume(nextVolume) {
      volume = nextVolume;
      applyVolume();
    },
    setDucked(nextIsDucked) {
      if (nextIsDucked !== isDucked) {
        isDucked = nextIsDucked;
        applyVolume();
      }
    },
  };
}
