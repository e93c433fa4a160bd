import { childProfileSchema } from '../../domain/childProfile';
import { createChildRecord } from '../../domain/childRecord';
import { writeChildRecord } from '../../services/storage/childRecords';
import { runWrite } from '../runWrite';
import { childRecordSaved, selectChildRecord } from '../slices/familySlice';

/** Repeating the call with the same `childId` adds nothing. */
export function addChild(childId, profile) {
  return runWrite(async (dispatch, getState, { storage, clock }) => {
    if (!selectChildRecord(getState(), childId)) {
      const record = createChildRecord(
        childId,
        childProfileSchema.parse(profile),
        clock.getNowMs(),
      );
      await writeChildRecord(storage, record);
      dispatch(childRecordSaved(record));
    }
  });
}

/**
 * Saves `getNextRecord(record, { nowMs, getFraction })` with one write, or with none if it returns
 * the same object or the child was deleted meanwhile. Resolves to `{ previousRecord, nextRecord }`.
 */
export function updateChildRecord(childId, getNextRecord) {
  return runWrite(async (dispatch, getState, { storage, clock, random }) => {
    const previousRecord = selectChildRecord(getState(), childId);
    const context = { nowMs: clock.getNowMs(), getFraction: random.getFraction };
    const nextRecord = previousRecord && getNextRecord(previousRecord, context);
    if (nextRecord !== previousRecord) {
      await writeChildRecord(storage, nextRecord);
      dispatch(childRecordSaved(nextRecord));
    }
    return { previousRecord, nextRecord };
  });
}

export function editChild(childId, profile) {
  return updateChildRecord(childId, (record) => ({
    ...record,
    child: { ...record.child, ...childProfileSchema.parse(profile) },
  }));
}
