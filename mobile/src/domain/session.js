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
  return {
    ...session,
    actualSec: Math.floor(elapsedMs / 1000),
    completed: fraction >= 1,
    quadrantsDone: Math.floor(fraction * QUADRANT_IDS.length),
  };
}

export function listCompletedSlots(sessions, localDate) {
  return sessions
    .filter((session) => session.completed && session.localDate === localDate)
    .map(({ slot }) => slot);
}
