export const PALETTE = {
  foam: '#FFFFFF',
  spray: '#C9F6FF',
  shallows: '#6FDCF2',
  deepWater: '#1679B8',
  reed: '#0F7A68',
  pad: '#25A866',
  leaf: '#1E9E5E',
  petal: '#FF4F9A',
  stone: '#B3A6CF',
  sunshine: '#FFC21F',
};

/** The story takes one day, and the weather follows Pip's mood. */
export const DAYLIGHT = {
  morning: {
    sky: ['#63CFF5', '#B5EEF5', '#FFF7CC'],
    water: ['#B5F5EA', '#45CBE3', '#1E9BD6'],
    trees: '#93DCC0',
    bank: '#9FE07A',
  },
  overcast: {
    sky: ['#7F94C9', '#AEC2E0', '#DCEAEA'],
    water: ['#B5DDE3', '#62B5D6', '#3C8CC4'],
    trees: '#9BBFC7',
    bank: '#86C496',
  },
  golden: {
    sky: ['#4FC3F0', '#BDEFE8', '#FFE98F'],
    water: ['#E8F7C4', '#4FD6DB', '#17A3CF'],
    trees: '#B5DB8F',
    bank: '#B5E065',
  },
  sunset: {
    sky: ['#A56BE0', '#FF93A8', '#FFDB85'],
    water: ['#FFD6A3', '#7FC4E8', '#4A82DB'],
    trees: '#D98FB0',
    bank: '#9BBF7A',
  },
};
