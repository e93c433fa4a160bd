import { screen } from '@testing-library/react-native';

import { buildRecord } from '../factories';
import { fakeAudio } from '../fakeAudio';
import { finishGetReady, openHome, openMode } from '../flows';
import { advanceTime, changeAppState, pressButton, renderApp } from '../renderApp';

async function openGetReady(child) {
  await renderApp({ records: [buildRecord({ child })] });
  await openHome();
  await openMode('Fun Mode');
  await pressButton('Start');
}

test.each([
  [3, 'prompts/ready-smear-assisted'],
  [7, 'prompts/ready-pea-assisted'],
  [8, 'prompts/ready-pea'],
])('at age %i get-ready speaks %s', async (age, expectedKey) => {
  await openGetReady({ birthYear: 2027 - age });
  expect(fakeAudio.isPlaying(expectedKey)).toBe(true);
});

test('the smear has a line for parents about the third birthday', async () => {
  await openGetReady({ birthYear: 2024 });
  expect(screen.getByText(/third birthday/)).toBeOnTheScreen();
});

test('a spoken 3-2-1 precedes the timer', async () => {
  await openGetReady();
  await finishGetReady();
  expect(fakeAudio.playedKeys.filter((key) => key.startsWith('prompts/count-'))).toEqual([
    'prompts/count-3',
    'prompts/count-2',
    'prompts/count-1',
  ]);
});

test('the session starts without a touch', async () => {
  await openGetReady();
  await advanceTime(15_000);
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('the session does not start in the background', async () => {
  await openGetReady();
  await changeAppState('background');
  await advanceTime(15_000);
  expect(screen.queryByRole('timer')).toBeNull();
});
