import { getEntry } from './getEntry.js';

/** Returns the entry of `table` for `input`, which is a key or `{ base, ...overrides }`. */
export function resolveEntry(table, input, propName) {
  const { base, ...overrides } = typeof input === 'object' ? input : { base: input };
  return { ...getEntry(table, base, propName), ...overrides };
}
