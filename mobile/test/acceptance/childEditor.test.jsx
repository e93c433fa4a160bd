import { screen } from '@testing-library/react-native';

import { passGate } from '../flows';
import { doubleTapButton, enterText, pressButton, pressControl, renderApp } from '../renderApp';

async function fillEditor(name) {
  const app = await renderApp({ records: [] });
  await pressButton('Add first child');
  await passGate();
  await enterText('Name', name);
  await pressControl('radio', '2024');
  return app;
}

test('a blank name gets an inline message', async () => {
  await fillEditor('  ');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name or nickname.');
});

test('a child added from the picker defaults to an avatar that no sibling has', async () => {
  await renderApp();
  await pressButton('Add a child');
  await passGate();
  expect(screen.getByRole('radio', { name: 'Clover the rabbit' })).toBeChecked();
});

test('a double tap on Save adds one child', async () => {
  await fillEditor('  Zoë ');
  await doubleTapButton('Save');
  expect(screen.getAllByRole('button', { name: 'Zoë, 0 day streak' })).toHaveLength(1);
});

test('Retry after a failed write saves the child', async () => {
  const { storage } = await fillEditor('Theo');
  storage.shouldFailWrite = () => true;
  await pressButton('Save');
  storage.shouldFailWrite = () => false;

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Theo, 0 day streak' })).toBeOnTheScreen();
});

test('typed text survives Back until it is discarded', async () => {
  await fillEditor('Theo');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Theo');
});

test('the editor says what Auto means for a 3-year-old', async () => {
  await fillEditor('Theo');
  expect(
    screen.getByText(
      'Dentists advise two minutes. Auto is 1:00 now and grows with each level to 1:30, the limit before age 4.',
    ),
  ).toBeOnTheScreen();
});
