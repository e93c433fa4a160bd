import { screen } from '@testing-library/react-native';

import { fakeAudio } from '../fakeAudio';
import { passGate } from '../flows';
import { changeAppState, pressButton, renderApp } from '../renderApp';
import { setLocalTime } from '../time';

beforeEach(async () => {
  await renderApp({ records: [] });
  await pressButton('Add first child');
  await passGate();
});

test('the gate speaks "Ask a grown-up" and not its question', () => {
  expect(fakeAudio.playedKeys.filter((key) => key.startsWith('prompts/'))).toEqual([
    'prompts/ask-a-grown-up',
  ]);
});

test('leaving the parent area locks the gate', async () => {
  await pressButton('Back');
  await pressButton('Add first child');
  expect(screen.getByRole('heading', { name: 'Ask a grown-up' })).toBeOnTheScreen();
});

test.each([
  ['08:04', 'Add a child'],
  ['08:06', 'Ask a grown-up'],
])('after the background from 08:00 to %s the heading is "%s"', async (time, expectedHeading) => {
  await changeAppState('background');
  setLocalTime(`2027-03-10T${time}`);
  await changeAppState('active');

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
