import { ExplorerBadge } from './ExplorerBadge.jsx';
import { LEVEL_BADGES } from './levelBadges.jsx';
import { SESSION_BADGES } from './sessionBadges.jsx';
import { STREAK_BADGES } from './streakBadges.jsx';

export const images = {
  ...SESSION_BADGES,
  ...STREAK_BADGES,
  ...LEVEL_BADGES,
  'all-modes': <ExplorerBadge />,
};
