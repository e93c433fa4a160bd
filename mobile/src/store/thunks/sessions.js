import { getSessionOutcome } from '../../domain/sessionOutcome';
import { recordSession, recoverCheckpoint, setCheckpoint } from '../../domain/sessionRecording';
import { consumeFreeSession } from '../../domain/trial';
import { ignoreStorageError } from '../runWrite';
import { readClock } from '../slices/clockSlice';
import { updateEntitlement } from '../slices/entitlementSlice';
import { updateChildRecord } from './childRecords';

/** A failed checkpoint does not interrupt brushing: the final save reports failures. */
export function saveCheckpoint(snapshot) {
  const { id, childId } = snapshot.session;
  return (dispatch) =>
    dispatch(
      updateChildRecord(childId, (record, context) =>
        setCheckpoint(recoverCheckpoint(record, id, context), snapshot),
      ),
    ).catch(ignoreStorageError);
}

/** Writes only if the child has a checkpoint of a session other than `runningSessionId`. */
export function recoverSession(childId, runningSessionId = null) {
  return updateChildRecord(childId, (record, context) =>
    recoverCheckpoint(record, runningSessionId, context),
  );
}

/** Saves an ended session. Resolves to its outcome, or to null if it was saved before. */
export function finishSession(snapshot) {
  const { session } = snapshot;
  return async (dispatch) => {
    dispatch(readClock());
    await dispatch(recoverSession(session.childId, session.id));
    const { previousRecord, nextRecord } = await dispatch(
      updateChildRecord(session.childId, (record, context) =>
        recordSession(record, snapshot, context),
      ),
    );
    if (nextRecord === previousRecord) {
      return null;
    }
    // The rewards are saved. If this write fails, the family keeps the free session.
    await dispatch(
      updateEntitlement((entitlement) => consumeFreeSession(entitlement, session)),
    ).catch(ignoreStorageError);
    return getSessionOutcome(previousRecord, nextRecord);
  };
}
