export const PALETTE = {
  bark: '#8A5440',
  plank: '#E9B06E',
  wall: '#2FBDB5',
  roof: '#2B5FA3',
  club: '#8F4BE8',
  rope: '#FFF0C8',
  gold: '#FFC933',
  orange: '#FF8F33',
  red: '#E8503F',
  foreground: '#8E2F45',
};

export const LEAF_COLORS = [PALETTE.gold, PALETTE.red, PALETTE.orange, '#FFE06B', '#C93C4B'];

/** The palette is desaturated while Mabel is left out. */
export const WOODS_COLORS = {
  bright: {
    sky: ['#4DBDEB', '#A5E6EE', '#FFF4CF'],
    far: '#F6C795',
    ground: '#BFCF5A',
    groundShade: '#7FA845',
    haze: 0.3,
  },
  overcast: {
    sky: ['#7F7FC0', '#BBA5CE', '#F3CDBE'],
    far: '#D3A5BD',
    ground: '#D3A188',
    groundShade: '#96658A',
    haze: 0.5,
  },
  lonely: {
    sky: ['#6068B8', '#9D93D4', '#F5CFDA'],
    far: '#AE98D0',
    ground: '#B79BC0',
    groundShade: '#6F5F9E',
    haze: 0.75,
  },
  golden: {
    sky: ['#5FCBDD', '#C5EFDC', '#FFE9A0'],
    far: '#FBC582',
    ground: '#D9D25C',
    groundShade: '#9CAE42',
    haze: 0.36,
  },
};
