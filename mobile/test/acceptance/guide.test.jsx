import { screen } from '@testing-library/react-native';

import { buildRecord } from '../factories';
import { openParentArea } from '../flows';
import { pressButton, pressControl, renderApp } from '../renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

async function openMenuRow(name, child) {
  await renderApp({ records: [buildRecord({ child })] });
  await openParentArea();
  await pressButton(name);
}

test.each([
  [2024, 'Under 3'],
  [2023, '3 to 6'],
  [2019, '7 and up'],
])('in 2027, the guide for birth year %i opens at "%s"', async (birthYear, expected) => {
  await openMenuRow(/^Brushing guide/, { birthYear });
  expect(screen.getByRole('radio', { name: expected })).toBeChecked();
});

test('choosing an age band shows its toothpaste amount', async () => {
  await openMenuRow(/^Brushing guide/);
  await pressControl('radio', 'Under 3');
  expect(screen.getByText('A smear, like a grain of rice')).toBeOnTheScreen();
});

test.each([
  [/^Privacy policy/, /If you buy nothing, the app never contacts it/],
  [/^Terms/, /first 5 finished brushes are free/],
  [/^About/, 'Version 1.2.3'],
])('the row %s opens its page', async (rowName, expectedText) => {
  await openMenuRow(rowName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
