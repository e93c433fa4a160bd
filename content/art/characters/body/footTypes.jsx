// Foot coordinates: the origin is the ankle, the ground is at y = 18 and the toes point right.
import { createEllipsePath, mirrorPath } from '../geometry.js';
import { CREAM } from '../palette.js';
import { Crease } from '../parts/Crease.jsx';

const THREE_TOED_SOLE = mirrorPath('M0-44Q8-44 11-30Q24-42 29-34C33-20 22 22 0 22');

/** `path` is the standing foot; `solePath` is the foot seen from below, with the toes up. */
export const FOOT_TYPES = {
  paw: {
    path: 'M-24 2C-24-12-12-17 2-17C22-17 37-8 37 6Q37 18 22 18H-10Q-24 18-24 2Z',
    toes: <Crease d="M12 16Q14 11 12 6M25 16Q27 10 24 5" />,
    solePath: createEllipsePath(0, -8, 27, 31),
    hasPads: true,
  },
  webbed: {
    path: 'M-14-6Q0-16 14-8L46 8Q52 16 40 17Q32 14 27 19Q18 24 10 18Q2 15-6 19Q-24 23-24 12Z',
    toes: <Crease d="M2 2V11M16 1L25 11" />,
    solePath: THREE_TOED_SOLE,
  },
  talon: {
    path: 'M-12-8Q0-14 12-8L30 4C40 14 26 23 16 14C14 23-2 23-4 14C-14 23-29 15-22 4Z',
    toes: <Crease d="M-4 13L-2 6M16 13L12 6" />,
    solePath: THREE_TOED_SOLE,
  },
  hoof: {
    path: 'M-18-6Q0-12 18-6L22 11Q22 18 15 18H-13Q-20 18-20 11Z',
    toes: <Crease d="M4 17V5" />,
    solePath: createEllipsePath(0, -2, 21, 23),
  },
  stump: {
    path: 'M-26-4Q-24-20 0-20Q24-20 27-4L31 8Q32 18 20 18H-17Q-28 18-27 8Z',
    toes: (
      <path
        d="M-13 17a6.5 9 0 0 1 13 0ZM2 17a6.5 9 0 0 1 13 0ZM17 17a5.5 9 0 0 1 11-2Z"
        fill={CREAM}
      />
    ),
    solePath: createEllipsePath(0, -6, 30),
    hasPads: true,
  },
};
