import { z } from 'zod';

import { StorageWriteError } from './errors';
import { APP_KEY_PREFIX, parseChildDataKey, PENDING_DELETION_KEY } from './keys';
import { readRecordOrDefault, writeRecord } from './records';

const deletionSchema = z.discriminatedUnion('scope', [
  z.strictObject({ scope: z.literal('all') }),
  z.strictObject({ scope: z.literal('child'), childId: z.string() }),
]);

function isKeyInScope(key, deletion) {
  if (deletion.scope === 'all') {
    return key.startsWith(APP_KEY_PREFIX) && key !== PENDING_DELETION_KEY;
  }
  return parseChildDataKey(key)?.childId === deletion.childId;
}

/** This one write commits a deletion: removing the keys can then be repeated until it succeeds. */
export function beginDeletion(storage, deletion) {
  return writeRecord(storage, PENDING_DELETION_KEY, deletion);
}

export function readPendingDeletion(storage) {
  return readRecordOrDefault(storage, PENDING_DELETION_KEY, deletionSchema, null);
}

export async function removeDeletedKeys(storage, deletion) {
  try {
    const keys = (await storage.getAllKeys()).filter((key) => isKeyInScope(key, deletion));
    await Promise.all(keys.map((key) => storage.removeItem(key)));
    await storage.removeItem(PENDING_DELETION_KEY);
  } catch (error) {
    throw new StorageWriteError(PENDING_DELETION_KEY, error);
  }
}
