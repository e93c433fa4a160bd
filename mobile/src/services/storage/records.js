import { StorageWriteError, UnreadableRecordError } from './errors';

/** Returns the validated value of `key`, or null when the key is absent. */
export async function readRecord(storage, key, schema) {
  const json = await storage.getItem(key);
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch (error) {
    throw new UnreadableRecordError(key, error);
  }
}

/** Returns `defaultValue` for an absent or invalid value. A failure of storage itself is thrown. */
export async function readRecordOrDefault(storage, key, schema, defaultValue) {
  try {
    return (await readRecord(storage, key, schema)) ?? defaultValue;
  } catch (error) {
    if (error instanceof UnreadableRecordError) {
      return defaultValue;
    }
    throw error;
  }
}

export async function writeRecord(storage, key, value) {
  try {
    await storage.setItem(key, JSON.stringify(value));
  } catch (error) {
    throw new StorageWriteError(key, error);
  }
}
