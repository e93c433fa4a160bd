// The Park-Miller "minimal standard" generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A repeatable `random` service. */
export function createSeededRandom(seed = 20_270_310) {
  let state = seed;
  let idCount = 0;
  return {
    getFraction() {
      state = (state * MULTIPLIER) % MODULUS;
      return state / MODULUS;
    },
    createId() {
      idCount += 1;
      return `id-${idCount}`;
    },
  };
}
