import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../services/ServicesContext';

const POLL_INTERVAL_MS = 100;
const SILENCE_TIMEOUT_MS = 1500;

/**
 * Plays `audioKey` from `startMs` while the caller is mounted, and returns its position. Calls
 * `onStop(positionMs)` once, at `endMs` or when the track has been silent for the timeout: it has
 * then ended, been interrupted or failed to load.
 */
export function useTrackPlayback({ audioKey, startMs = 0, endMs = Infinity, onStop }) {
  const { audio, clock } = useServices();
  const [positionMs, setPositionMs] = useState(startMs);
  const handleStop = useEffectEvent(onStop);

  useEffect(() => {
    let lastPositionMs = startMs;
    let lastAudibleAtMs = clock.getMonotonicMs();

    function stopPlayback() {
      clearInterval(intervalId);
      audio.track.stop();
    }

    function pollTrack() {
      if (audio.track.isPlaying()) {
        lastPositionMs = audio.track.getPositionMs();
        lastAudibleAtMs = clock.getMonotonicMs();
        setPositionMs(lastPositionMs);
      }
      if (
        lastPositionMs >= endMs ||
        clock.getMonotonicMs() - lastAudibleAtMs >= SILENCE_TIMEOUT_MS
      ) {
        stopPlayback();
        handleStop(lastPositionMs);
      }
    }

    const intervalId = setInterval(pollTrack, POLL_INTERVAL_MS);
    audio.voice.stop();
    audio.track.play(audioKey, { positionMs: startMs });
    return stopPlayback;
  }, [audio, clock, audioKey, startMs, endMs]);

  return positionMs;
}
