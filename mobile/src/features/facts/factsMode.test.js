import { addSessions, buildRecord } from '../../../test/factories';
import { createSeededRandom } from '../../../test/seededRandom';
import { getFact } from '../../catalog/facts';
import { factsMode } from './factsMode';

const { getFraction } = createSeededRandom();

function createPlan(record, plannedSec = 120) {
  return factsMode.createPlan({ session: { plannedSec }, record, getFraction });
}

test('facts come from the favorite topics', () => {
  const { playlistIds } = createPlan(buildRecord({ child: { topicIds: ['ocean'] } }));
  expect(new Set(playlistIds.map((id) => getFact(id).categoryId))).toEqual(new Set(['ocean']));
});

test('one topic gives 20 different facts over three sessions before the first repeat', () => {
  let record = buildRecord({ child: { topicIds: ['space'], durationOverrideSec: 120 } });
  const shownIds = [];
  for (const startedAt of ['2027-03-10T08:00', '2027-03-10T19:00', '2027-03-11T08:00']) {
    const { playlistIds } = createPlan(record);
    shownIds.push(...playlistIds);
    record = addSessions(record, [{ startedAt, mode: 'facts', contentId: null, playlistIds }]);
  }

  expect(new Set(shownIds.slice(0, 20)).size).toBe(20);
});

test('facts that a quit session did not reach stay unheard', () => {
  const playlistIds = ['space-01', 'space-02', 'space-03', 'space-04'];
  const record = addSessions(buildRecord(), [
    { mode: 'facts', contentId: null, playlistIds, actualSec: 20 },
  ]);
  expect(record.heardIds.facts).toEqual(['space-01', 'space-02']);
});

test.each([
  [60, 4],
  [75, 5],
  [120, 8],
])('a %i s session has %i facts', (plannedSec, expectedCount) => {
  expect(createPlan(buildRecord(), plannedSec).playlistIds).toHaveLength(expectedCount);
});
