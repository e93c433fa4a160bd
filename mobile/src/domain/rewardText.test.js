import { describeBadgeProgress, describeEdgeProgress } from './rewardText';

test.each([
  [1, '2 more for silver'],
  [3, 'Shiny silver edge!'],
  [5, '1 more for gold'],
  [6, 'Shiny gold edge!'],
  [9, 'Shiny gold edge!'],
])('a count of %i reads "%s"', (count, expectedText) => {
  expect(describeEdgeProgress(count)).toBe(expectedText);
});

test.each([
  ['sessions', 1, '0 of 1 brush'],
  ['level', 5, '0 of 5 brushes'],
  ['streak', 7, '0 of 7 days'],
  ['modes', 4, '0 of 4 ways to brush'],
])('a %s badge with the target %i reads "%s"', (type, target, expectedText) => {
  expect(describeBadgeProgress({ type }, { value: 0, target })).toBe(expectedText);
});
