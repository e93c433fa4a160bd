import * as fc from 'fast-check';

import { createTimer, reduceTimer } from './sessionTimer';

const PLAYING = { isPlaying: true, positionMs: null };
const SILENT = { isPlaying: false, positionMs: null };

function createEvent(type, monotonicMs, { wallMs = monotonicMs, audio = PLAYING } = {}) {
  return { type, time: { monotonicMs, wallMs }, audio };
}

function applyEvents(timer, ...events) {
  return events.reduce(reduceTimer, timer);
}

const LOADING = applyEvents(createTimer(60_000), createEvent('play', 0));
const AT_20_SEC = applyEvents(
  LOADING,
  createEvent('tick', 0),
  createEvent('tick', 10_000),
  createEvent('tick', 20_000),
);
const PAUSED = applyEvents(AT_20_SEC, createEvent('pause', 20_000));

test('time holds while the audio loads', () => {
  expect(applyEvents(LOADING, createEvent('tick', 1500, { audio: SILENT })).elapsedMs).toBe(0);
});

test('time starts at the position of the audio', () => {
  const audio = { isPlaying: true, positionMs: 120 };
  expect(applyEvents(LOADING, createEvent('tick', 900, { audio })).elapsedMs).toBe(120);
});

test('an audio position beyond the planned time is clamped to it', () => {
  const audio = { isPlaying: true, positionMs: 64_000 };
  expect(applyEvents(LOADING, createEvent('tick', 900, { audio })).elapsedMs).toBe(60_000);
});

test('time starts after 2 s without audio', () => {
  const timer = applyEvents(
    LOADING,
    createEvent('tick', 2000, { audio: SILENT }),
    createEvent('tick', 5000, { audio: SILENT }),
  );
  expect(timer).toMatchObject({ status: 'running', elapsedMs: 3000 });
});

test('a 5 s stall counts as brushing', () => {
  expect(applyEvents(AT_20_SEC, createEvent('tick', 25_000)).elapsedMs).toBe(25_000);
});

test('a gap over 10 s is a pause that began at the last tick', () => {
  expect(applyEvents(AT_20_SEC, createEvent('tick', 30_001))).toMatchObject({
    status: 'paused',
    elapsedMs: 20_000,
  });
});

test('a wall clock that moves back changes nothing', () => {
  const timer = applyEvents(AT_20_SEC, createEvent('tick', 21_000, { wallMs: -3_600_000 }));
  expect(timer).toMatchObject({ status: 'running', elapsedMs: 21_000 });
});

test('one silent tick is not an interruption', () => {
  expect(applyEvents(AT_20_SEC, createEvent('tick', 20_170, { audio: SILENT })).status).toBe(
    'running',
  );
});

test('an interruption pauses at the last audible moment', () => {
  expect(applyEvents(AT_20_SEC, createEvent('tick', 21_000, { audio: SILENT }))).toMatchObject({
    status: 'paused',
    elapsedMs: 20_000,
  });
});

test.each([
  [320_000, 'paused'],
  [320_001, 'ended'],
])('a pause from 20 s is, at wall time %i ms, %s', (wallMs, expectedStatus) => {
  expect(applyEvents(PAUSED, createEvent('tick', 21_000, { wallMs })).status).toBe(expectedStatus);
});

test('an expired pause cannot be resumed', () => {
  expect(applyEvents(PAUSED, createEvent('play', 400_000)).status).toBe('ended');
});

test('elapsed time never exceeds the planned time or the time that has passed', () => {
  const stepArbitrary = fc.record({
    type: fc.constantFrom('tick', 'tick', 'tick', 'pause', 'play'),
    gapMs: fc.nat(12_000),
    audio: fc.constantFrom(PLAYING, SILENT),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 60, maxLength: 90 }), (steps) => {
      let timer = LOADING;
      let nowMs = 0;
      for (const { type, gapMs, audio } of steps) {
        nowMs += gapMs;
        timer = reduceTimer(timer, createEvent(type, nowMs, { audio }));
        expect(timer.elapsedMs).toBeLessThanOrEqual(Math.min(nowMs, 60_000));
      }
    }),
    { seed: 1 },
  );
});
