import { createChildRecord } from '../src/domain/childRecord';
import { shiftDate } from '../src/domain/dates';
import { createRange } from '../src/domain/numbers';
import { createSession, updateSessionProgress } from '../src/domain/session';
import { recordSession } from '../src/domain/sessionRecording';
import { DEFAULT_ENTITLEMENT } from '../src/services/storage/entitlement';
import { ENTITLEMENT_KEY, getChildKey, SETTINGS_KEY } from '../src/services/storage/keys';
import { DEFAULT_SETTINGS } from '../src/services/storage/settings';
import { createSeededRandom } from './seededRandom';
import { DEFAULT_NOW, parseLocalTime } from './time';

export const PROFILE = {
  name: 'Maya',
  birthYear: 2021,
  avatarId: 'fox',
  topicIds: ['space'],
  durationOverrideSec: null,
};

/** Returns the record of a new child, Maya, aged 6, with id 'maya'. `child` and `companion` are merged. */
export function buildRecord({ child, companion, createdAt = DEFAULT_NOW, ...recordFields } = {}) {
  const record = createChildRecord('maya', PROFILE, parseLocalTime(createdAt));
  return {
    ...record,
    ...recordFields,
    child: { ...record.child, ...child },
    companion: { ...record.companion, ...companion },
  };
}

/** Returns a SessionSnapshot that starts at the local time `startedAt`. It is completed without `actualSec`. */
export function buildSnapshot(
  record,
  {
    startedAt = DEFAULT_NOW,
    actualSec,
    mode = 'story',
    contentId = 'lantern-walk',
    playlistIds = [],
  } = {},
) {
  const nowMs = parseLocalTime(startedAt);
  const session = createSession({
    id: `${record.child.id}-${nowMs}`,
    child: record.child,
    mode,
    contentId,
    nowMs,
  });
  return {
    session: updateSessionProgress(session, (actualSec ?? session.plannedSec) * 1000),
    playlistIds,
  };
}

/** Applies one session per entry of `sessionOptions` (see buildSnapshot), with the real rules. */
export function addSessions(initialRecord, sessionOptions) {
  const { getFraction } = createSeededRandom();
  return sessionOptions.reduce((record, options) => {
    const snapshot = buildSnapshot(record, options);
    return recordSession(record, snapshot, { nowMs: snapshot.session.startedAt, getFraction });
  }, initialRecord);
}

/** Returns addSessions options for 07:30 and 19:30 on `dayCount` dates from `firstDate`. */
export function listTwiceDailySessions(firstDate, dayCount) {
  return createRange(0, dayCount - 1).flatMap((dayIndex) =>
    ['07:30', '19:30'].map((time) => ({ startedAt: `${shiftDate(firstDate, dayIndex)}T${time}` })),
  );
}

/** Returns the storage entries of a family that has finished Welcome. */
export function buildStorageEntries({ records = [buildRecord()], settings, entitlement } = {}) {
  const valuesByKey = [
    [SETTINGS_KEY, { ...DEFAULT_SETTINGS, hasSeenWelcome: true, ...settings }],
    [ENTITLEMENT_KEY, { ...DEFAULT_ENTITLEMENT, ...entitlement }],
    ...records.map((record) => [getChildKey(record.child.id), record]),
  ];
  return Object.fromEntries(valuesByKey.map(([key, value]) => [key, JSON.stringify(value)]));
}
