/** `fraction` is a random value in [0, 1). */
export function pickItem(items, fraction) {
  return items[Math.floor(fraction * items.length)];
}

/** `getFraction` returns a random value in [0, 1). */
export function shuffleItems(items, getFraction) {
  return items
    .map((item) => ({ item, sortKey: getFraction() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
