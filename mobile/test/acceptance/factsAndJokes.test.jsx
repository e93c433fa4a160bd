import { screen } from '@testing-library/react-native';

import { getFact } from '../../src/catalog/facts';
import { buildRecord } from '../factories';
import { fakeAudio } from '../fakeAudio';
import { openHome, startSession } from '../flows';
import { advanceTime, pressButton, renderApp } from '../renderApp';

async function startMode(modeTitle, child) {
  await renderApp({ records: [buildRecord({ child })] });
  await openHome();
  await startSession(modeTitle);
}

describe('acceptance check 3: level duration', () => {
  beforeEach(() => startMode('Fun Facts'));

  test('the countdown starts at 60 s', () => {
    expect(screen.getByRole('timer')).toHaveTextContent('1:00');
  });

  test('each quadrant gets 15 s', async () => {
    for (const quadrantName of ['Top left', 'Top right', 'Bottom left', 'Bottom right']) {
      await advanceTime(500);
      expect(screen.getByText(quadrantName)).toBeOnTheScreen();
      await advanceTime(14_000);
      expect(screen.getByText(quadrantName)).toBeOnTheScreen();
      await advanceTime(500);
    }
  });
});

test('the second fact is shown and spoken after 15 s', async () => {
  await startMode('Fun Facts');

  await advanceTime(18_000);

  const [, secondFactKey] = fakeAudio.playedKeys.filter((key) => key.startsWith('facts/'));
  expect(screen.getByText(getFact(secondFactKey.replace('facts/', '')).text)).toBeOnTheScreen();
});

test('a quadrant change during a fact chimes at once, before its cue', async () => {
  await startMode('Fun Facts', { durationOverrideSec: 75 });
  await advanceTime(19_300);
  expect(fakeAudio.playedKeys.at(-1)).toBe('effects/chime');
});

test.each([
  [4500, 0],
  [5500, 1],
])('%i ms into a joke, %i answers are shown', async (elapsedMs, expectedCount) => {
  await startMode('Fun Mode');
  await advanceTime(elapsedMs);
  expect(screen.queryAllByTestId('joke-answer')).toHaveLength(expectedCount);
});

test('an answer waits during a pause', async () => {
  await startMode('Fun Mode');
  await advanceTime(3000);

  await pressButton('Pause');
  await advanceTime(8000);
  await pressButton('Keep going');

  expect(screen.queryByTestId('joke-answer')).not.toBeOnTheScreen();
});

test('an interruption between two facts pauses the timer', async () => {
  await startMode('Fun Facts');
  await advanceTime(14_000);
  fakeAudio.findPlayer('effects/music-facts').pause();
  await advanceTime(1000);
  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
});
