import { z } from 'zod';

import { createIdSchema } from '../../catalog/createIdSchema';
import { BADGES, STICKERS } from '../../catalog/rewards';
import { BACKGROUNDS, COSMETICS, UNLOCKABLES } from '../../catalog/unlockables';
import { childProfileSchema } from '../../domain/childProfile';
import { METER_MAX } from '../../domain/companion';
import { SESSION_SLOTS } from '../../domain/dates';
import { MAX_LEVEL } from '../../domain/levels';
import { reminderSchema } from '../../domain/reminders';
import { MODES } from '../../domain/session';
import { starGoalFieldsSchema } from '../../domain/starGoal';

// Objects are strict: dropping a field that a newer release wrote would lose it at the next write.
const countSchema = z.number().int().nonnegative();
const timestampSchema = z.number().int();
const localDateSchema = z.string().date();
const meterSchema = countSchema.max(METER_MAX);
const modeSchema = z.enum(MODES);
const contentIdsSchema = z.array(z.string());

export const sessionSchema = z.strictObject({
  id: z.string(),
  childId: z.string(),
  mode: modeSchema,
  contentId: z.string().nullable(),
  plannedSec: countSchema,
  actualSec: countSchema,
  completed: z.boolean(),
  quadrantsDone: countSchema,
  startedAt: timestampSchema,
  localDate: localDateSchema,
  slot: z.enum(SESSION_SLOTS),
});

const childSchema = childProfileSchema.extend({
  id: z.string(),
  level: z.number().int().min(1).max(MAX_LEVEL),
  xp: countSchema,
  stars: countSchema,
  currentStreak: countSchema,
  bestStreak: countSchema,
  lastBrushDate: localDateSchema.nullable(),
  backgroundId: createIdSchema(BACKGROUNDS),
  equippedCosmeticIds: z.array(createIdSchema(COSMETICS)),
  createdAt: timestampSchema,
});

const companionSchema = z.strictObject({
  mood: meterSchema,
  energy: meterSchema,
  lastFedAt: timestampSchema.nullable(),
  lastUpdatedAt: timestampSchema,
  creationDate: localDateSchema,
  nextDecayDate: localDateSchema,
});

const ownedStickerSchema = z.strictObject({
  stickerId: createIdSchema(STICKERS),
  count: countSchema,
  firstAt: timestampSchema,
  isNew: z.boolean(),
});

const unlockSchema = z.strictObject({
  itemId: createIdSchema(UNLOCKABLES),
  kind: z.enum(['avatar', 'background', 'cosmetic']),
  unlockedAt: timestampSchema,
});

const starGoalSchema = starGoalFieldsSchema.extend({
  starsBySlot: z.record(z.string(), countSchema),
});

export const childRecordSchema = z.strictObject({
  child: childSchema,
  companion: companionSchema,
  stickers: z.array(ownedStickerSchema),
  badges: z.array(z.strictObject({ badgeId: createIdSchema(BADGES), earnedAt: timestampSchema })),
  unlocks: z.array(unlockSchema),
  reminders: z.array(reminderSchema),
  heardIds: z.strictObject({
    story: contentIdsSchema,
    sing: contentIdsSchema,
    facts: contentIdsSchema,
    fun: contentIdsSchema,
  }),
  starGoal: starGoalSchema.nullable(),
  totals: z.strictObject({
    completedSessionCount: countSchema,
    completedModes: z.array(modeSchema),
    lastCompletedDate: localDateSchema.nullable(),
  }),
  checkpoint: z.strictObject({ session: sessionSchema, playlistIds: contentIdsSchema }).nullable(),
  recentSessions: z.array(sessionSchema),
});
