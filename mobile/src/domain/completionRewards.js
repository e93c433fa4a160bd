import { findNewBadges } from './badges';
import { raiseMoodForSession, repairDecayDate } from './companion';
import { getLevel, XP_PER_SESSION } from './levels';
import { addSticker, drawSticker } from './stickers';
import { updateStreak } from './streak';
import { findNewUnlocks } from './unlocks';

function advanceChild({ child, totals }, session) {
  const xp = child.xp + XP_PER_SESSION;
  const streak = updateStreak(child, session.localDate, totals.lastCompletedDate);
  return { ...child, ...streak, xp, level: getLevel(xp) };
}

function advanceTotals(totals, session) {
  return {
    completedSessionCount: totals.completedSessionCount + 1,
    completedModes: [...new Set([...totals.completedModes, session.mode])],
    lastCompletedDate: session.localDate,
  };
}

function advanceCompanion({ companion, totals }, session, nowMs) {
  const repairedCompanion = repairDecayDate(companion, session.localDate, totals.lastCompletedDate);
  return raiseMoodForSession(repairedCompanion, nowMs);
}

/** Grants what only a completed session earns: XP, streak, mood, a sticker, unlocks and badges. */
export function grantCompletionRewards(record, session, { nowMs, getFraction }) {
  const child = advanceChild(record, session);
  const sticker = drawSticker(record.stickers, getFraction);
  const advancedRecord = {
    ...record,
    child,
    totals: advanceTotals(record.totals, session),
    companion: advanceCompanion(record, session, nowMs),
    stickers: addSticker(record.stickers, sticker.id, nowMs),
    unlocks: [...record.unlocks, ...findNewUnlocks(record.unlocks, child.level, nowMs)],
  };
  return { ...advancedRecord, badges: [...record.badges, ...findNewBadges(advancedRecord, nowMs)] };
}
