import { clampNumber } from './numbers';

const AUDIO_START_TIMEOUT_MS = 2000;
// A player reports "not playing" briefly when it loops, and a track can end just before the timer.
const AUDIO_SILENCE_TIMEOUT_MS = 600;
const MAX_TICK_GAP_MS = 10_000;
const PAUSE_TIMEOUT_MS = 5 * 60 * 1000;

/**
 * `status` is 'ready', 'running', 'paused' or 'ended'. While running, `audioState` is 'loading'
 * (elapsedMs holds until the track plays), 'playing' or 'absent'. Each `time` has `monotonicMs`,
 * which measures brushing, and `wallMs`, which keeps advancing while the device sleeps.
 */
export function createTimer(plannedMs) {
  return {
    status: 'ready',
    plannedMs,
    elapsedMs: 0,
    audioState: 'loading',
    audioRequestTime: null,
    lastAudibleMs: 0,
    lastTickTime: null,
  };
}

function requestAudio(timer, time) {
  return {
    ...timer,
    status: 'running',
    audioState: 'loading',
    audioRequestTime: time,
    lastTickTime: time,
  };
}

function applyPauseTimeout(timer, time) {
  const isExpired = time.wallMs - timer.lastTickTime.wallMs > PAUSE_TIMEOUT_MS;
  return isExpired ? { ...timer, status: 'ended' } : timer;
}

function advanceTime(timer, time) {
  if (timer.status === 'paused') {
    return applyPauseTimeout(timer, time);
  }
  if (timer.status !== 'running') {
    return timer;
  }
  const monotonicGapMs = time.monotonicMs - timer.lastTickTime.monotonicMs;
  const wallGapMs = time.wallMs - timer.lastTickTime.wallMs;
  if (Math.max(monotonicGapMs, wallGapMs) > MAX_TICK_GAP_MS) {
    return applyPauseTimeout({ ...timer, status: 'paused' }, time);
  }
  const addedMs = timer.audioState === 'loading' ? 0 : monotonicGapMs;
  const elapsedMs = Math.min(timer.elapsedMs + addedMs, timer.plannedMs);
  const status = elapsedMs === timer.plannedMs ? 'ended' : 'running';
  return { ...timer, status, elapsedMs, lastTickTime: time };
}

function applyPlayingAudio(timer, time, positionMs) {
  if (timer.audioState === 'absent') {
    // The track started after the timeout, so it is behind the timer and must seek again.
    return requestAudio(timer, time);
  }
  const isAligning = timer.audioState === 'loading' && positionMs !== null;
  const elapsedMs = isAligning
    ? clampNumber(positionMs, timer.elapsedMs, timer.plannedMs)
    : timer.elapsedMs;
  return { ...timer, audioState: 'playing', elapsedMs, lastAudibleMs: elapsedMs };
}

function applySilentAudio(timer, time) {
  if (timer.audioState === 'loading') {
    const loadingMs = time.monotonicMs - timer.audioRequestTime.monotonicMs;
    return loadingMs >= AUDIO_START_TIMEOUT_MS ? { ...timer, audioState: 'absent' } : timer;
  }
  const isInterrupted =
    timer.audioState === 'playing' &&
    timer.elapsedMs - timer.lastAudibleMs > AUDIO_SILENCE_TIMEOUT_MS;
  return isInterrupted ? { ...timer, status: 'paused', elapsedMs: timer.lastAudibleMs } : timer;
}

function applyAudio(timer, { time, audio }) {
  return audio.isPlaying
    ? applyPlayingAudio(timer, time, audio.positionMs)
    : applySilentAudio(timer, time);
}

/**
 * `event` is `{ type, time }`. A tick also has `audio: { isPlaying, positionMs }`, where positionMs
 * is null for a looping track, whose position is unrelated to the elapsed time.
 */
export function reduceTimer(previousTimer, event) {
  const timer = advanceTime(previousTimer, event.time);
  switch (event.type) {
    case 'play':
      return ['ready', 'paused'].includes(timer.status) ? requestAudio(timer, event.time) : timer;
    case 'tick':
      return timer.status === 'running' ? applyAudio(timer, event) : timer;
    case 'pause':
      return timer.status === 'running' ? { ...timer, status: 'paused' } : timer;
    case 'quit':
      return { ...timer, status: 'ended' };
    default:
      throw new Error(`Unknown timer event type "${event.type}"`);
  }
}

export function getRemainingSec({ elapsedMs, plannedMs }) {
  return Math.ceil((plannedMs - elapsedMs) / 1000);
}
