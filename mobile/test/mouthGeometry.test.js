import { BUG_POINTS, CENTER } from '../src/features/brushing/components/mouth/mouthGeometry';

test.each([
  ['upper-left', 0, [-1, -1]],
  ['upper-right', 3, [1, -1]],
  ['lower-left', 6, [-1, 1]],
  ['lower-right', 9, [1, 1]],
])('the %s quadrant is drawn as in a mirror', (_, bugIndex, expectedSigns) => {
  const { x, y } = BUG_POINTS[bugIndex];
  expect([Math.sign(x - CENTER.x), Math.sign(y - CENTER.y)]).toEqual(expectedSigns);
});
