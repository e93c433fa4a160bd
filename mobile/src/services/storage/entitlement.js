import { z } from 'zod';

import { ENTITLEMENT_KEY } from './keys';
import { readRecordOrDefault, writeRecord } from './records';

const purchaseSchema = z.object({
  id: z.string(),
  productId: z.string(),
  token: z.string(),
  status: z.enum(['provisional', 'active', 'expired', 'refused']),
  expiresAt: z.number().int().nullable(),
  storeExpiresAt: z.number().int(),
});

const entitlementSchema = z.object({
  kind: z.enum(['none', 'lifetime', 'yearly']),
  expiresAt: z.number().int().nullable(),
  lastVerifiedAt: z.number().int(),
  freeSessionsUsed: z.number().int().nonnegative(),
  purchases: z.array(purchaseSchema).default([]),
});

export const DEFAULT_ENTITLEMENT = {
  kind: 'none',
  expiresAt: null,
  lastVerifiedAt: 0,
  freeSessionsUsed: 0,
  purchases: [],
};

export function readEntitlement(storage) {
  return readRecordOrDefault(storage, ENTITLEMENT_KEY, entitlementSchema, DEFAULT_ENTITLEMENT);
}

export function writeEntitlement(storage, entitlement) {
  return writeRecord(storage, ENTITLEMENT_KEY, entitlement);
}
