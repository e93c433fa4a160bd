/** Returns `table[key]`. For an unknown key, the error names `propName` and the valid keys. */
export function getEntry(table, key, propName) {
  if (!Object.hasOwn(table, key)) {
    throw new Error(`Unknown ${propName} "${key}"; expected ${Object.keys(table).join(', ')}`);
  }
  return table[key];
}
