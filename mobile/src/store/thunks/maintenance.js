import { decayCompanion } from '../../domain/companion';
import { excludeSessions, groupArchivableSessions } from '../../domain/sessionArchive';
import { appendToArchive } from '../../services/storage/sessionArchives';
import { ignoreStorageError, runWrite } from '../runWrite';
import { readClock, selectToday } from '../slices/clockSlice';
import { selectCanStartSession } from '../slices/entitlementSlice';
import { selectChildRecord, selectChildRecords } from '../slices/familySlice';
import { updateChildRecord } from './childRecords';

/** Dispatches `createThunk(childId)` for each child. One child's storage error stops no other. */
export function runForEachChild(createThunk) {
  return (dispatch, getState) =>
    Promise.all(
      selectChildRecords(getState()).map(({ child }) =>
        dispatch(createThunk(child.id)).catch(ignoreStorageError),
      ),
    );
}

function applyCompanionDecay(childId) {
  return (dispatch, getState) =>
    dispatch(
      updateChildRecord(childId, (record, { nowMs }) => {
        const companion = decayCompanion(record.companion, {
          sessions: record.recentSessions,
          // A session that runs across midnight can still complete the date on which it started.
          today: record.checkpoint?.session.localDate ?? selectToday(getState()),
          nowMs,
          isBrushingBlocked: !selectCanStartSession(getState()),
        });
        return companion === record.companion ? record : { ...record, companion };
      }),
    );
}

function archiveMonth({ childId, month, sessions }) {
  const writeArchive = async (_, getState, { storage }) => {
    const childExists = selectChildRecord(getState(), childId) !== undefined;
    if (childExists) {
      await appendToArchive(storage, { childId, month, sessions });
    }
  };
  return async (dispatch) => {
    await dispatch(runWrite(writeArchive));
    await dispatch(
      updateChildRecord(childId, (record) => ({
        ...record,
        recentSessions: excludeSessions(record.recentSessions, sessions),
      })),
    );
  };
}

function archiveChildSessions(childId) {
  return async (dispatch, getState) => {
    const { recentSessions } = selectChildRecord(getState(), childId);
    const sessionsByMonth = groupArchivableSessions(recentSessions, selectToday(getState()));
    for (const [month, sessions] of sessionsByMonth) {
      await dispatch(archiveMonth({ childId, month, sessions })).catch(ignoreStorageError);
    }
  };
}

/** Reads the clock and applies the dates that have passed to every companion. */
export function refreshToday() {
  return (dispatch) => {
    dispatch(readClock());
    return dispatch(runForEachChild(applyCompanionDecay));
  };
}

export function archiveOldSessions() {
  return runForEachChild(archiveChildSessions);
}
