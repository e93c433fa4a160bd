import { AVATARS } from '../../src/catalog/unlockables';
import { buildRecord, buildStorageEntries } from '../../test/factories';
import { openApp, openAppWithEntries, openParentArea, passGate, pressButton } from '../support/app';
import { buildSampleFamily } from '../support/sampleFamily';
import { test } from '../support/screenshots';

test('first launch', async ({ page, capture }) => {
  await page.goto('/');
  await page.getByRole('heading', { name: 'Brushwood' }).waitFor();
  await capture('welcome');
  await pressButton(page, 'Not now');
  await capture('picker-empty');
  await pressButton(page, 'Add first child');
  await capture('gate');
  await passGate(page);
  await capture('editor');
  await pressButton(page, 'Save');
  await capture('editor-errors');
  await page.getByLabel('Name').fill('Maya');
  await page.getByRole('radio', { name: '2021' }).click();
  await page.getByRole('radio', { name: '2:00' }).scrollIntoViewIfNeeded();
  await capture('editor-duration');
  await pressButton(page, 'Back');
  await capture('editor-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await capture('picker-one-child');
  await pressButton(page, 'Add a child');
  await passGate(page);
  await page.getByLabel('Name').fill('Theo');
  await page.getByRole('radio', { name: '2024' }).click();
  await page.getByRole('radio', { name: /^Pip/ }).click();
  await capture('editor-buddy');
  await pressButton(page, 'Save');
  await capture('picker-two-children');
});

test('family picker', async ({ page, capture }) => {
  await openApp(page, buildSampleFamily());
  await page.getByText('Theo').waitFor();
  await capture('picker-family');
});

test('six children', async ({ page, capture }) => {
  const records = ['Maya', 'Theo', 'Ines', 'Omar', 'June', 'Kai'].map((name, index) =>
    buildRecord({ child: { id: `child-${index}`, name, avatarId: AVATARS[index].id } }),
  );
  await openApp(page, { records });
  await page.getByText('Theo').waitFor();
  await capture('picker-six-children');
  await openParentArea(page);
  await capture('dashboard-six-children');
});

test('unreadable profile', async ({ page, capture }) => {
  await openAppWithEntries(page, { ...buildStorageEntries(), 'brushwood:v1:child:damaged': '{' });
  await page.getByText('Didn’t open').waitFor();
  await capture('picker-unreadable');
  await pressButton(page, /didn’t open/);
  await passGate(page);
  await capture('profile-recovery');
  await pressButton(page, 'Delete profile');
  await capture('profile-delete');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Injected write failure');
    };
  });
  await pressButton(page, 'Delete for good');
  await capture('save-failed');
});

test('unavailable storage', async ({ page, capture }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Injected read failure');
    };
  });
  await page.goto('/');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await capture('launch-failed');
});

test('error boundary', async ({ page, capture }) => {
  await openApp(page);
  await pressButton(page, 'Add a child');
  // The editor creates the new child's id while it renders.
  await page.evaluate(() => {
    crypto.randomUUID = () => {
      throw new Error('Injected render failure');
    };
  });
  await passGate(page);
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await capture('error-boundary');
});
