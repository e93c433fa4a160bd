export const PALETTE = {
  kite: '#FFD21F',
  kiteLight: '#FFE873',
  kiteEdge: '#F29D00',
  string: '#5B3A6E',
  wood: '#96573A',
  stem: '#1F9E68',
  red: '#FF4760',
  tulips: ['#FF5470', '#FFE0D6', '#B57BF2', '#FF9CC4'],
  checks: ['#FF6B9D', '#00BFA6', '#FFC2DA', '#8F5BE8', '#38A8F0'],
};

/** The light follows the friends' mood. `haze` is how much `hazeColor` tints the land. */
export const LIGHTING = {
  morning: {
    sky: ['#4DB8F5', '#A5E2FA', '#F1FBE6'],
    cloud: '#FFFFFF',
    hazeColor: '#E6FBFF',
    haze: 0.12,
  },
  overcast: {
    sky: ['#4E6BA8', '#8FB0D6', '#E6F0F0'],
    cloud: '#6F88BD',
    hazeColor: '#5C7CBD',
    haze: 0.32,
  },
  dusk: {
    sky: ['#5B56B0', '#A08AD6', '#F5C2D2'],
    cloud: '#B9A2E0',
    hazeColor: '#6A5FB8',
    haze: 0.55,
  },
  golden: {
    sky: ['#2FA5EE', '#8EDCF5', '#FFF0B8'],
    cloud: '#FFFBEE',
    hazeColor: '#FFEFA8',
    haze: 0.16,
  },
};
