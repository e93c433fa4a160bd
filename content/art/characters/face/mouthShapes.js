/**
 * A closed mouth has a `line` and an open one an `opening`; `muzzlePath` replaces `line` on species
 * with a split upper lip. The other fields are y coordinates at the center of the mouth: the upper
 * lip, the edges of the teeth and the top of the tongue. A line's last subpath runs left to right,
 * because incisors are clipped to the area below it.
 */
export const MOUTH_SHAPES = {
  smile: {
    line: 'M-20 2Q0 20 20 2',
    muzzlePath: 'M-23 3C-18 15-4 14 0 3C4 14 18 15 23 3',
    lipY: 3,
  },
  smirk: { line: 'M-17 7Q4 17 21 1', lipY: 10 },
  frown: { line: 'M-16 17Q0 1 16 17', lipY: 8 },
  wavy: { line: 'M-18 13Q-12 6-6 10Q0 14 6 10Q12 6 18 13', lipY: 10 },
  skewed: { line: 'M-11 12Q0 7 13 9', lipY: 8 },
  chew: { line: 'M-28 10Q-24 2-17 1M28 10Q24 2 17 1M-22 7Q-10 19 0 8Q10 19 22 7', lipY: 8 },
  happy: {
    opening: 'M-27 0Q0 8 27 0C27 20 15 31 0 31C-15 31-27 20-27 0Z',
    lipY: 3,
    frontTeethY: 12,
    tongueY: 18,
  },
  laugh: {
    opening: 'M-31-2Q0 6 31-2C33 24 17 38 0 38C-17 38-33 24-31-2Z',
    lipY: 2,
    frontTeethY: 12,
    tongueY: 22,
  },
  grin: {
    opening: 'M-39-3Q0 7 39-3C38 22 20 33 0 33C-20 33-38 22-39-3Z',
    lipY: 2,
    upperTeethY: 18,
    lowerTeethY: 17,
  },
  wide: {
    opening: 'M0-2C20-2 35-6 35 13C35 34 18 42 0 42C-18 42-35 34-35 13C-35-6-20-2 0-2Z',
    lipY: -2,
    upperTeethY: 10,
    lowerTeethY: 33,
    tongueY: 22,
  },
  clenched: {
    opening: 'M-20 3H20C33 3 33 27 20 26Q0 23-20 26C-33 27-33 3-20 3Z',
    lipY: 3,
    upperTeethY: 15,
    lowerTeethY: 14,
  },
  yawn: { opening: 'M0 0C25 0 27 41 0 41C-27 41-25 0 0 0Z', lipY: 0, tongueY: 26 },
  round: { opening: 'M0 3C17 3 18 32 0 32C-18 32-17 3 0 3Z', lipY: 3, tongueY: 23 },
  sing: { opening: 'M0 2C30-2 22 36 0 36C-22 36-30-2 0 2Z', lipY: 2, frontTeethY: 8, tongueY: 22 },
  gasp: { opening: 'M0 5C14 5 23 17 20 26Q0 21-20 26C-23 17-14 5 0 5Z', lipY: 5, frontTeethY: 12 },
  wail: { opening: 'M0 3C20 3 31 24 26 35Q0 29-26 35C-31 24-20 3 0 3Z', lipY: 3, tongueY: 22 },
};
