import { starGoalFieldsSchema } from '../../domain/starGoal';
import { updateChildRecord } from './childRecords';

/** Changing a goal keeps the stars in its jar. */
export function saveStarGoal(childId, goalFields) {
  return updateChildRecord(childId, (record) => ({
    ...record,
    starGoal: { starsBySlot: {}, ...record.starGoal, ...starGoalFieldsSchema.parse(goalFields) },
  }));
}

export function removeStarGoal(childId) {
  return updateChildRecord(childId, (record) => ({ ...record, starGoal: null }));
}
