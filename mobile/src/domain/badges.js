import { BADGES } from '../catalog/rewards';

/** Returns the child's value of the quantity that `badge.rule.threshold` limits. */
export function getBadgeValue(badge, { child, totals }) {
  const valuesByRuleType = {
    streak: child.bestStreak,
    sessions: totals.completedSessionCount,
    level: child.level,
    modes: totals.completedModes.length,
  };
  return valuesByRuleType[badge.rule.type];
}

/** Returns a BadgeEarned for each badge whose rule `record` meets and that it does not hold. */
export function findNewBadges(record, nowMs) {
  const earnedIds = record.badges.map(({ badgeId }) => badgeId);
  return BADGES.filter(({ id }) => !earnedIds.includes(id))
    .filter((badge) => getBadgeValue(badge, record) >= badge.rule.threshold)
    .map(({ id }) => ({ badgeId: id, earnedAt: nowMs }));
}
