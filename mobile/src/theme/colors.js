export const colors = {
  primary: '#62109F',
  primaryLight: '#982BEA',
  primaryDark: '#450B71',
  primaryTint: '#F0E6FA',

  mint: '#00BFA6',
  mintLight: '#5DF2D6',
  mintDark: '#007565',
  mintTint: '#DCF8F1',
  pink: '#FF6B9D',
  pinkDark: '#B82A5E',
  pinkTint: '#FFE6EF',
  gold: '#FFC933',
  goldDark: '#8A5A00',
  goldEdge: '#D99100',
  goldTint: '#FFF3CF',
  sky: '#38A8F0',
  skyDark: '#1565C0',
  skyTint: '#DDF0FF',
  danger: '#B3123F',
  dangerDark: '#7D0A2B',
  dangerTint: '#FFE9EE',

  text: '#2B1650',
  textSecondary: '#6F6290',
  textOnDark: '#FFFFFF',
  background: '#F8F5FF',
  card: '#FFFFFF',
  caption: '#FFF9EE',
  night: '#231259',
  border: '#E4DAF6',
  outline: '#9386B5',
  silhouette: '#CBC2DF',
  lockedTint: '#EFEBF9',

  glass: 'rgba(255, 255, 255, 0.18)',
  glassDark: 'rgba(35, 18, 89, 0.28)',
  scrim: 'rgba(35, 18, 89, 0.72)',
  transparent: 'transparent',
};

export const gradients = {
  header: [colors.primary, colors.primaryLight],
  button: [colors.primaryLight, '#7717C4'],
  night: [colors.night, colors.primaryDark],
  mint: [colors.mint, colors.mintLight],
  gold: ['#FFDC66', colors.gold],
  pink: ['#FF9DBE', colors.pink],
  danger: ['#CF2453', colors.danger],
  card: [colors.card, colors.card],
  backgroundFade: ['rgba(248, 245, 255, 0)', colors.background, colors.background],
};

export const rarityColors = {
  common: { main: colors.mint, tint: colors.mintTint, text: colors.mintDark },
  rare: { main: colors.sky, tint: colors.skyTint, text: colors.skyDark },
  epic: { main: '#A855F7', tint: '#F1E3FF', text: colors.primary },
  legendary: { main: '#F5A800', tint: colors.goldTint, text: colors.goldDark },
};

export const stickerEdgeGradients = {
  silver: ['#8E9BB3', '#F4F7FC', '#A9B4C8', '#EDF1F8', '#8E9BB3'],
  gold: [colors.goldEdge, '#FFF0A8', '#F5B400', '#FFE680', colors.goldEdge],
};

/** White text has a contrast of at least 4.5 on every stop. */
export const celebrationGradients = {
  standard: [colors.primary, '#8A1FDB'],
  common: ['#00514F', colors.mintDark],
  rare: ['#123A8C', colors.skyDark],
  epic: [colors.night, '#8A1FDB'],
  legendary: ['#8A1391', '#D01F6B', '#CC4300'],
};

export const mouthColors = {
  lips: colors.pink,
  gums: '#FFA9C2',
  cavity: '#6B1B46',
  throat: '#4C1033',
  tongue: '#FF7FA6',
  tongueShade: '#EE5F8E',
  cleanTooth: '#FFFFFF',
  plaqueTooth: '#FBE9A9',
  toothEdge: '#E98BAA',
  bugs: ['#86D13F', '#A970F5', '#FFA033', '#45B4F5'],
};
