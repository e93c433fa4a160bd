import { getEdgeId, getNextEdge, isEdgeThreshold } from './stickerAlbum';
import { formatCount } from './text';

export const RARITY_NAMES = {
  common: 'Common',
  rare: 'Rare',
  epic: 'Epic',
  legendary: 'Legendary',
};

export function describeBadgeRule({ type, threshold }) {
  const descriptionsByRuleType = {
    sessions: threshold === 1 ? 'Finish your first brush' : `Brush ${threshold} times`,
    streak: `Brush ${threshold} days in a row`,
    level: `Reach level ${threshold}`,
    modes: 'Try a story, a song, facts and jokes',
  };
  return descriptionsByRuleType[type];
}

export function describeEdgeProgress(count) {
  const nextEdge = getNextEdge(count);
  if (nextEdge === null || isEdgeThreshold(count)) {
    return `Shiny ${getEdgeId(count)} edge!`;
  }
  return `${nextEdge.minCount - count} more for ${nextEdge.id}`;
}

export function formatProgress({ value, target }) {
  return `${value} of ${target}`;
}

export function describeBadgeProgress({ type }, { value, target }) {
  const nounsByRuleType = { streak: ['day'], modes: ['way to brush', 'ways to brush'] };
  return `${value} of ${formatCount(target, ...(nounsByRuleType[type] ?? ['brush', 'brushes']))}`;
}
