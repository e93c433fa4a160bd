import * as fc from 'fast-check';

import { DURATIONS_SEC } from './duration';
import { scheduleVoiceClips } from './voiceSchedule';

test('a cue precedes content that is due at the same time', () => {
  const clips = scheduleVoiceClips(60_000, [
    { audioKey: 'fact', startMs: 15_000, durationMs: 6000 },
  ]);
  expect(clips.map(({ audioKey }) => audioKey)).toEqual([
    'prompts/quadrant-upper-left',
    'prompts/quadrant-upper-right',
    'fact',
    'prompts/quadrant-lower-left',
    'prompts/quadrant-lower-right',
  ]);
});

test('a cue that is due during a clip waits for the next gap', () => {
  const clips = scheduleVoiceClips(75_000, [
    { audioKey: 'fact', startMs: 15_000, durationMs: 6000 },
  ]);
  expect(clips[2]).toMatchObject({ audioKey: 'prompts/quadrant-upper-right', startMs: 21_250 });
});

test.each(DURATIONS_SEC)('no two clips of a %i s session overlap', (plannedSec) => {
  const contentClipArbitrary = fc.record({
    startMs: fc.nat(plannedSec * 1000),
    durationMs: fc.nat(11_500),
  });
  fc.assert(
    fc.property(fc.array(contentClipArbitrary), (contentClips) => {
      const clips = scheduleVoiceClips(plannedSec * 1000, contentClips);
      clips.slice(1).forEach(({ startMs }, index) => {
        expect(startMs).toBeGreaterThan(clips[index].startMs + clips[index].durationMs);
      });
    }),
    { seed: 1 },
  );
});
