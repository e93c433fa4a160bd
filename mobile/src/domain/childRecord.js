import { BACKGROUNDS } from '../catalog/unlockables';
import { createCompanion } from './companion';
import { findNewUnlocks } from './unlocks';

/** Returns everything stored for a new child. `profile` matches childProfileSchema. */
export function createChildRecord(childId, profile, nowMs) {
  return {
    child: {
      id: childId,
      ...profile,
      level: 1,
      xp: 0,
      stars: 0,
      currentStreak: 0,
      bestStreak: 0,
      lastBrushDate: null,
      backgroundId: BACKGROUNDS[0].id,
      equippedCosmeticIds: [],
      createdAt: nowMs,
    },
    companion: createCompanion(nowMs),
    stickers: [],
    badges: [],
    unlocks: findNewUnlocks([], 1, nowMs),
    reminders: [],
    heardIds: { story: [], sing: [], facts: [], fun: [] },
    starGoal: null,
    totals: { completedSessionCount: 0, completedModes: [], lastCompletedDate: null },
    checkpoint: null,
    recentSessions: [],
  };
}
