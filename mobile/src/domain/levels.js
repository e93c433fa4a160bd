export const XP_PER_SESSION = 10;
const LEVEL_START_XP = [0, 50, 150, 300, 500];
export const MAX_LEVEL = LEVEL_START_XP.length;

export function getLevel(xp) {
  return LEVEL_START_XP.filter((startXp) => xp >= startXp).length;
}

/** Returns the number of completed sessions from 0 XP to the start of `level`. */
export function countSessionsToLevel(level) {
  return LEVEL_START_XP[level - 1] / XP_PER_SESSION;
}

/** Returns the progress toward the next level, or null at the top level. */
export function getLevelProgress(xp) {
  const level = getLevel(xp);
  if (level === MAX_LEVEL) {
    return null;
  }
  const startXp = LEVEL_START_XP[level - 1];
  const nextLevelXp = LEVEL_START_XP[level];
  return {
    nextLevelXp,
    fraction: (xp - startXp) / (nextLevelXp - startXp),
    remainingSessionCount: Math.ceil((nextLevelXp - xp) / XP_PER_SESSION),
  };
}
