import { resolvePose } from '../../characters/poses/resolvePose.js';
import { getHeadTransform } from '../../characters/skeleton.js';

/** The center of the head in character coordinates, which every body layer shares. */
export const HEAD_Y = getHeadTransform(resolvePose('stand')).y;

export const AVATAR_SIZE = 720;

/** Maps character coordinates to the canvas. The rabbit's ears limit the scale. */
export const AVATAR_TRANSFORM = { x: 360, y: 690, scale: 1.39 };
