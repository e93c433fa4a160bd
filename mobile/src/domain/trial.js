export const FREE_SESSION_COUNT = 5;

export function hasUnlimitedAccess({ kind, expiresAt }, nowMs) {
  return kind === 'lifetime' || (kind === 'yearly' && expiresAt > nowMs);
}

export function countFreeSessionsLeft(entitlement) {
  return Math.max(FREE_SESSION_COUNT - entitlement.freeSessionsUsed, 0);
}

export function canStartSession(entitlement, nowMs) {
  return hasUnlimitedAccess(entitlement, nowMs) || countFreeSessionsLeft(entitlement) > 0;
}

/** Returns the entitlement after `session`: the same object unless it used a free session. */
export function consumeFreeSession(entitlement, session) {
  if (!session.completed || hasUnlimitedAccess(entitlement, session.startedAt)) {
    return entitlement;
  }
  return { ...entitlement, freeSessionsUsed: entitlement.freeSessionsUsed + 1 };
}

/** Returns why a family that once paid is locked: 'expired' or 'refused'. Otherwise returns null. */
export function getLapseReason(entitlement, nowMs) {
  if (hasUnlimitedAccess(entitlement, nowMs)) {
    return null;
  }
  if (entitlement.kind === 'yearly') {
    return 'expired';
  }
  return entitlement.purchases.length > 0 ? 'refused' : null;
}
