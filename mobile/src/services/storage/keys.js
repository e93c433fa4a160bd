export const APP_KEY_PREFIX = 'brushwood:';
const VERSION_PREFIX = `${APP_KEY_PREFIX}v1:`;
// Matches every format version, so that a newer release's record is found and not ignored.
const CHILD_DATA_KEY = /^brushwood:v\d+:(child|sessions):([^:]+)/;

export const ENTITLEMENT_KEY = `${VERSION_PREFIX}entitlement`;
export const SETTINGS_KEY = `${VERSION_PREFIX}settings`;
export const PENDING_DELETION_KEY = `${VERSION_PREFIX}pendingDeletion`;

export function getChildKey(childId) {
  return `${VERSION_PREFIX}child:${childId}`;
}

export function getArchiveKey(childId, month) {
  return `${VERSION_PREFIX}sessions:${childId}:${month}`;
}

/** Returns `{ type: 'child' | 'sessions', childId }`, or null for any other key. */
export function parseChildDataKey(key) {
  const match = CHILD_DATA_KEY.exec(key);
  return match && { type: match[1], childId: match[2] };
}
