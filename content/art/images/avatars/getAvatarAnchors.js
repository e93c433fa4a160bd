import { SLOT_BOXES } from '../../characters/cosmetics/slotBoxes.js';
import { SPECIES } from '../../characters/species/index.js';
import { AVATAR_SIZE, AVATAR_TRANSFORM, HEAD_Y } from './avatarLayout.js';

/** Converts character units, measured from the pixel `origin`, to a fraction of the canvas. */
function getCanvasFraction(units, origin = 0) {
  return Number(((origin + units * AVATAR_TRANSFORM.scale) / AVATAR_SIZE).toFixed(4));
}

function getSlotBox(species, slot, parentY) {
  const { top, size } = SLOT_BOXES[slot];
  const { y, scale } = species.anchors[slot];
  return {
    left: getCanvasFraction((-size * scale) / 2, AVATAR_TRANSFORM.x),
    top: getCanvasFraction(parentY + y + top * scale, AVATAR_TRANSFORM.y),
    width: getCanvasFraction(size * scale),
    height: getCanvasFraction(size * scale),
  };
}

function getSpeciesAnchors(species) {
  const [mouthX, mouthY] = species.mouthCenter;
  return {
    hat: getSlotBox(species, 'hat', HEAD_Y),
    glasses: getSlotBox(species, 'glasses', HEAD_Y),
    neck: getSlotBox(species, 'neck', 0),
    mouth: {
      x: getCanvasFraction(mouthX, AVATAR_TRANSFORM.x),
      y: getCanvasFraction(HEAD_Y + mouthY, AVATAR_TRANSFORM.y),
    },
  };
}

/** Returns the cosmetic boxes and mouth position of each avatar, in fractions of its canvas. */
export function getAvatarAnchors() {
  return Object.fromEntries(
    Object.entries(SPECIES).map(([id, species]) => [id, getSpeciesAnchors(species)]),
  );
}
