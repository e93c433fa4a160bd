/**
 * `eyes` is one eye shape or `[left, right]`; so is `brows`. `earDroop` runs from -1 (perked) to 1.
 * `gaze` is the default for the Character prop of that name.
 */
export const EXPRESSIONS = {
  happy: { eyes: 'open', mouth: 'happy' },
  blink: { eyes: 'blink', mouth: 'happy' },
  joy: { eyes: 'arched', mouth: 'laugh' },
  laugh: { eyes: 'squeezed', brows: 'raised', mouth: 'laugh' },
  calm: { eyes: 'open', mouth: 'smile' },
  sleepy: {
    eyes: 'heavy',
    mouth: 'smile',
    effect: 'bubbles',
    gaze: [0, 0.5],
    earDroop: 0.5,
  },
  asleep: { eyes: 'closed', mouth: 'smile', earDroop: 0.3 },
  yawn: { eyes: 'closed', brows: 'worried', mouth: 'yawn', earDroop: 0.4 },
  grin: { eyes: 'open', brows: 'raised', mouth: 'grin', effect: 'sparkle' },
  'open-wide': { eyes: 'open', brows: 'raised', mouth: 'wide' },
  surprised: { eyes: 'wide', brows: 'raised', mouth: 'round', earDroop: -0.3 },
  scared: { eyes: 'wide', brows: 'worried', mouth: 'gasp', effect: 'sweat', earDroop: 0.9 },
  worried: { eyes: 'open', brows: 'worried', mouth: 'wavy', earDroop: 0.5 },
  sad: { eyes: 'teary', brows: 'worried', mouth: 'frown', earDroop: 1, gaze: [0, 0.5] },
  crying: { eyes: 'closed', brows: 'worried', mouth: 'wail', effect: 'tears', earDroop: 1 },
  angry: { eyes: 'narrowed', brows: 'angry', mouth: 'frown', effect: 'flush', earDroop: 0.4 },
  determined: { eyes: 'open', brows: 'firm', mouth: 'smirk' },
  strain: { eyes: 'squeezed', brows: 'firm', mouth: 'clenched', effect: 'sweat', earDroop: 0.4 },
  guilty: { eyes: 'averted', brows: 'worried', mouth: 'skewed', earDroop: 0.8, gaze: [-0.9, 0.7] },
  thinking: { eyes: 'averted', brows: ['flat', 'raised'], mouth: 'skewed', gaze: [0.7, -0.8] },
  sing: { eyes: 'arched', brows: 'raised', mouth: 'sing' },
  wink: { eyes: ['open', 'squeezed'], mouth: 'happy' },
  chew: { eyes: 'arched', mouth: 'chew', effect: 'crumbs' },
};
