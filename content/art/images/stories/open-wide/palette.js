export const PALETTE = {
  wall: '#B4EEE4',
  wallLine: '#97DFD6',
  wainscot: '#3FBFC0',
  floor: '#FFF3DC',
  floorTile: '#FFD9B8',
  log: '#D49459',
  logEnd: '#FFDFAC',
  roof: '#17AFA5',
  chair: '#8F5BE8',
  cushion: '#B48BF7',
  darkSteel: '#7F8CBF',
  steel: '#B9C3E3',
  sweater: '#DB2F57',
  sleeve: '#FA5A76',
  coat: '#FFFFFF',
  pink: '#FF6B9D',
  towels: ['#FF8FB1', '#FFFFFF', '#5BB8F5'],
};

export const SKIES = {
  morning: ['#52C2F2', '#AEEAF5', '#F6FCD8'],
  afternoon: ['#8FB4F5', '#FFCDC2', '#FFEDAE'],
};
