import { API_URL, installFakeServer } from '../../../test/fakeNetwork';
import { createApiClient } from './createApiClient';

const REQUEST = { platform: 'ios', productId: 'brushwood.lifetime', token: 'token' };

test('a trailing slash in the address is ignored', async () => {
  const server = installFakeServer();
  await createApiClient(`${API_URL}/`).verifyPurchase(REQUEST);
  expect(server.requests[0].url).toBe('https://api.example.com/v1/purchases/verify');
});

test('a server that is silent for 8 s gives no verdict', async () => {
  globalThis.fetch = (_, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const verdict = createApiClient(API_URL).verifyPurchase(REQUEST);

  await jest.advanceTimersByTimeAsync(8000);

  await expect(verdict).resolves.toBeNull();
});
