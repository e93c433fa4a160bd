import { applyCareAction, getCareRefusal } from '../../domain/companionCare';
import { updateChildRecord } from './childRecords';

/** Resolves to the reason for a refusal, or to null once the action is saved. */
export function careForCompanion(childId, action) {
  return async (dispatch) => {
    const { previousRecord } = await dispatch(
      updateChildRecord(childId, (record, { nowMs }) => applyCareAction(record, action, nowMs)),
    );
    return getCareRefusal(previousRecord, action);
  };
}
