import { STICKER_SETS, STICKERS } from '../catalog/rewards';
import { getBadgeProgress, listUnearnedBadges } from './badges';
import { SESSION_SLOTS } from './dates';
import { describeBadgeRule } from './rewardText';
import { countGoalStars, isGoalReached } from './starGoal';
import { getEdgeId, getSetCoverKey, getSetProgress } from './stickerAlbum';

const MAX_SESSIONS_TO_BADGE = 20;

function findStarGoal({ starGoal }) {
  if (starGoal === null || isGoalReached(starGoal)) {
    return undefined;
  }
  return {
    title: starGoal.title,
    imageKey: `treats/${starGoal.treatId}`,
    value: countGoalStars(starGoal),
    target: starGoal.targetStars,
  };
}

function countRemainingSessions({ badge, value, target }) {
  return (target - value) * (badge.rule.type === 'streak' ? SESSION_SLOTS.length : 1);
}

function findBadgeGoal(record, today) {
  // The modes badge is excluded: it would stay nearest forever for a child with one favorite mode.
  const [nearest] = listUnearnedBadges(record.badges)
    .filter(({ rule }) => rule.type !== 'modes')
    .map((badge) => ({ badge, ...getBadgeProgress(badge, record, today) }))
    .filter((candidate) => countRemainingSessions(candidate) <= MAX_SESSIONS_TO_BADGE)
    .sort((first, second) => countRemainingSessions(first) - countRemainingSessions(second));
  if (!nearest) {
    return undefined;
  }
  const { badge, value, target } = nearest;
  return { title: describeBadgeRule(badge.rule), imageKey: `badges/${badge.id}`, value, target };
}

function findSetGoal({ stickers }) {
  const [nearest] = STICKER_SETS.map((set) => ({ ...set, ...getSetProgress(stickers, set.id) }))
    .filter(({ isComplete }) => !isComplete)
    .sort((first, second) => second.value - first.value);
  if (!nearest) {
    return undefined;
  }
  const { id, name, value, target } = nearest;
  return { title: `Finish ${name}`, imageKey: getSetCoverKey(id), value, target };
}

function getGoldEdgeGoal({ stickers }) {
  return {
    title: 'Turn your stickers gold',
    imageKey: 'icons/trophy',
    value: stickers.filter(({ count }) => getEdgeId(count) === 'gold').length,
    target: STICKERS.length,
  };
}

/** Returns `{ title, imageKey, value, target }` for the celebration's summary. */
export function getNextGoal(record, today) {
  return (
    findStarGoal(record) ??
    findBadgeGoal(record, today) ??
    findSetGoal(record) ??
    getGoldEdgeGoal(record)
  );
}
