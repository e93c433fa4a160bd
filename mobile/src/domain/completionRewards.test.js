import * as fc from 'fast-check';

import { addSessions, buildRecord, listTwiceDailySessions } from '../../test/factories';
import { parseLocalTime } from '../../test/time';
import { childRecordSchema } from '../services/storage/childRecordSchema';
import { sumNumbers } from './numbers';
import { MODES } from './session';

const YEAR_SESSIONS = listTwiceDailySessions('2027-01-01', 365).map((options, index) => ({
  ...options,
  mode: MODES[index % MODES.length],
}));

/** Returns the 1-based number of the session that started at `timestampMs`, or 0 for none. */
function getSessionNumber(timestampMs) {
  return YEAR_SESSIONS.findIndex(({ startedAt }) => parseLocalTime(startedAt) === timestampMs) + 1;
}

function simulateYear() {
  return addSessions(buildRecord({ createdAt: '2027-01-01T07:00' }), YEAR_SESSIONS);
}

describe('a simulated year of twice-daily brushing', () => {
  test('earns all 16 badges on the expected sessions', () => {
    const entries = simulateYear().badges.map(({ badgeId, earnedAt }) => [
      badgeId,
      getSessionNumber(earnedAt),
    ]);
    expect(entries).toEqual([
      ['sessions-1', 1],
      ['all-modes', 4],
      ['streak-3', 5],
      ['level-2', 5],
      ['sessions-10', 10],
      ['streak-7', 13],
      ['level-3', 15],
      ['streak-14', 27],
      ['level-4', 30],
      ['sessions-50', 50],
      ['level-5', 50],
      ['streak-30', 59],
      ['sessions-100', 100],
      ['streak-100', 199],
      ['sessions-250', 250],
      ['sessions-500', 500],
    ]);
  });

  test('unlocks all 44 items on the expected sessions', () => {
    const itemIdsBySession = {};
    for (const { itemId, unlockedAt } of simulateYear().unlocks) {
      (itemIdsBySession[getSessionNumber(unlockedAt)] ??= []).push(itemId);
    }
    expect(itemIdsBySession).toEqual({
      0: [
        'fox',
        'rabbit',
        'bear',
        'frog',
        'panda',
        'cat',
        'owl',
        'hedgehog',
        'sunny-meadow',
        'lily-pond',
        'party-hat',
        'round-glasses',
        'cozy-scarf',
      ],
      5: [
        'mouse',
        'duck',
        'dog',
        'autumn-woods',
        'seaside',
        'flower-crown',
        'star-glasses',
        'bow-tie',
      ],
      15: [
        'squirrel',
        'turtle',
        'raccoon',
        'snowy-hill',
        'pirate-hat',
        'winter-hat',
        'sunglasses',
        'bandana',
      ],
      30: [
        'deer',
        'beaver',
        'penguin',
        'firefly-night',
        'wizard-hat',
        'heart-glasses',
        'flower-garland',
      ],
      50: [
        'otter',
        'elephant',
        'lion',
        'cloud-castle',
        'moon-camp',
        'royal-crown',
        'hero-mask',
        'gold-medal',
      ],
    });
  });

  test('ends with 2190 stars, 7300 XP and a streak of 365', () => {
    expect(simulateYear().child).toMatchObject({
      stars: 2190,
      xp: 7300,
      level: 5,
      currentStreak: 365,
    });
  });

  test('finds its 60th sticker in month four with the default seed', () => {
    expect(getSessionNumber(simulateYear().stickers[59].firstAt)).toBe(225);
  });
});

test('any mix of sessions gives a valid record with 10 XP and one sticker per completed one', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 60, size: 'max' }), (completions) => {
      const sessions = completions.map((isCompleted, index) => ({
        ...YEAR_SESSIONS[index],
        actualSec: isCompleted ? undefined : 45,
      }));
      const { child, stickers } = childRecordSchema.parse(addSessions(buildRecord(), sessions));
      const completedCount = completions.filter(Boolean).length;
      expect(child.xp).toBe(10 * completedCount);
      expect(sumNumbers(stickers.map(({ count }) => count))).toBe(completedCount);
    }),
    { seed: 1, numRuns: 40 },
  );
});
