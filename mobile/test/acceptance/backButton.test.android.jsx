import { screen } from '@testing-library/react-native';

import { fakeCamera } from '../fakeCamera';
import { openHome, openMode, startSession } from '../flows';
import { pressBackButton, pressButton, renderApp } from '../renderApp';

beforeEach(async () => {
  await renderApp();
  await openHome();
});

test('the back button asks before it ends a session', async () => {
  await startSession();
  await pressBackButton();
  expect(screen.getByRole('heading', { name: 'Stop brushing?' })).toBeOnTheScreen();
});

test('the back button leads from Home to the profile picker', async () => {
  await pressBackButton();
  expect(screen.getByRole('heading', { name: 'Who’s brushing?' })).toBeOnTheScreen();
});

test('the back button does not use up the mirror offer', async () => {
  fakeCamera.status = 'undetermined';
  await openMode('Fun Mode');
  await pressButton('Start');

  await pressBackButton();
  await pressButton('Start');

  expect(screen.getByRole('heading', { name: 'A magic mirror?' })).toBeOnTheScreen();
});
