import { COLORS } from '../../shared/propColors.js';

function buildPolarPoint(radius, turnFraction) {
  const angle = turnFraction * 2 * Math.PI;
  return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
}

/** Returns `lobeCount` cubic curves that start on `radius` and bulge toward `controlRadius`. */
function buildLobedOutline({ lobeCount, radius, controlRadius, controlInset }) {
  const curves = Array.from({ length: lobeCount }, (_, index) =>
    [
      buildPolarPoint(controlRadius, (index + controlInset) / lobeCount),
      buildPolarPoint(controlRadius, (index + 1 - controlInset) / lobeCount),
      buildPolarPoint(radius, (index + 1) / lobeCount),
    ].join(' '),
  );
  return `M${buildPolarPoint(radius, 0)}C${curves.join(' ')}Z`;
}

const CIRCLE_FIELD = 'M-104 0A104 104 0 1 0 104 0A104 104 0 1 0-104 0Z';

/** One frame for each badge rule type, centered on the origin. `field` holds the emblem. */
export const FRAMES = {
  sessions: {
    outline: buildLobedOutline({
      lobeCount: 16,
      radius: 124,
      controlRadius: 142,
      controlInset: 0.2,
    }),
    field: CIRCLE_FIELD,
    ribbonColor: COLORS.pink,
  },
  streak: {
    outline:
      'M-10-136Q0-141 10-136Q56-114 110-114Q128-114 128-96V-10C128 66 72 114 12 138Q0 143-12 138C-72 114-128 66-128-10V-96Q-128-114-110-114Q-56-114-10-136Z',
    field: 'M0-114Q50-92 104-90V-10C104 54 54 96 0 116C-54 96-104 54-104-10V-90Q-50-92 0-114Z',
    ribbonColor: COLORS.red,
  },
  level: {
    outline:
      'M-16-138Q0-147 16-138L112-83Q128-74 128-55V55Q128 74 112 83L16 138Q0 147-16 138L-112 83Q-128 74-128 55V-55Q-128-74-112-83Z',
    field:
      'M-8-115Q0-120 8-115L96-65Q104-60 104-50V50Q104 60 96 65L8 115Q0 120-8 115L-96 65Q-104 60-104 50V-50Q-104-60-96-65Z',
    ribbonColor: COLORS.mint,
  },
  modes: {
    outline: buildLobedOutline({
      lobeCount: 8,
      radius: 152,
      controlRadius: 116,
      controlInset: 0.38,
    }),
    field: CIRCLE_FIELD,
    ribbonColor: COLORS.purple,
  },
};
