import { COSMETICS } from '../../characters/cosmetics/index.js';
import { SLOT_BOXES } from '../../characters/cosmetics/slotBoxes.js';
import { Canvas } from '../../shared/Canvas.jsx';
import { Transform } from '../../shared/Transform.jsx';

const WORN_IMAGE_SCALE = 1.6;
const ICON_SIZE = 256;

/** The center and side of the square, in slot coordinates, that each icon shows. */
const ICON_CROPS = {
  'party-hat': { x: 4, y: -57, size: 180 },
  'flower-crown': { y: -6, size: 250 },
  'pirate-hat': { y: -44, size: 264 },
  'winter-hat': { y: -52, size: 224 },
  'wizard-hat': { y: -62, size: 264 },
  'royal-crown': { y: -48, size: 210 },
  'round-glasses': { y: 0, size: 236 },
  'star-glasses': { y: -4, size: 236 },
  sunglasses: { y: 0, size: 236 },
  'heart-glasses': { y: 2, size: 236 },
  'hero-mask': { x: 10, y: -2, size: 272 },
  'cozy-scarf': { y: 38, size: 180 },
  'bow-tie': { y: 21, size: 134 },
  bandana: { x: 13, y: 28, size: 188 },
  'flower-garland': { y: 25, size: 184 },
  'gold-medal': { y: 35, size: 130 },
};

export const images = {};

for (const [slot, { top, size }] of Object.entries(SLOT_BOXES)) {
  for (const [id, element] of Object.entries(COSMETICS[slot])) {
    images[id] = (
      <Canvas width={size} height={size} scale={WORN_IMAGE_SCALE}>
        <Transform x={size / 2} y={-top}>
          {element}
        </Transform>
      </Canvas>
    );
    const { x = 0, y, size: cropSize } = ICON_CROPS[id];
    const scale = ICON_SIZE / cropSize;
    images[`${id}-icon`] = (
      <Canvas width={ICON_SIZE} height={ICON_SIZE}>
        <Transform x={ICON_SIZE / 2 - x * scale} y={ICON_SIZE / 2 - y * scale} scale={scale}>
          {element}
        </Transform>
      </Canvas>
    );
  }
}
