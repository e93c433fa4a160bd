import { DURATIONS_SEC } from '../domain/duration';
import { SONGS } from './songs';
import { getStoryTimeline, STORIES } from './stories';

function listLineTimes(lines) {
  return lines.flatMap(({ wordStartsMs, endMs }) => [...wordStartsMs, endMs]);
}

function expectAscending(timesMs) {
  expect(timesMs).toEqual([...timesMs].sort((first, second) => first - second));
}

describe.each(STORIES)('story $id', ({ id, pages }) => {
  const timelines = DURATIONS_SEC.map((durationSec) => ({
    durationMs: durationSec * 1000,
    ...getStoryTimeline(id, durationSec),
  }));

  test('has 8 ordered pages in every variant', () => {
    for (const { pageStartsMs, endCardMs } of timelines) {
      expect(pageStartsMs).toHaveLength(8);
      expectAscending([...pageStartsMs, endCardMs]);
    }
  });

  test('has ordered words, then "The End", in every variant', () => {
    for (const { lines, endCardMs, durationMs } of timelines) {
      expectAscending([...listLineTimes(lines), endCardMs, durationMs]);
    }
  });

  test('gains four lines with each longer variant', () => {
    expect(timelines.map(({ lines }) => lines.length - timelines[0].lines.length)).toEqual([
      0, 4, 8, 12, 16,
    ]);
  });

  test('has one timestamp per word', () => {
    const lines = [...timelines, ...pages].flatMap((part) => part.lines);
    expect(
      lines.filter(({ text, wordStartsMs }) => text.split(' ').length !== wordStartsMs.length),
    ).toEqual([]);
  });
});

describe.each(SONGS)('song $id', ({ lines, slides }) => {
  test('has ordered words', () => {
    expectAscending(lines.flatMap(({ wordStartsMs }) => wordStartsMs));
  });

  test('sings no line across the end of a session', () => {
    const cutLines = lines.filter(({ wordStartsMs, endMs }) =>
      DURATIONS_SEC.some(
        (durationSec) => wordStartsMs[0] < durationSec * 1000 && endMs > durationSec * 1000,
      ),
    );
    expect(cutLines).toEqual([]);
  });

  test('shows 4 slides within the shortest session', () => {
    const numbers = slides.filter(({ startMs }) => startMs < 60_000).map(({ number }) => number);
    expect(new Set(numbers)).toEqual(new Set([1, 2, 3, 4]));
  });
});
