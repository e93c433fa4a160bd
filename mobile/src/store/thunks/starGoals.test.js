import { createTestServices } from '../../../test/createTestServices';
import { buildRecord } from '../../../test/factories';
import { loadStore } from '../../../test/loadStore';
import { buildParkGoal } from '../../../test/rewardFactories';
import { formatGoalProgress } from '../../domain/starGoal';
import { saveStarGoal } from './starGoals';

const ZOO_GOAL = { treatId: 'zoo', title: 'Zoo', targetStars: 42 };

async function replaceParkGoal(goalFields) {
  const records = [buildRecord({ starGoal: buildParkGoal(9) })];
  const store = await loadStore(createTestServices({ records }));
  return store.dispatch(saveStarGoal('maya', goalFields));
}

test('changing a goal keeps its stars', async () => {
  const { nextRecord } = await replaceParkGoal(ZOO_GOAL);
  expect(formatGoalProgress(nextRecord.starGoal)).toBe('9 of 42 stars');
});

test('a goal that would make the child record unreadable is rejected', async () => {
  await expect(replaceParkGoal({ ...ZOO_GOAL, title: ' ' })).rejects.toThrow('Enter the treat.');
});
