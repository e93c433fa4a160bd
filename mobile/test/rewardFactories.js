import { getSessionOutcome } from '../src/domain/sessionOutcome';
import { addSessions, buildRecord, listTwiceDailySessions } from './factories';

// Ends at 07:30 on the date of DEFAULT_NOW.
const HISTORY = listTwiceDailySessions('2026-12-01', 100).slice(0, -1);

/**
 * Returns the record of a child who has brushed twice a day, `sessionCount` times, until this
 * morning. `child` applies before those sessions and the other overrides after them.
 */
export function buildBrushedRecord(sessionCount, { child, companion, ...recordFields } = {}) {
  const record = addSessions(buildRecord({ child }), HISTORY.slice(HISTORY.length - sessionCount));
  return { ...record, ...recordFields, companion: { ...record.companion, ...companion } };
}

export function buildOwnedStickers(stickers, count = 1) {
  return stickers.map(({ id }) => ({ stickerId: id, count, firstAt: 0, isNew: false }));
}

/** Returns a goal of 30 stars that holds `starCount`. */
export function buildParkGoal(starCount) {
  return {
    treatId: 'park',
    title: 'Trip to the park',
    targetStars: 30,
    starsBySlot: { '2027-03-01:morning': starCount },
  };
}

/** Records one session (see buildSnapshot for `options`) and returns `{ outcome, record }`. */
export function simulateSession(previousRecord, options = {}) {
  const record = addSessions(previousRecord, [options]);
  return { outcome: getSessionOutcome(previousRecord, record), record };
}
