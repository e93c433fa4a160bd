import { updateChildRecord } from './childRecords';

/** `goalFields` matches starGoalFieldsSchema. Changing a goal keeps the stars in its jar. */
export function saveStarGoal(childId, goalFields) {
  return updateChildRecord(childId, (record) => ({
    ...record,
    starGoal: { starsBySlot: {}, ...record.starGoal, ...goalFields },
  }));
}

export function removeStarGoal(childId) {
  return updateChildRecord(childId, (record) => ({ ...record, starGoal: null }));
}
