import { getBadge, getSticker, getStickerSet } from '../catalog/rewards';
import { getUnlockable } from '../catalog/unlockables';
import { listStartsMs, scheduleStep } from './celebrationTiming';
import { getPlannedSec } from './duration';
import { isGoalReached } from './starGoal';
import { getEdgeId, getSetProgress, isEdgeThreshold } from './stickerAlbum';

const GIFT_OPEN_MS = { common: 700, rare: 950, epic: 1700, legendary: 2400 };
const UNWRAP_EFFECT_MS = 700;
const MAX_SPOKEN_COUNT = 6;
const UNLOCK_KIND_ORDER = ['cosmetic', 'avatar', 'background'];

/** The timing of a step that opens with `effectId` and speaks after its first notes. */
function createEffectTiming(effectId) {
  return {
    effectCues: [{ effectId, startMs: 0, hasHaptic: true }],
    speechStartMs: 500,
    minDurationMs: 3000,
  };
}

function listSpitSteps({ session }) {
  const effectCues = session.completed ? [{ effectId: 'finish', startMs: 0, hasHaptic: true }] : [];
  return [{ type: 'spit', promptIds: ['reward-spit'], speechStartMs: 150, effectCues }];
}

function listStarSteps({ starCount }) {
  if (starCount === 0) {
    return [];
  }
  const landingsMs = listStartsMs(starCount, 300, 350);
  const arrivalsMs = listStartsMs(starCount, 1700, 140);
  const effectCues = [
    ...landingsMs.map((startMs, index) => ({
      effectId: `star-${index + 1}`,
      startMs,
      hasHaptic: true,
    })),
    ...arrivalsMs.map((startMs) => ({ effectId: 'count', startMs })),
  ];
  return [
    {
      type: 'stars',
      landingsMs,
      arrivalsMs,
      effectCues,
      promptIds: [`reward-stars-${starCount}`],
      speechStartMs: 600,
      minDurationMs: 2350,
    },
  ];
}

function listDuplicatePromptIds(count) {
  const countPromptId = `reward-count-${count <= MAX_SPOKEN_COUNT ? count : 'more'}`;
  return isEdgeThreshold(count)
    ? [countPromptId, `reward-edge-${getEdgeId(count)}`]
    : [countPromptId];
}

function listStickerSteps(outcome, record) {
  if (outcome.sticker === null) {
    return [];
  }
  const { stickerId, count } = outcome.sticker;
  const sticker = getSticker(stickerId);
  const openMs = GIFT_OPEN_MS[sticker.rarity];
  const stickerStep = {
    type: 'sticker',
    sticker,
    count,
    openMs,
    effectCues: [
      { effectId: 'unwrap', startMs: openMs - UNWRAP_EFFECT_MS },
      { effectId: `reveal-${sticker.rarity}`, startMs: openMs, hasHaptic: true },
    ],
    promptIds:
      count === 1
        ? [`reward-new-${sticker.rarity}`, `sticker-${stickerId}`]
        : listDuplicatePromptIds(count),
    speechStartMs: openMs,
    minDurationMs: openMs + 2300,
  };
  if (count > 1 || !getSetProgress(record.stickers, sticker.setId).isComplete) {
    return [stickerStep];
  }
  const set = getStickerSet(sticker.setId);
  return [
    stickerStep,
    { type: 'set', set, promptIds: ['reward-set-complete'], ...createEffectTiming('cheer') },
  ];
}

function listBadgeSteps({ badgeIds }) {
  return badgeIds.map((badgeId) => ({
    type: 'badge',
    badge: getBadge(badgeId),
    promptIds: ['reward-badge', `badge-${badgeId}`],
    ...createEffectTiming('badge'),
  }));
}

function listLevelSteps({ newLevel, session }, { child }) {
  if (newLevel === null) {
    return [];
  }
  const plannedSec = getPlannedSec(child, session.startedAt);
  const newPlannedSec = plannedSec > session.plannedSec ? plannedSec : null;
  const timePromptIds = newPlannedSec ? [`reward-time-${newPlannedSec}`] : [];
  return [
    {
      type: 'level',
      level: newLevel,
      newPlannedSec,
      promptIds: [`reward-level-${newLevel}`, ...timePromptIds],
      ...createEffectTiming('level-up'),
    },
  ];
}

function listUnlockSteps({ unlockedIds }) {
  if (unlockedIds.length === 0) {
    return [];
  }
  const items = UNLOCK_KIND_ORDER.flatMap((kind) =>
    unlockedIds.map(getUnlockable).filter((item) => item.kind === kind),
  );
  const itemStartsMs = listStartsMs(items.length, 200, 130);
  return [
    {
      type: 'unlocks',
      items,
      itemStartsMs,
      effectCues: itemStartsMs.map((startMs) => ({ effectId: 'pop', startMs })),
      promptIds: ['reward-unlocks'],
      minDurationMs: 6500,
    },
  ];
}

function listGoalSteps({ goalStarCount }, { starGoal }) {
  if (goalStarCount === 0 || !isGoalReached(starGoal)) {
    return [];
  }
  const arrivalsMs = listStartsMs(goalStarCount, 600, 300);
  const fullMs = arrivalsMs.at(-1) + 300;
  return [
    {
      type: 'goal',
      goal: starGoal,
      arrivalsMs,
      fullMs,
      effectCues: [
        ...arrivalsMs.map((startMs) => ({ effectId: 'count', startMs })),
        { effectId: 'cheer', startMs: fullMs, hasHaptic: true },
      ],
      promptIds: ['reward-goal-full'],
      speechStartMs: fullMs + 400,
    },
  ];
}

/** Returns the steps that precede the summary. `record` already includes the rewards of `outcome`. */
export function listCelebrationSteps(outcome, record) {
  return [
    listSpitSteps,
    listStarSteps,
    listStickerSteps,
    listBadgeSteps,
    listLevelSteps,
    listUnlockSteps,
    listGoalSteps,
  ]
    .flatMap((listSteps) => listSteps(outcome, record))
    .map(scheduleStep);
}
