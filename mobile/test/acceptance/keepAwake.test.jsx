import { fakeKeepAwake } from '../fakeKeepAwake';
import { openHome, quitSession, startSession } from '../flows';
import { advanceTime, renderApp } from '../renderApp';

beforeEach(async () => {
  await renderApp();
  await openHome();
  await startSession();
});

test('a running session keeps the screen on', () => {
  expect(fakeKeepAwake.lockCount).toBe(1);
});

test('the summary lets the screen turn off', async () => {
  await quitSession();
  await advanceTime(8000);
  expect(fakeKeepAwake.lockCount).toBe(0);
});
