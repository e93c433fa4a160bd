import { BADGES } from '../catalog/rewards';
import { countSessionsToLevel, XP_PER_SESSION } from './levels';
import { getDisplayedStreak } from './streak';

function isRuleMet({ type, threshold }, { child, totals }) {
  const valuesByRuleType = {
    streak: child.bestStreak,
    sessions: totals.completedSessionCount,
    level: child.level,
    modes: totals.completedModes.length,
  };
  return valuesByRuleType[type] >= threshold;
}

export function findEarnedBadge(earnedBadges, badgeId) {
  return earnedBadges.find((earned) => earned.badgeId === badgeId);
}

export function listUnearnedBadges(earnedBadges) {
  return BADGES.filter(({ id }) => !findEarnedBadge(earnedBadges, id));
}

/** Returns a BadgeEarned for each badge whose rule `record` meets and that it does not hold. */
export function findNewBadges(record, nowMs) {
  return listUnearnedBadges(record.badges)
    .filter(({ rule }) => isRuleMet(rule, record))
    .map(({ id }) => ({ badgeId: id, earnedAt: nowMs }));
}

/**
 * Returns `{ value, target }` for an unearned badge. A streak badge counts the running streak,
 * because a broken one cannot reach the target, and a level badge counts sessions.
 */
export function getBadgeProgress({ rule }, { child, totals }, today) {
  if (rule.type === 'level') {
    return { value: child.xp / XP_PER_SESSION, target: countSessionsToLevel(rule.threshold) };
  }
  const valuesByRuleType = {
    streak: getDisplayedStreak(child, today),
    sessions: totals.completedSessionCount,
    modes: totals.completedModes.length,
  };
  return { value: valuesByRuleType[rule.type], target: rule.threshold };
}
