import { createRange } from '../../../../domain/numbers';
import { colors, radii } from '../../../../theme';

const PARTICLE_COLORS = [colors.gold, colors.pink, colors.mintLight, colors.textOnDark, colors.sky];
// Multiples of these irrational steps (the R2 sequence) cover a unit square without clusters.
const X_STEP = 0.7548776662;
const Y_STEP = 0.569840291;

/** Returns `count` confetti pieces, each with a `style` and evenly scattered `x` and `y` in (0, 1). */
export function createParticles(count) {
  return createRange(1, count).map((id) => ({
    id,
    x: (id * X_STEP) % 1,
    y: (id * Y_STEP) % 1,
    style: {
      position: 'absolute',
      width: 8,
      height: id % 3 === 0 ? 8 : 15,
      borderRadius: radii.small,
      backgroundColor: PARTICLE_COLORS[id % PARTICLE_COLORS.length],
    },
  }));
}
