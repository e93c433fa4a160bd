export const INK = '#2B1650';
export const WHITE = '#FFFFFF';
export const CREAM = '#FFF4E0';
export const PINK = '#FF6B9D';
export const LIGHT_PINK = '#FFB3C7';
export const WATER = '#6FD0FF';
export const SHADE = 'rgba(58, 28, 113, 0.14)';
export const CREASE = 'rgba(58, 28, 113, 0.26)';
