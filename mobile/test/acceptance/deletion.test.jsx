import { screen } from '@testing-library/react-native';

import { addSessions, buildRecord, listTwiceDailySessions } from '../factories';
import { openHome, openParentArea } from '../flows';
import { buildReminder, buildSiblingRecord } from '../reminderFactories';
import { doubleTapButton, enterText, pressButton, renderApp } from '../renderApp';

/** Maya is the active child, as she is after brushing. */
async function openSiblingsParentArea() {
  const maya = addSessions(
    buildRecord({ reminders: [buildReminder()] }),
    listTwiceDailySessions('2027-03-08', 2),
  );
  const app = await renderApp({ records: [maya, buildSiblingRecord()] });
  await openHome();
  await pressButton(/^Switch child/);
  await openParentArea();
  return app;
}

async function enterEraseWord(word) {
  await pressButton(/^Settings/);
  await pressButton(/^Erase all data/);
  await enterText('Type ERASE to confirm', word);
}

test('acceptance check 11: deleting a child removes their profile, records and notifications', async () => {
  const { storage, notifier } = await openSiblingsParentArea();
  expect(await notifier.listScheduledIds()).toEqual(['bedtime:daily', 'theo-bedtime:daily']);

  await pressButton(/^Children/);
  await pressButton(/^Maya/);
  await pressButton('Delete profile');
  await pressButton('Delete for good');

  expect(screen.getByRole('button', { name: 'Theo, 0 day streak' })).toBeOnTheScreen();
  expect(screen.queryByText('Maya')).toBeNull();
  expect(JSON.stringify([...storage.entries])).not.toMatch(/maya/i);
  expect(await notifier.listScheduledIds()).toEqual(['theo-bedtime:daily']);
});

test('erasing removes every key and notification and returns to Welcome', async () => {
  const { storage, notifier } = await openSiblingsParentArea();
  await enterEraseWord(' erAse ');

  await doubleTapButton('Erase everything');

  expect(screen.getByRole('heading', { name: 'Brushwood' })).toBeOnTheScreen();
  expect(await storage.getAllKeys()).toEqual([]);
  expect(await notifier.listScheduledIds()).toEqual([]);
});

test('a wrong confirmation word erases nothing', async () => {
  const { readRecord } = await openSiblingsParentArea();
  await enterEraseWord('eras');

  await pressButton('Erase everything');

  expect(screen.getByRole('alert')).toHaveTextContent('Type the word ERASE first.');
  expect(readRecord().child.stars).toBe(12);
});

test('the erase screen says that a purchase can be restored', async () => {
  await openSiblingsParentArea();
  await enterEraseWord('');
  expect(screen.getByText('A purchase can be restored')).toBeOnTheScreen();
});
