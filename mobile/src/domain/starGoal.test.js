import { addSessions, buildRecord } from '../../test/factories';
import { applyCareAction } from './companionCare';
import { countGoalStars } from './starGoal';

function buildRecordWithGoal(times, targetStars = 12) {
  const starGoal = { treatId: 'park', title: 'Trip to the park', targetStars, starsBySlot: {} };
  const sessions = times.map((time) => ({ startedAt: `2027-03-10T${time}` }));
  return addSessions(buildRecord({ starGoal, child: { stars: 40 } }), sessions);
}

test('a morning and an evening session add 6 stars', () => {
  expect(countGoalStars(buildRecordWithGoal(['07:30', '19:30']).starGoal)).toBe(6);
});

test('rerunning the timer in one slot adds nothing', () => {
  expect(countGoalStars(buildRecordWithGoal(['07:30', '07:35', '07:40']).starGoal)).toBe(3);
});

test('the jar stops at its target', () => {
  expect(countGoalStars(buildRecordWithGoal(['07:30', '19:30'], 4).starGoal)).toBe(4);
});

test('a target lowered below the earned stars gives a full jar', () => {
  expect(
    countGoalStars({ ...buildRecordWithGoal(['07:30', '19:30']).starGoal, targetStars: 4 }),
  ).toBe(4);
});

test('feeding the companion takes no star from the jar', () => {
  expect(countGoalStars(applyCareAction(buildRecordWithGoal(['07:30']), 'feed', 0).starGoal)).toBe(
    3,
  );
});
