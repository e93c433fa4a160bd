import { beginDeletion } from '../../services/storage/deletion';
import { deletionCommitted } from '../actions';
import { finishPendingDeletion, ignoreStorageError, runWrite } from '../runWrite';

function deleteData(deletion) {
  return runWrite(async (dispatch, _, { storage }) => {
    await beginDeletion(storage, deletion);
    dispatch(deletionCommitted(deletion));
    // After a failure here, the next write or launch removes the remaining keys.
    await dispatch(finishPendingDeletion()).catch(ignoreStorageError);
  });
}

export function deleteChild(childId) {
  return deleteData({ scope: 'child', childId });
}

export function eraseAllData() {
  return deleteData({ scope: 'all' });
}
