import { screen } from '@testing-library/react-native';

import { createBilling } from '../../src/services/billing/createBilling';
import { buildRecord, buildStorageEntries } from '../factories';
import { fakeAudio } from '../fakeAudio';
import { API_URL, installFakeServer, setConnected } from '../fakeNetwork';
import { createFakeStorage } from '../fakeStorage';
import { buildStorePurchase, createFakeStoreAdapter } from '../fakeStoreAdapter';
import { finishGetReady, openHome, openMode, passGate, startSession } from '../flows';
import { advanceTime, changeAppState, pressButton, renderApp } from '../renderApp';
import { setLocalTime } from '../time';

const USED_TRIAL = { entitlement: { freeSessionsUsed: 5 } };

async function openPaywall(options) {
  await renderApp({ ...USED_TRIAL, ...options });
  await openHome();
  await openMode('Fun Mode');
  await pressButton('Start');
}

let server;

beforeEach(() => {
  setConnected(true);
  server = installFakeServer();
});

test('acceptance check 9: Start shows the paywall after 5 free sessions and works after a purchase', async () => {
  await openPaywall();
  expect(screen.getByRole('heading', { name: 'A grown-up’s turn' })).toBeOnTheScreen();

  await pressButton('Ask a grown-up');
  await passGate();
  await pressButton('Unlock for £34.99');
  await pressButton('Done');
  await pressButton('Start');
  await finishGetReady();
  await advanceTime(500);

  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(fakeAudio.playedKeys).toContain('effects/music-fun');
});

test('acceptance check 10: a lifetime purchase starts a session in airplane mode with no prompt', async () => {
  const storeAdapter = createFakeStoreAdapter([buildStorePurchase('lifetime')]);
  const app = await renderApp({ ...USED_TRIAL, billing: createBilling(storeAdapter, API_URL) });
  setConnected(false);
  storeAdapter.purchases = [];
  await app.restartApp();
  await openHome();
  await startSession('Fun Mode');

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('the store restores a purchase whose saved entitlement is unreadable', async () => {
  const storage = createFakeStorage({ ...buildStorageEntries(), 'brushwood:v1:entitlement': '{' });
  const storeAdapter = createFakeStoreAdapter([buildStorePurchase('lifetime')]);
  await renderApp({ storage, billing: createBilling(storeAdapter, API_URL) });
  expect(storage.readJson('brushwood:v1:entitlement').kind).toBe('lifetime');
});

test('a purchase approved in the background unlocks on foreground', async () => {
  const storeAdapter = createFakeStoreAdapter();
  await openPaywall({ billing: createBilling(storeAdapter, API_URL) });
  storeAdapter.purchases = [buildStorePurchase('yearly')];
  await changeAppState('active');

  expect(screen.getByRole('heading', { name: 'The gate is open!' })).toBeOnTheScreen();
});

test('a plan that renewed while the app was open unlocks after Start', async () => {
  const storeAdapter = createFakeStoreAdapter([buildStorePurchase('yearly')]);
  await renderApp({ ...USED_TRIAL, billing: createBilling(storeAdapter, API_URL) });
  await openHome();
  await openMode('Fun Mode');
  setLocalTime('2027-03-18T08:00');
  await pressButton('Start');

  expect(screen.getByRole('heading', { name: 'The gate is open!' })).toBeOnTheScreen();
});

test('a device clock ahead of the server’s causes no request loop', async () => {
  server.verdictsByToken['yearly-1'] = { status: 'active', kind: 'yearly', expiresAt: 1000 };
  const storeAdapter = createFakeStoreAdapter([buildStorePurchase('yearly')]);
  await renderApp({ billing: createBilling(storeAdapter, API_URL) });
  await advanceTime(2000);

  expect(server.requests).toHaveLength(1);
});

test('the paywall is spoken and mentions no price or buying', async () => {
  await openPaywall();
  expect(fakeAudio.playedKeys).toContain('prompts/paywall-locked');
  expect(screen.queryByText(/£|buy|pay|subscribe/i)).toBeNull();
});

test.each(['Rewards', 'Buddy'])('the paywall leads to the %s tab', async (name) => {
  await openPaywall();
  await pressButton(name);
  expect(screen.getByRole('tab', { name })).toBeSelected();
});

test('the paywall leads to heard stories', async () => {
  const heardIds = { ...buildRecord().heardIds, story: ['lantern-walk'] };
  await openPaywall({ records: [buildRecord({ heardIds })] });
  await pressButton('Stories');
  expect(screen.getByRole('button', { name: /as a bedtime book$/ })).toBeOnTheScreen();
});

test('the profile picker shows the free sessions left', async () => {
  await renderApp({ entitlement: { freeSessionsUsed: 2 } });
  expect(screen.getByText(/^3 free .* left$/)).toBeOnTheScreen();
});
