import {
  buildBrushedRecord,
  buildOwnedStickers,
  buildParkGoal,
  simulateSession,
} from '../../test/rewardFactories';
import PROMPT_DURATIONS from '../catalog/generated/promptDurations.json';
import { BADGES, STICKERS } from '../catalog/rewards';
import { listCelebrationSteps } from './celebrationSteps';
import { createRange, sumNumbers } from './numbers';
import { listSetStickers } from './stickerAlbum';

function listSessionSteps(sessionNumber, { actualSec, ...overrides } = {}) {
  const { outcome, record } = simulateSession(buildBrushedRecord(sessionNumber - 1, overrides), {
    actualSec,
  });
  return listCelebrationSteps(outcome, record);
}

/** Returns the steps of a second session, whose outcome and record take the given fields. */
function listOutcomeSteps(outcomeFields, recordFields) {
  const { outcome, record } = simulateSession(buildBrushedRecord(1));
  return listCelebrationSteps({ ...outcome, ...outcomeFields }, { ...record, ...recordFields });
}

const listStickerSteps = (stickerId, count, recordFields) =>
  listOutcomeSteps({ sticker: { stickerId, count } }, recordFields);
const listTypes = (steps) => steps.map(({ type }) => type);
const findStep = (steps, type) => steps.find((step) => step.type === type);
const listPromptCues = (step) => step.cues.filter(({ promptId }) => promptId);
const listPromptIds = (step) => listPromptCues(step).map(({ promptId }) => promptId);

describe('order', () => {
  test.each([
    ['an ordinary session', 2, {}, ['spit', 'stars', 'sticker']],
    ['a 1-star session', 2, { actualSec: 40 }, ['spit', 'stars']],
    ['a 0-star session', 2, { actualSec: 10 }, ['spit']],
    [
      'the 50th session',
      50,
      {},
      ['spit', 'stars', 'sticker', 'badge', 'badge', 'level', 'unlocks'],
    ],
    [
      'a session that fills the jar',
      2,
      { starGoal: buildParkGoal(28) },
      ['spit', 'stars', 'sticker', 'goal'],
    ],
    [
      'a 1-star session that fills the jar',
      2,
      { actualSec: 40, starGoal: buildParkGoal(29) },
      ['spit', 'stars', 'goal'],
    ],
    [
      'a session after the jar was filled',
      2,
      { starGoal: buildParkGoal(30) },
      ['spit', 'stars', 'sticker'],
    ],
  ])('%s has the expected steps', (_, sessionNumber, options, expectedTypes) => {
    expect(listTypes(listSessionSteps(sessionNumber, options))).toEqual(expectedTypes);
  });

  test.each([
    ['the last sticker of a set adds a', 1, ['spit', 'stars', 'sticker', 'set']],
    ['a duplicate in a complete set adds no', 2, ['spit', 'stars', 'sticker']],
  ])('%s set step', (_, count, expectedTypes) => {
    const stickers = buildOwnedStickers(listSetStickers('forest-friends'));
    expect(listTypes(listStickerSteps('acorn', count, { stickers }))).toEqual(expectedTypes);
  });
});

describe('sound', () => {
  test('the stars land one by one with rising chimes and haptics', () => {
    expect(
      findStep(listSessionSteps(2), 'stars').cues.filter(({ hasHaptic }) => hasHaptic),
    ).toMatchObject([
      { effectId: 'star-1', startMs: 300 },
      { effectId: 'star-2', startMs: 650 },
      { effectId: 'star-3', startMs: 1000 },
    ]);
  });

  test.each([
    [1, ['reward-new-common', 'sticker-acorn']],
    [2, ['reward-count-2']],
    [3, ['reward-count-3', 'reward-edge-silver']],
    [6, ['reward-count-6', 'reward-edge-gold']],
    [7, ['reward-count-more']],
  ])('a sticker with a count of %i speaks %j', (count, expectedIds) => {
    expect(listPromptIds(findStep(listStickerSteps('acorn', count), 'sticker'))).toEqual(
      expectedIds,
    );
  });

  test.each([
    ['Auto duration', {}, ['reward-level-4', 'reward-time-105']],
    ['a duration override', { durationOverrideSec: 60 }, ['reward-level-4']],
    ['the age cap', { birthYear: 2024 }, ['reward-level-4']],
  ])('level 4 with %s announces a time only if it changed', (_, child, expectedIds) => {
    expect(listPromptIds(findStep(listSessionSteps(30, { child }), 'level'))).toEqual(expectedIds);
  });
});

describe('schedule', () => {
  test('a rarer gift takes longer to open', () => {
    const openTimesMs = ['acorn', 'firefly', 'treehouse', 'sleepy-bear'].map(
      (id) => findStep(listStickerSteps(id, 1), 'sticker').openMs,
    );
    expect(openTimesMs).toEqual([700, 950, 1700, 2400]);
  });

  test.each([1, 3, 6])(
    'any common or rare sticker with a count of %i is scheduled in under 8 s',
    (count) => {
      const totalsMs = STICKERS.filter(({ rarity }) => ['common', 'rare'].includes(rarity)).map(
        ({ id }) => sumNumbers(listStickerSteps(id, count).map(({ durationMs }) => durationMs)),
      );
      expect(Math.max(...totalsMs)).toBeLessThan(8000);
    },
  );

  test('every prompt exists and ends before the next prompt or step', () => {
    const steps = [
      ...[5, 15, 30, 50].flatMap((sessionNumber) => listSessionSteps(sessionNumber)),
      ...listSessionSteps(2, { actualSec: 40, starGoal: buildParkGoal(29) }),
      ...listOutcomeSteps({ badgeIds: BADGES.map(({ id }) => id) }),
      ...STICKERS.flatMap(({ id }) =>
        listStickerSteps(id, 1, { stickers: buildOwnedStickers(STICKERS) }),
      ),
      ...createRange(2, 7).flatMap((count) => listStickerSteps('acorn', count)),
    ];
    const truncatedCues = steps.flatMap((step) =>
      listPromptCues(step).filter(({ promptId, startMs }, index, cues) => {
        const endMs = startMs + (PROMPT_DURATIONS[promptId] ?? Infinity);
        return !(endMs < (cues[index + 1]?.startMs ?? step.durationMs));
      }),
    );
    expect(truncatedCues).toEqual([]);
  });
});
