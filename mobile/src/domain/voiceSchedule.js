import PROMPT_DURATIONS from '../catalog/generated/promptDurations.json';
import { getQuadrantMs, QUADRANT_IDS } from './quadrants';

const CHIME_LEAD_MS = 200;
// Covers the delay between a clip's scheduled start and its first sound: one tick plus loading.
const CLIP_GAP_MS = 250;

/**
 * @typedef {object} VoiceClip
 * @property {string} audioKey
 * @property {number} startMs Relative to the session's start.
 * @property {number} durationMs
 */

function createCueRequests(plannedMs) {
  return QUADRANT_IDS.map((quadrantId, index) => ({
    audioKey: `prompts/quadrant-${quadrantId}`,
    startMs: index * getQuadrantMs(plannedMs),
    durationMs: PROMPT_DURATIONS[`quadrant-${quadrantId}`],
    leadMs: CHIME_LEAD_MS,
  }));
}

/**
 * Merges the quadrant cues with `contentClips`. Each clip waits for the one before it, and a cue
 * precedes content that is due at the same time.
 * @param {VoiceClip[]} contentClips
 * @returns {VoiceClip[]}
 */
export function scheduleVoiceClips(plannedMs, contentClips) {
  const requests = [
    ...createCueRequests(plannedMs),
    ...contentClips.map((clip) => ({ ...clip, leadMs: 0 })),
  ].sort((first, second) => first.startMs - second.startMs || second.leadMs - first.leadMs);
  let earliestStartMs = 0;
  return requests.map(({ leadMs, ...clip }) => {
    const startMs = Math.max(clip.startMs + leadMs, earliestStartMs);
    earliestStartMs = startMs + clip.durationMs + CLIP_GAP_MS;
    return { ...clip, startMs };
  });
}

/** Returns the clip that may be audible at `elapsedMs`, or undefined. */
export function findActiveClip(clips, elapsedMs) {
  return clips.find(
    ({ startMs, durationMs }) =>
      elapsedMs >= startMs && elapsedMs < startMs + durationMs + CLIP_GAP_MS,
  );
}
