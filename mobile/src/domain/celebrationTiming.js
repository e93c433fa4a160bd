import PROMPT_DURATIONS from '../catalog/generated/promptDurations.json';

// Covers the time that a player takes to load a prompt.
const PROMPT_GAP_MS = 200;

/**
 * @typedef {object} Cue One sound of a step: a prompt or an effect.
 * @property {number} startMs Relative to the step's start.
 * @property {string} [promptId]
 * @property {string} [effectId]
 * @property {boolean} [hasHaptic]
 */

/** Returns `count` start times, `intervalMs` apart. */
export function listStartsMs(count, firstStartMs, intervalMs) {
  return Array.from({ length: count }, (_, index) => firstStartMs + index * intervalMs);
}

/**
 * Adds `cues` and `durationMs` to a step. `promptIds` play in order from `speechStartMs`, and the
 * step lasts until the last one has ended, or for `minDurationMs` if that is longer.
 */
export function scheduleStep({
  promptIds,
  speechStartMs = 0,
  effectCues = [],
  minDurationMs = 0,
  ...step
}) {
  let nextStartMs = speechStartMs;
  const promptCues = promptIds.map((promptId) => {
    const startMs = nextStartMs;
    nextStartMs += PROMPT_DURATIONS[promptId] + PROMPT_GAP_MS;
    return { promptId, startMs };
  });
  return {
    ...step,
    cues: [...effectCues, ...promptCues],
    durationMs: Math.max(nextStartMs, minDurationMs),
  };
}
