export const MODE_TITLES = {
  story: 'Story Time',
  sing: 'Sing Along',
  facts: 'Fun Facts',
  fun: 'Fun Mode',
};
