/**
 * An in-memory AsyncStorage. `entries` maps keys to JSON strings, `writtenKeys` logs each successful
 * setItem, and a write or removal rejects while `shouldFailWrite(key)` returns true.
 */
export function createFakeStorage(initialEntries = {}) {
  function checkWritable(key) {
    if (storage.shouldFailWrite(key)) {
      throw new Error(`Injected write failure for key "${key}"`);
    }
  }

  const storage = {
    entries: new Map(Object.entries(initialEntries)),
    writtenKeys: [],
    shouldFailWrite: () => false,
    readJson: (key) => JSON.parse(storage.entries.get(key) ?? null),
    getAllKeys: async () => [...storage.entries.keys()],
    getItem: async (key) => storage.entries.get(key) ?? null,
    async setItem(key, value) {
      checkWritable(key);
      storage.entries.set(key, value);
      storage.writtenKeys.push(key);
    },
    async removeItem(key) {
      checkWritable(key);
      storage.entries.delete(key);
    },
  };
  return storage;
}
