import { getQuadrantIndex } from '../../domain/quadrants';
import { findActiveClip } from '../../domain/voiceSchedule';

// A clip that is late by no more than a tick plays from its start; a resumed one seeks.
const MAX_UNSEEKED_DELAY_MS = 400;

/**
 * @typedef {object} SessionPlan What a mode plays during one session.
 * @property {string} title
 * @property {string} trackKey
 * @property {boolean} isTrackLooping Looping music plays under speech; any other track is ducked.
 * @property {import('../../domain/voiceSchedule').VoiceClip[]} voiceClips Empty if the track contains the cues.
 * @property {string[]} playlistIds
 */

/**
 * Keeps the players in step with a timer.
 * @param {SessionPlan} plan
 */
export function createSessionAudio(audio, plan) {
  let handledRequestTime = null;
  let chimedQuadrantIndex = null;
  let playingClip;

  function stopAudio() {
    if (handledRequestTime !== null) {
      audio.track.stop();
      audio.track.setDucked(false);
      audio.voice.stop();
      handledRequestTime = null;
      playingClip = undefined;
    }
  }

  function startTrack(timer) {
    stopAudio();
    handledRequestTime = timer.audioRequestTime;
    audio.track.play(plan.trackKey, {
      isLooping: plan.isTrackLooping,
      positionMs: plan.isTrackLooping ? 0 : timer.elapsedMs,
    });
  }

  function playDueChime(timer) {
    if (getQuadrantIndex(timer) !== chimedQuadrantIndex) {
      chimedQuadrantIndex = getQuadrantIndex(timer);
      audio.playEffect('chime');
    }
  }

  function playDueClip({ elapsedMs }) {
    const clip = findActiveClip(plan.voiceClips, elapsedMs);
    audio.track.setDucked(clip !== undefined && !plan.isTrackLooping);
    if (clip && clip !== playingClip) {
      const delayMs = elapsedMs - clip.startMs;
      audio.voice.play(clip.audioKey, {
        positionMs: delayMs > MAX_UNSEEKED_DELAY_MS ? delayMs : 0,
      });
    }
    playingClip = clip;
  }

  function syncAudio(timer) {
    if (timer.status !== 'running') {
      stopAudio();
    } else if (timer.audioRequestTime !== handledRequestTime) {
      startTrack(timer);
    } else if (timer.audioState !== 'loading' && plan.voiceClips.length > 0) {
      playDueChime(timer);
      playDueClip(timer);
    }
  }

  function readTrackState() {
    return {
      isPlaying: audio.track.isPlaying(),
      positionMs: plan.isTrackLooping ? null : audio.track.getPositionMs(),
    };
  }

  return { syncAudio, stopAudio, readTrackState };
}
