import { grantCompletionRewards } from './completionRewards';
import { updateHeardIds } from './playlist';
import { addGoalStars } from './starGoal';
import { calculateStars } from './stars';

/**
 * @typedef {object} SessionSnapshot A session at one moment. A checkpoint is a stored snapshot.
 * @property {object} session
 * @property {string[]} playlistIds Its facts or jokes in order; empty for a story or song.
 */

function isRecorded(record, session) {
  return record.recentSessions.some(({ id }) => id === session.id);
}

/**
 * Adds an ended session and its rewards, once per session id.
 * @param {SessionSnapshot} snapshot
 * @param {{ nowMs: number, getFraction: () => number }} context
 */
export function recordSession(record, snapshot, context) {
  const { session } = snapshot;
  if (isRecorded(record, session)) {
    return record;
  }
  const starCount = calculateStars(session.actualSec, session.plannedSec);
  const nextRecord = {
    ...record,
    child: { ...record.child, stars: record.child.stars + starCount },
    starGoal: record.starGoal && addGoalStars(record.starGoal, session, starCount),
    heardIds: updateHeardIds(record.heardIds, snapshot),
    checkpoint: null,
    recentSessions: [...record.recentSessions, session],
  };
  return session.completed ? grantCompletionRewards(nextRecord, session, context) : nextRecord;
}

/** Records the session of a checkpoint that belongs to any session but `runningSessionId`. */
export function recoverCheckpoint(record, runningSessionId, context) {
  const isAbandoned =
    record.checkpoint !== null && record.checkpoint.session.id !== runningSessionId;
  return isAbandoned ? recordSession(record, record.checkpoint, context) : record;
}

export function setCheckpoint(record, snapshot) {
  return isRecorded(record, snapshot.session) ? record : { ...record, checkpoint: snapshot };
}
