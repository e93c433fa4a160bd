import { getLineIndex, getWordIndex } from './timeline';

const LINES = [
  { text: 'Hello there.', wordStartsMs: [1000, 1400], endMs: 1900 },
  { text: 'Goodbye.', wordStartsMs: [3000], endMs: 3600 },
];

test.each([
  [0, 0],
  [2800, 0],
  [2850, 1],
])('at %i ms the line index is %i', (positionMs, expectedIndex) => {
  expect(getLineIndex(LINES, positionMs)).toBe(expectedIndex);
});

test.each([
  [999, -1],
  [1000, 0],
  [1400, 1],
  [1900, 2],
])('at %i ms the word index is %i', (positionMs, expectedIndex) => {
  expect(getWordIndex(LINES[0], positionMs)).toBe(expectedIndex);
});
