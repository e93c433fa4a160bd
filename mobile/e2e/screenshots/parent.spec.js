import { createDailyReminder } from '../../src/domain/reminders';
import { buildStorageEntries } from '../../test/factories';
import {
  openApp,
  openAppWithEntries,
  openParentArea,
  pressButton,
  pressControl,
} from '../support/app';
import { buildParentAreaFamily } from '../support/parentAreaFamily';
import { test } from '../support/screenshots';

function scrollToText(page, text) {
  return page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('dashboard', async ({ page, capture }) => {
  await openApp(page, buildParentAreaFamily());
  await openParentArea(page);
  await capture('dashboard');
  await pressButton(page, /^Tue, Mar 2:/);
  await capture('dashboard-day');
  await scrollToText(page, /^Last story/);
  await capture('dashboard-story');
  await scrollToText(page, 'Good to know');
  await capture('dashboard-sessions');
  await pressControl(page, 'tab', 'Theo');
  await scrollToText(page, 'No brushing yet');
  await capture('dashboard-no-sessions');
});

test('dashboard without children', async ({ page, capture }) => {
  await openApp(page, { records: [] });
  await openParentArea(page);
  await capture('dashboard-no-children');
  await pressButton(page, /^Children/);
  await capture('children-empty');
});

test('children', async ({ page, capture }) => {
  await openAppWithEntries(page, {
    ...buildStorageEntries(buildParentAreaFamily({ childCount: 3 })),
    'brushwood:v1:child:damaged': '{',
  });
  await openParentArea(page);
  await capture('dashboard-three-children');
  await pressButton(page, /^Children/);
  await capture('children');
  await pressButton(page, /^Maya, Born/);
  await capture('editor-saved-child');
  await pressButton(page, /^Delete/);
  await capture('editor-delete');
});

test('reminders', async ({ page, capture }) => {
  await openApp(page, buildParentAreaFamily());
  await openParentArea(page);
  await pressButton(page, /^Reminders/);
  await capture('reminders');
  await pressButton(page, /^Edit Maya’s 7:30 AM/);
  await pressControl(page, 'checkbox', 'Saturday');
  await pressControl(page, 'checkbox', 'Sunday');
  await capture('reminder-editor');
  await pressControl(page, 'checkbox', 'All days');
  await pressControl(page, 'checkbox', 'All days');
  await pressButton(page, 'Save');
  await capture('reminder-editor-error');

  await page.goto('/?notifications=denied');
  await openParentArea(page);
  await pressButton(page, /^Reminders/);
  await capture('reminders-denied');
});

test('reminder limit', async ({ page, capture }) => {
  const reminders = Array.from({ length: 16 }, (_, index) => ({
    ...createDailyReminder(`reminder-${index}`, { hour: 6 + index, minute: 0 }),
    weekdays: [1, 2, 3, 4],
  }));
  await openApp(page, buildParentAreaFamily({ reminders }));
  await openParentArea(page);
  await pressButton(page, /^Reminders/);
  await pressButton(page, 'Add morning and evening for Theo');
  await capture('reminders-limit');
});

test('settings', async ({ page, capture }) => {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'denied' });
  });
  await openApp(page, { ...buildParentAreaFamily(), settings: { volume: 0.7 } });
  await openParentArea(page);
  await pressButton(page, /^Settings/);
  await capture('settings-camera-denied');
  await pressControl(page, 'switch', 'Live mirror');
  await capture('settings');
  await pressButton(page, /^Erase all data/);
  await capture('erase');
  await pressButton(page, 'Erase everything');
  await capture('erase-error');
});

test('guide and documents', async ({ page, capture }) => {
  await openApp(page, buildParentAreaFamily());
  await openParentArea(page);
  await pressButton(page, /^Brushing guide/);
  await capture('guide');
  await scrollToText(page, 'Building up to two minutes');
  await capture('guide-sources');
  await pressButton(page, 'Back');
  await pressButton(page, /^Privacy policy/);
  await capture('privacy-policy');
  await pressButton(page, 'Back');
  await pressButton(page, /^Terms/);
  await capture('terms');
  await pressButton(page, 'Back');
  await pressButton(page, /^About/);
  await capture('about');
  await pressButton(page, /^Licenses/);
  await capture('licenses');
});
