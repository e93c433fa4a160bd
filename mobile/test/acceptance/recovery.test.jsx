import { screen } from '@testing-library/react-native';

import { buildRecord, buildStorageEntries } from '../factories';
import { createFakeStorage } from '../fakeStorage';
import { openHome, passGate } from '../flows';
import { pressButton, renderApp } from '../renderApp';

test('after a render error, Try again restarts the app with its data', async () => {
  const { random } = await renderApp({ records: [buildRecord({ child: { stars: 7 } })] });
  jest.spyOn(random, 'getFraction').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  // React logs each error that a boundary catches.
  await console.error.withImplementation(
    () => {},
    () => pressButton('Parent area'),
  );
  console.error.mockClear();

  await pressButton('Try again');
  await openHome();

  expect(screen.getByLabelText('7 stars')).toBeOnTheScreen();
});

test('after storage fails at launch, Try again opens the family', async () => {
  const storage = createFakeStorage(buildStorageEntries());
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('Injected read failure'));
  await renderApp({ storage });
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: /^Maya,/ })).toBeOnTheScreen();
});

test('after one child record fails to load, Try again recovers that profile', async () => {
  const storage = createFakeStorage(buildStorageEntries());
  const childJson = storage.entries.get('brushwood:v1:child:maya');
  storage.entries.set('brushwood:v1:child:maya', '{');
  await renderApp({ storage });
  await pressButton(/^This profile didn’t open/);
  await passGate();

  storage.entries.set('brushwood:v1:child:maya', childJson);
  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Maya is back' })).toBeOnTheScreen();
});
