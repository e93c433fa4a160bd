import { childRecordSchema } from './childRecordSchema';
import { getChildKey, parseChildDataKey } from './keys';
import { readRecord, writeRecord } from './records';

async function readChildRecord(storage, key) {
  const { childId } = parseChildDataKey(key);
  const isCurrentFormat = key === getChildKey(childId);
  // Any failure is confined to this child, so that the other profiles still open.
  const record = isCurrentFormat
    ? await readRecord(storage, key, childRecordSchema).catch(() => null)
    : null;
  return { childId, record };
}

/** Returns `{ childId, record }` per stored child. `record` is null when it cannot be read. */
export async function readChildRecords(storage) {
  const keys = await storage.getAllKeys();
  const childKeys = keys.filter((key) => parseChildDataKey(key)?.type === 'child');
  return Promise.all(childKeys.map((key) => readChildRecord(storage, key)));
}

export function writeChildRecord(storage, record) {
  return writeRecord(storage, getChildKey(record.child.id), record);
}
