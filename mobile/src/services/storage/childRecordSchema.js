import { z } from 'zod';

import { BADGES, STICKERS } from '../../catalog/rewards';
import { BACKGROUNDS, COSMETICS, UNLOCKABLES } from '../../catalog/unlockables';
import { childProfileSchema } from '../../domain/childProfile';
import { METER_MAX } from '../../domain/companion';
import { MAX_LEVEL } from '../../domain/levels';
import { reminderSchema } from '../../domain/reminders';
import { MODES } from '../../domain/session';
import { starGoalFieldsSchema } from '../../domain/starGoal';

// Objects are strict: dropping a field that a newer release wrote would lose it at the next write.
const count = z.number().int().nonnegative();
const timestamp = z.number().int();
const localDate = z.string().date();
const meter = count.max(METER_MAX);
const mode = z.enum(MODES);
const contentIds = z.array(z.string());

function createIdSchema(catalogItems) {
  return z.enum(catalogItems.map(({ id }) => id));
}

export const sessionSchema = z.strictObject({
  id: z.string(),
  childId: z.string(),
  mode,
  contentId: z.string().nullable(),
  plannedSec: count,
  actualSec: count,
  completed: z.boolean(),
  quadrantsDone: count,
  startedAt: timestamp,
  localDate,
  slot: z.enum(['morning', 'evening']),
});

const childSchema = childProfileSchema.extend({
  id: z.string(),
  level: z.number().int().min(1).max(MAX_LEVEL),
  xp: count,
  stars: count,
  currentStreak: count,
  bestStreak: count,
  lastBrushDate: localDate.nullable(),
  backgroundId: createIdSchema(BACKGROUNDS),
  equippedCosmeticIds: z.array(createIdSchema(COSMETICS)),
  createdAt: timestamp,
});

const companionSchema = z.strictObject({
  mood: meter,
  energy: meter,
  lastFedAt: timestamp.nullable(),
  lastUpdatedAt: timestamp,
  creationDate: localDate,
  nextDecayDate: localDate,
});

const ownedStickerSchema = z.strictObject({
  stickerId: createIdSchema(STICKERS),
  count,
  firstAt: timestamp,
  isNew: z.boolean(),
});

const unlockSchema = z.strictObject({
  itemId: createIdSchema(UNLOCKABLES),
  kind: z.enum(['avatar', 'background', 'cosmetic']),
  unlockedAt: timestamp,
});

const starGoalSchema = starGoalFieldsSchema.extend({ starsBySlot: z.record(z.string(), count) });

export const childRecordSchema = z.strictObject({
  child: childSchema,
  companion: companionSchema,
  stickers: z.array(ownedStickerSchema),
  badges: z.array(z.strictObject({ badgeId: createIdSchema(BADGES), earnedAt: timestamp })),
  unlocks: z.array(unlockSchema),
  reminders: z.array(reminderSchema),
  heardIds: z.strictObject({
    story: contentIds,
    sing: contentIds,
    facts: contentIds,
    fun: contentIds,
  }),
  starGoal: starGoalSchema.nullable(),
  totals: z.strictObject({
    completedSessionCount: count,
    completedModes: z.array(mode),
    lastCompletedDate: localDate.nullable(),
  }),
  checkpoint: z.strictObject({ session: sessionSchema, playlistIds: contentIds }).nullable(),
  recentSessions: z.array(sessionSchema),
});
