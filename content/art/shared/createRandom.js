const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Returns a deterministic generator of numbers in [0, 1) for a non-negative integer `seed`. */
export function createRandom(seed) {
  // The large factor separates the first outputs of consecutive seeds.
  let state = ((seed + 1) * 15485863) % MODULUS;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
