import { screen } from '@testing-library/react-native';

import { openHome, startSession } from '../flows';
import { renderProfiledApp } from '../measureCommits';
import { advanceTime, pressControl } from '../renderApp';

let measureCommits;

beforeEach(async () => {
  measureCommits = await renderProfiledApp();
  await openHome();
});

test.each(['Brush', 'Buddy'])('the idle %s tab commits nothing', async (tabName) => {
  await pressControl('tab', tabName);
  await advanceTime(1000);

  expect((await measureCommits(5000)).peakPerSecond).toBe(0);
});

test.each(['Story Time', 'Sing Along'])(
  '%s commits at most 6 times in any second',
  async (modeTitle) => {
    await startSession(modeTitle);
    await advanceTime(8000);

    expect((await measureCommits(12_000)).peakPerSecond).toBeLessThanOrEqual(6);
  },
);

test('highlighted words re-render neither the camera nor the mouth', async () => {
  await startSession();
  await advanceTime(1000);
  const cameraProps = screen.getByLabelText('Live mirror').props;
  const mouthProps = screen.getByLabelText(/^Mouth with/).props;

  const { meanPerSecond } = await measureCommits(3000);

  expect(meanPerSecond).toBeGreaterThan(1);
  expect(screen.getByLabelText('Live mirror').props).toBe(cameraProps);
  expect(screen.getByLabelText(/^Mouth with/).props).toBe(mouthProps);
});
