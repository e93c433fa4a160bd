import { readChildRecords } from '../../services/storage/childRecords';
import { readPendingDeletion } from '../../services/storage/deletion';
import { readEntitlement } from '../../services/storage/entitlement';
import { readSettings } from '../../services/storage/settings';
import { deletionCommitted, storageLoaded } from '../actions';
import { finishPendingDeletion, ignoreStorageError, runWrite } from '../runWrite';
import { refreshToday, runForEachChild } from './maintenance';
import { recoverSession } from './sessions';

function loadStorage() {
  return runWrite(async (dispatch, _, { storage }) => {
    const [childEntries, settings, entitlement, pendingDeletion] = await Promise.all([
      readChildRecords(storage),
      readSettings(storage),
      readEntitlement(storage),
      readPendingDeletion(storage),
    ]);
    const unreadableIds = new Set(
      childEntries.filter(({ record }) => record === null).map(({ childId }) => childId),
    );
    const records = childEntries
      .filter(({ childId }) => !unreadableIds.has(childId))
      .map(({ record }) => record);
    dispatch(
      storageLoaded({ records, unreadableChildIds: [...unreadableIds], settings, entitlement }),
    );

    if (pendingDeletion !== null) {
      dispatch(deletionCommitted(pendingDeletion));
      await dispatch(finishPendingDeletion()).catch(ignoreStorageError);
    }
  });
}

/** Loads stored data and finishes what a killed app left undone. Rejects if storage is unavailable. */
export function loadFamily() {
  return async (dispatch) => {
    await dispatch(loadStorage());
    await dispatch(runForEachChild(recoverSession));
    await dispatch(refreshToday());
  };
}
