import { expect, test } from '@playwright/test';

import { ENTITLEMENT_KEY } from '../../src/services/storage/keys';
import { openApp, passGate, pressButton, pressControl } from '../support/app';
import { openPaywall, openPurchaseScreen } from '../support/purchases';

const VERIFY_URL = '**/v1/purchases/verify';
const YEAR_MS = 31_536_000_000;

function readEntitlement(page) {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key)), ENTITLEMENT_KEY);
}

test.beforeEach(({ page }) =>
  openApp(page, { entitlement: { freeSessionsUsed: 5 }, settings: { isMirrorEnabled: false } }),
);

test('check 9: Start works after a sandbox purchase that the server verified', async ({ page }) => {
  await openPaywall(page);
  await pressButton(page, 'Ask a grown-up');
  await passGate(page);
  await pressControl(page, 'radio', /^Yearly/);

  const responsePromise = page.waitForResponse(VERIFY_URL);
  await pressButton(page, 'Subscribe for $19.99 a year');
  const requestBody = (await responsePromise).request().postDataJSON();

  expect(requestBody).toEqual({
    platform: 'android',
    productId: 'brushwood.yearly',
    token: expect.stringMatching(/^sandbox:brushwood\.yearly:\d+:/),
  });
  // The sandbox store reports no expiry, so only the server can have supplied this one.
  const purchasedAtMs = Number(requestBody.token.split(':')[2]);
  await expect
    .poll(() => readEntitlement(page))
    .toMatchObject({ kind: 'yearly', expiresAt: purchasedAtMs + YEAR_MS, freeSessionsUsed: 5 });

  await pressButton(page, 'Done');
  await pressButton(page, 'Start');
  await pressButton(page, 'I’m ready!');
  await expect(page.getByRole('timer')).toBeVisible();
});

test('a purchase unlocks with the server down and is verified at the next launch', async ({
  page,
}) => {
  await page.route(VERIFY_URL, (route) => route.abort());
  await openPurchaseScreen(page);
  await pressButton(page, 'Unlock for $39.99');

  await expect(page.getByRole('heading', { name: 'You’re all set!' })).toBeVisible();
  expect(await readEntitlement(page)).toMatchObject({ purchases: [{ status: 'provisional' }] });

  await page.unroute(VERIFY_URL);
  await page.reload();
  await expect
    .poll(() => readEntitlement(page))
    .toMatchObject({ kind: 'lifetime', purchases: [{ status: 'active' }] });
});
