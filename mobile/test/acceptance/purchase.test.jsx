import { screen } from '@testing-library/react-native';

import { createBilling } from '../../src/services/billing/createBilling';
import { createFakeBilling } from '../fakeBilling';
import { setConnected } from '../fakeNetwork';
import { createFakeStoreAdapter } from '../fakeStoreAdapter';
import { openParentArea } from '../flows';
import {
  advanceTime,
  changeAppState,
  doubleTapButton,
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';
import { setLocalTime } from '../time';

const BUY_LIFETIME = 'Unlock for £34.99';
const SUCCESS_HEADING = 'You’re all set!';
const TIMEOUT_HEADING = 'The store is slow';

async function openPurchaseScreen(options) {
  const app = await renderApp({ entitlement: { freeSessionsUsed: 2 }, ...options });
  await openParentArea();
  await pressButton(/^Family unlock/);
  return app;
}

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

test('the yearly plan states the store’s price and its terms, then its end date', async () => {
  await openPurchaseScreen();
  await pressControl('radio', /^Yearly, £17.99 per year/);
  expect(screen.getByText(/£17.99 is charged .* each year unless you cancel/)).toBeOnTheScreen();

  await pressButton('Subscribe for £17.99 a year');
  expect(screen.getByText('Active through March 9, 2028')).toBeOnTheScreen();
});

test('a double tap buys once', async () => {
  const { billing } = await openPurchaseScreen();
  await doubleTapButton(BUY_LIFETIME);
  expect(billing.requestedProductIds).toEqual(['brushwood.lifetime']);
});

test('loading prices times out after 10 s and can be retried', async () => {
  const { billing } = await openPurchaseScreen({ billing: createFakeBilling({ delayMs: 60_000 }) });
  await advanceTime(9500);
  expect(screen.getByText('Getting prices…')).toBeOnTheScreen();
  await advanceTime(500);
  expect(queryHeading(TIMEOUT_HEADING)).toBeOnTheScreen();

  billing.delayMs = 0;
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: BUY_LIFETIME })).toBeEnabled();
});

test('a success after the timeout still unlocks', async () => {
  const { billing } = await openPurchaseScreen();
  billing.delayMs = 11_000;
  await pressButton(BUY_LIFETIME);
  await advanceTime(10_000);
  expect(queryHeading(TIMEOUT_HEADING)).toBeOnTheScreen();
  await advanceTime(1000);
  expect(queryHeading(SUCCESS_HEADING)).toBeOnTheScreen();
});

test('time in the payment sheet neither times out nor locks the gate', async () => {
  const { billing } = await openPurchaseScreen();
  billing.delayMs = 12_000;
  await pressButton(BUY_LIFETIME);
  await changeAppState('background');
  await advanceTime(11_000);
  setLocalTime('2027-03-10T08:10');
  await changeAppState('active');
  expect(queryHeading(TIMEOUT_HEADING)).toBeNull();
  await advanceTime(1000);
  expect(queryHeading(SUCCESS_HEADING)).toBeOnTheScreen();
});

test('airplane mode is explained', async () => {
  await openPurchaseScreen({ billing: createFakeBilling({ isOnline: false }) });
  expect(queryHeading('You’re offline')).toBeOnTheScreen();
});

test('a cancelled purchase says that nothing was charged', async () => {
  await openPurchaseScreen({ billing: createFakeBilling({ purchaseOutcome: 'cancelled' }) });
  await pressButton(BUY_LIFETIME);
  expect(screen.getByRole('alert')).toHaveTextContent('Canceled. You weren’t charged.');
});

test('a refused purchase is explained and leaves the free sessions', async () => {
  await openPurchaseScreen({ billing: createFakeBilling({ purchaseOutcome: 'refused' }) });
  await pressButton(BUY_LIFETIME);
  expect(queryHeading('That didn’t go through')).toBeOnTheScreen();
  await pressButton('Not now');
  expect(screen.getByText('3 of 5 free brushes left')).toBeOnTheScreen();
});

test('Ask to Buy waits, then unlocks on approval', async () => {
  const billing = createFakeBilling({ purchaseOutcome: 'pending' });
  await openPurchaseScreen({ billing });
  await pressButton(BUY_LIFETIME);
  expect(queryHeading('Waiting for approval')).toBeOnTheScreen();
  await performAction(() => billing.grantProduct('brushwood.lifetime'));
  expect(queryHeading(SUCCESS_HEADING)).toBeOnTheScreen();
});

test.each([
  [null, 'Nothing to restore'],
  [{ kind: 'lifetime' }, SUCCESS_HEADING],
])('restoring an account that owns %j shows "%s"', async (entitlement, expectedHeading) => {
  const { billing } = await openPurchaseScreen();
  billing.entitlement = entitlement;
  await pressButton('Restore purchases');
  expect(queryHeading(expectedHeading)).toBeOnTheScreen();
});

test.each([
  [{ kind: 'lifetime' }, /^Brushwood is unlocked/],
  [
    { kind: 'yearly', expiresAt: Date.parse('2027-03-02T12:00Z') },
    /^Your yearly plan ended on March 2, 2027/,
  ],
])('the entitlement %j is described as %s', async (entitlement, expectedText) => {
  await openPurchaseScreen({ entitlement });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Retry after a failed write unlocks without a second payment sheet', async () => {
  setConnected(true);
  const storeAdapter = createFakeStoreAdapter();
  const { storage } = await openPurchaseScreen({ billing: createBilling(storeAdapter) });
  storage.shouldFailWrite = () => true;
  await pressButton('Unlock for $12.00');
  storage.shouldFailWrite = () => false;
  await pressButton('Retry');

  expect(queryHeading(SUCCESS_HEADING)).toBeOnTheScreen();
  expect(storeAdapter.purchase).toHaveBeenCalledTimes(1);
});

test.each(['Privacy', 'Terms'])('the offer links to %s', async (name) => {
  await openPurchaseScreen();
  await pressButton(name);
  expect(queryHeading(new RegExp(`^${name}`))).toBeOnTheScreen();
});
