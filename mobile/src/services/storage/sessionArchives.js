import { z } from 'zod';

import { excludeSessions } from '../../domain/sessionArchive';
import { sessionSchema } from './childRecordSchema';
import { getArchiveKey } from './keys';
import { readRecord, writeRecord } from './records';

const archiveSchema = z.array(sessionSchema);

/** Adds `sessions` to a month's archive, once per id. An unreadable archive is not overwritten. */
export async function appendToArchive(storage, { childId, month, sessions }) {
  const key = getArchiveKey(childId, month);
  const archivedSessions = (await readRecord(storage, key, archiveSchema)) ?? [];
  await writeRecord(storage, key, [
    ...archivedSessions,
    ...excludeSessions(sessions, archivedSessions),
  ]);
}
