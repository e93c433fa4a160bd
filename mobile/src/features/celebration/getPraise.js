const PRAISE_BY_STAR_COUNT = { 0: 'Good start', 1: 'Good try', 3: 'Sparkling' };

export function getPraise(starCount, name) {
  return `${PRAISE_BY_STAR_COUNT[starCount]}, ${name}!`;
}
