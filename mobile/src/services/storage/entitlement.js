import { z } from 'zod';

import { ENTITLEMENT_KEY } from './keys';
import { readRecordOrDefault, writeRecord } from './records';

const entitlementSchema = z.object({
  kind: z.enum(['none', 'lifetime', 'yearly']),
  expiresAt: z.int().nullable(),
  lastVerifiedAt: z.int(),
  freeSessionsUsed: z.int().nonnegative(),
});

export const DEFAULT_ENTITLEMENT = {
  kind: 'none',
  expiresAt: null,
  lastVerifiedAt: 0,
  freeSessionsUsed: 0,
};

export function readEntitlement(storage) {
  return readRecordOrDefault(storage, ENTITLEMENT_KEY, entitlementSchema, DEFAULT_ENTITLEMENT);
}

export function writeEntitlement(storage, entitlement) {
  return writeRecord(storage, ENTITLEMENT_KEY, entitlement);
}
