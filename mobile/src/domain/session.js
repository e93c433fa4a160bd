import { getLocalDate, getSessionSlot } from './dates';
import { getPlannedSec } from './duration';
import { QUADRANT_IDS } from './quadrants';

export const MODES = ['story', 'sing', 'facts', 'fun'];

export function createSession({ id, child, mode, contentId, nowMs }) {
  return {
    id,
    childId: child.id,
    mode,
    contentId,
    plannedSec: getPlannedSec(child, nowMs),
    actualSec: 0,
    completed: false,
    quadrantsDone: 0,
    startedAt: nowMs,
    localDate: getLocalDate(nowMs),
    slot: getSessionSlot(nowMs),
  };
}

export function updateSessionProgress(session, elapsedMs) {
  const fraction = elapsedMs / (session.plannedSec * 1000);
  const quadrantsDone = Math.floor(fraction * QUADRANT_IDS.length);
  // Half of 75 s or 105 s is not a whole second. Rounding it down would lose the halfway star.
  const finishedQuadrantsSec = Math.ceil(
    (session.plannedSec * quadrantsDone) / QUADRANT_IDS.length,
  );
  return {
    ...session,
    actualSec: Math.max(Math.floor(elapsedMs / 1000), finishedQuadrantsSec),
    completed: fraction >= 1,
    quadrantsDone,
  };
}

export function listCompletedSlots(sessions, localDate) {
  return sessions
    .filter((session) => session.completed && session.localDate === localDate)
    .map(({ slot }) => slot);
}
