import { mirrorPath } from '../geometry.js';
import { CREAM, INK, LIGHT_PINK } from '../palette.js';

const MOUTH_HALF_HEIGHT = 16;
const DEFAULT_BODY = {
  headPath: mirrorPath('M0-100C66-100 114-60 121 6C127 70 74 100 0 100'),
  torsoPath: mirrorPath('M0-190C44-190 68-160 78-114C88-56 58-27 0-27'),
  armType: 'paw',
  footType: 'paw',
  legRadii: [30, 26, 16],
};
const DEFAULT_FACE = {
  eyeX: 52,
  eyeY: 4,
  eyeScale: 1,
  browY: -35,
  closedEyeColor: INK,
  cheekX: 80,
  cheekY: 42,
  cheekOpacity: 0.7,
  mouthX: 0,
  mouthY: 50,
  mouthScale: [1, 1],
  hasMuzzle: true,
};

/**
 * Fills in the defaults of a species. Head parts use head coordinates (chin at y = 100 for every
 * species, so that neckwear fits all), torso parts use character coordinates. `headBounds` is the
 * circle around the head and ears that frames the portrait. `hasRim` outlines a pale head, which
 * would vanish on a white card.
 */
export function createSpecies({ colors, face: faceOverrides, hatAnchor, ...parts }) {
  const {
    fur,
    belly = CREAM,
    arm = fur,
    leg = arm,
    paw = arm,
    foot = paw,
    pad = LIGHT_PINK,
  } = colors;
  const face = { ...DEFAULT_FACE, ...faceOverrides };
  return {
    ...DEFAULT_BODY,
    ...parts,
    colors: { ...colors, belly, arm, leg, paw, foot, pad },
    face,
    mouthCenter: [face.mouthX, face.mouthY + MOUTH_HALF_HEIGHT * face.mouthScale[1]],
    anchors: {
      hat: { y: -74, scale: 1, ...hatAnchor },
      glasses: { y: face.eyeY, scale: face.eyeX / DEFAULT_FACE.eyeX },
      neck: { y: -162, scale: 1 },
    },
  };
}
