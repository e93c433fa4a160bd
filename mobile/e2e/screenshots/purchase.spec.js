import { buildRecord } from '../../test/factories';
import { openApp, openParentArea, passGate, pressButton, pressControl } from '../support/app';
import { openPaywall, openPurchaseScreen, setSandboxAccount } from '../support/purchases';
import { test } from '../support/screenshots';

const BUY_LIFETIME = 'Unlock for $39.99';

function waitForText(page, text) {
  return page.getByText(text).waitFor();
}

test('paywall and purchase', async ({ page, capture }) => {
  const heardIds = { ...buildRecord().heardIds, story: ['lantern-walk'] };
  await openApp(page, {
    records: [buildRecord({ heardIds })],
    entitlement: { freeSessionsUsed: 5 },
  });
  await openPaywall(page);
  await capture('paywall');
  await pressButton(page, 'Ask a grown-up');
  await passGate(page);
  await waitForText(page, BUY_LIFETIME);
  await capture('purchase');
  await pressControl(page, 'radio', /^Yearly/);
  await page.getByText(/one-year subscription/).scrollIntoViewIfNeeded();
  await capture('purchase-terms');
  await pressButton(page, /^Subscribe/);
  await waitForText(page, /^Active/);
  await capture('purchase-success');
  await pressButton(page, 'Done');
  await capture('paywall-unlocked');
});

test('unsuccessful purchases', async ({ page, capture }) => {
  await openApp(page, { entitlement: { freeSessionsUsed: 2 } });
  await openPurchaseScreen(page);
  await pressButton(page, 'Restore purchases');
  await waitForText(page, 'Nothing to restore');
  await capture('purchase-nothing-to-restore');
  await pressButton(page, 'OK');
  await setSandboxAccount(page, { resultCode: 'pending' });
  await pressButton(page, BUY_LIFETIME);
  await waitForText(page, 'Waiting for approval');
  await capture('purchase-pending');
  await pressButton(page, 'OK');
  await setSandboxAccount(page, { resultCode: 'failed' });
  await pressButton(page, BUY_LIFETIME);
  await waitForText(page, 'That didn’t go through');
  await capture('purchase-refused');
  await setSandboxAccount(page, { resultCode: 'cancelled' });
  await pressButton(page, 'Try again');
  await waitForText(page, /^Canceled/);
  await capture('purchase-cancelled');
  await setSandboxAccount(page, { delayMs: 600_000 });
  await pressButton(page, BUY_LIFETIME);
  await capture('purchase-waiting');
});

test('slow and unreachable store', async ({ page, capture }) => {
  await openApp(page, { entitlement: { freeSessionsUsed: 2 } });
  await openParentArea(page);
  await setSandboxAccount(page, { delayMs: 600_000 });
  await pressButton(page, /^Family unlock/);
  await capture('purchase-loading');
  await page.clock.fastForward(10_000);
  await capture('purchase-timeout');
  // context.setOffline would also block the illustration, which only the web build downloads.
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    navigator.connection.dispatchEvent(new Event('change'));
  });
  await pressButton(page, 'Try again');
  await waitForText(page, 'You’re offline');
  await capture('purchase-offline');
});

for (const [name, entitlement] of Object.entries({
  owned: { kind: 'lifetime' },
  expired: { kind: 'yearly', expiresAt: Date.parse('2027-03-02T12:00') },
})) {
  test(`${name} plan`, async ({ page, capture }) => {
    await openApp(page, { entitlement: { ...entitlement, freeSessionsUsed: 5 } });
    await openPurchaseScreen(page);
    await waitForText(page, 'Nothing renews.');
    await capture(`purchase-${name}`);
  });
}
