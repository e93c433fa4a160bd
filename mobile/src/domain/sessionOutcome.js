import { countGoalStars } from './starGoal';
import { findOwnedSticker } from './stickers';

function findGainedSticker(previousStickers, nextStickers) {
  return nextStickers.find(
    ({ stickerId, count }) => count !== findOwnedSticker(previousStickers, stickerId)?.count,
  );
}

/** Describes what one session changed, for the celebration. */
export function getSessionOutcome(previousRecord, nextRecord) {
  const { child, companion, starGoal } = nextRecord;
  return {
    session: nextRecord.recentSessions.at(-1),
    starCount: child.stars - previousRecord.child.stars,
    goalStarCount: starGoal
      ? countGoalStars(starGoal) - countGoalStars(previousRecord.starGoal)
      : 0,
    moodGain: companion.mood - previousRecord.companion.mood,
    sticker: findGainedSticker(previousRecord.stickers, nextRecord.stickers) ?? null,
    badgeIds: nextRecord.badges.slice(previousRecord.badges.length).map(({ badgeId }) => badgeId),
    newLevel: child.level > previousRecord.child.level ? child.level : null,
    unlockedIds: nextRecord.unlocks
      .slice(previousRecord.unlocks.length)
      .map(({ itemId }) => itemId),
  };
}
