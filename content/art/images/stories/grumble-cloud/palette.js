export const PALETTE = {
  castle: '#F7B955',
  castleLight: '#FFD27D',
  castleShade: '#D98F3E',
  doorway: '#96552F',
  swimsuit: '#2C7BE5',
  coral: '#FF5A6E',
  cream: '#FFF8EA',
  cloud: '#8785AE',
  storm: '#54409A',
  lightning: '#FFE45C',
};

/** The weather follows Bruno's mood. Each list is a gradient from top to bottom. */
export const WEATHER = {
  sunny: {
    sky: ['#35B2F7', '#8FDFFB', '#E9FBF0'],
    cloud: '#FFFFFF',
    sea: ['#1499DE', '#5FE3D8'],
    sand: ['#FFF0C2', '#FFDC96'],
  },
  dull: {
    sky: ['#6FA4DC', '#B4D3EA', '#F3EBD8'],
    cloud: '#EEF1FA',
    sea: ['#2483C4', '#5CCFD2'],
    sand: ['#F8E3B4', '#EDC88C'],
  },
  fiery: {
    sky: ['#B23F86', '#FF6F61', '#FFC56E'],
    cloud: '#FFD9A8',
    sea: ['#2F5BAE', '#3FB2C4'],
    sand: ['#FFD99A', '#F2A870'],
  },
  stormy: {
    sky: ['#231259', '#6B3A9C', '#F08AA6'],
    cloud: '#B76BB0',
    sea: ['#27287A', '#4A69B8'],
    sand: ['#E0B0A4', '#96689A'],
  },
  fresh: {
    sky: ['#1FA6EE', '#3CC6EC', '#8CE8E0'],
    cloud: '#FFFFFF',
    sea: ['#1499DE', '#5FE3D8'],
    sand: ['#FFF0C2', '#FFDC96'],
  },
  clearing: {
    sky: ['#58C4F5', '#A9ECF2', '#FFF6CF'],
    cloud: '#FFFFFF',
    sea: ['#27B0DE', '#84EEDC'],
    sand: ['#FFF0C2', '#FFDC96'],
  },
  sunset: {
    sky: ['#B488EA', '#FFA9B4', '#FFE3A0'],
    cloud: '#FFEAD2',
    sea: ['#7B8FE0', '#9FE0DE'],
    sand: ['#FFE6BC', '#FBC592'],
  },
};
