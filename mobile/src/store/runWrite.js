import { removeDeletedKeys } from '../services/storage/deletion';
import { StorageWriteError, UnreadableRecordError } from '../services/storage/errors';
import { deletionFinished } from './slices/deletionSlice';

export function finishPendingDeletion() {
  return async (dispatch, getState, { storage }) => {
    const { pendingDeletion } = getState();
    if (pendingDeletion !== null) {
      await removeDeletedKeys(storage, pendingDeletion);
      dispatch(deletionFinished());
    }
  };
}

/**
 * Runs `thunk` after every earlier write has settled, so it computes from current state. `thunk`
 * must not await another runWrite, which would wait for it in turn.
 */
export function runWrite(thunk) {
  return (dispatch, _, { enqueueWrite }) =>
    enqueueWrite(async () => {
      // An unfinished erase would remove this write at the next launch.
      await dispatch(finishPendingDeletion());
      return dispatch(thunk);
    });
}

/** A rejection handler for storage work that is repeated later or that no user action depends on. */
export function ignoreStorageError(error) {
  if (!(error instanceof StorageWriteError || error instanceof UnreadableRecordError)) {
    throw error;
  }
}
