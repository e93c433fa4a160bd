import { SANDBOX_STORE_KEY } from '../../dev/sandboxStore';
import { openHome, openMode, openParentArea, pressButton } from './app';

/** Replaces the sandbox store's account. See dev/sandboxStore.js for the fields. */
export function setSandboxAccount(page, account) {
  return page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [SANDBOX_STORE_KEY, JSON.stringify(account)],
  );
}

/** From the profile picker. */
export async function openPaywall(page) {
  await openHome(page);
  await openMode(page, 'Fun Facts');
  await pressButton(page, 'Start');
}

/** From the profile picker. */
export async function openPurchaseScreen(page) {
  await openParentArea(page);
  await pressButton(page, /^Family unlock/);
}
