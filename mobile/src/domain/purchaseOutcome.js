const PASSTHROUGH_CODES = ['cancelled', 'pending', 'unavailable'];

function getFailureOutcome({ code, purchases }) {
  if (purchases.some(({ state }) => state === 'pending')) {
    return 'pending';
  }
  return PASSTHROUGH_CODES.includes(code) ? code : null;
}

/** `storeResult` is `{ code, purchases }`, and `isUnlocked` is the access after saving it. */
export function getPurchaseOutcome(storeResult, isUnlocked) {
  return isUnlocked ? 'success' : (getFailureOutcome(storeResult) ?? 'refused');
}

/** Only a store that answered can establish that there is nothing to restore. */
export function getRestoreOutcome(storeResult, isUnlocked) {
  const defaultOutcome = storeResult.code === 'success' ? 'nothingToRestore' : 'unavailable';
  return isUnlocked ? 'success' : (getFailureOutcome(storeResult) ?? defaultOutcome);
}
