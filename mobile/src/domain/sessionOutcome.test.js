import { buildRecord } from '../../test/factories';
import {
  buildBrushedRecord,
  buildOwnedStickers,
  buildParkGoal,
  simulateSession,
} from '../../test/rewardFactories';
import { STICKERS } from '../catalog/rewards';

test('a first completed session reports its stars, mood, sticker and badge', () => {
  expect(simulateSession(buildRecord()).outcome).toMatchObject({
    starCount: 3,
    goalStarCount: 0,
    moodGain: 15,
    sticker: { count: 1 },
    badgeIds: ['sessions-1'],
    newLevel: null,
    unlockedIds: [],
  });
});

test('a partial session reports one star and nothing else', () => {
  expect(simulateSession(buildBrushedRecord(4), { actualSec: 40 }).outcome).toMatchObject({
    starCount: 1,
    moodGain: 0,
    sticker: null,
    badgeIds: [],
    newLevel: null,
    unlockedIds: [],
  });
});

test('a duplicate reports its new count', () => {
  const record = buildRecord({ stickers: buildOwnedStickers(STICKERS, 2) });
  expect(simulateSession(record).outcome.sticker.count).toBe(3);
});

test('the mood gain stops at a full meter', () => {
  expect(simulateSession(buildRecord({ companion: { mood: 95 } })).outcome.moodGain).toBe(5);
});

test('the goal stars stop at the target', () => {
  expect(simulateSession(buildRecord({ starGoal: buildParkGoal(29) })).outcome.goalStarCount).toBe(
    1,
  );
});
