export const PALETTE = {
  starlight: '#FFE27A',
  brightStar: { colors: ['#FFFBD0', '#FFE45C', '#FFC52E'], edgeColor: '#F09A1A' },
  fadedStar: { colors: ['#B9BCE8', '#E6E0CF', '#A5A8DC'], edgeColor: '#7377A8' },
  sweater: '#45B8F0',
  overalls: '#F0526E',
  mountain: '#7C55C7',
  slope: '#6544B5',
  trail: '#C9A0E0',
  garden: '#3C7F96',
  soil: '#5A3D78',
  cabbage: '#6FD6A0',
  bush: '#2FB584',
  foreground: '#20154F',
};

/** The sky darkens as the evening passes, and lights up when the star is home. */
export const SKIES = {
  twilight: ['#3D2A94', '#A84FB5', '#FF8F9E', '#FFCF94'],
  evening: ['#251870', '#5A34A8', '#D468B0'],
  midnight: ['#0E0A38', '#1E1A63', '#3B3791'],
  radiant: ['#23157A', '#3F3FC2', '#3FA8D6', '#9CF0D6'],
};
