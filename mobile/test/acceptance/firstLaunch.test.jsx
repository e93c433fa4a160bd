import { screen } from '@testing-library/react-native';

import { createFakeStorage } from '../fakeStorage';
import { enterGateAnswer, getGateAnswer, openHome, passGate } from '../flows';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

function renderFreshInstall() {
  return renderApp({ storage: createFakeStorage() });
}

describe('acceptance check 1: empty start', () => {
  test('a fresh install shows Welcome with the trial stated', async () => {
    await renderFreshInstall();

    expect(screen.getByRole('heading', { name: 'Brushwood' })).toBeOnTheScreen();
    expect(screen.getByText('Brush 5 times for free.')).toBeOnTheScreen();
  });

  test('"Not now" leads to an empty profile list', async () => {
    await renderFreshInstall();

    await pressButton('Not now');

    expect(screen.getByText('Nobody’s here yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add first child' })).toBeOnTheScreen();
  });

  test('a wrong gate answer leads to the empty profile list', async () => {
    await renderFreshInstall();
    await pressButton('Add first child');

    await enterGateAnswer(getGateAnswer() + 1);

    expect(screen.getByText('Nobody’s here yet')).toBeOnTheScreen();
  });

  test('a cancelled editor leads to the empty profile list', async () => {
    await renderFreshInstall();
    await pressButton('Add first child');
    await passGate();

    await pressButton('Back');

    expect(screen.getByText('Nobody’s here yet')).toBeOnTheScreen();
  });

  test('Welcome does not return after a restart', async () => {
    const { restartApp } = await renderFreshInstall();
    await pressButton('Not now');

    await restartApp();

    expect(screen.getByText('Nobody’s here yet')).toBeOnTheScreen();
  });
});

test('acceptance check 2: a new child has a card, level 1 and 0 stars', async () => {
  await renderFreshInstall();
  await pressButton('Add first child');
  await passGate();

  await enterText('Name', 'Theo');
  await pressControl('radio', '2021');
  await pressButton('Save');
  await openHome('Theo');

  expect(screen.getByText('Level 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 stars')).toBeOnTheScreen();
});
