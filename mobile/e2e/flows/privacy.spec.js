import { expect, test } from '@playwright/test';

import {
  openHome,
  openMode,
  openParentArea,
  passGate,
  pressButton,
  pressControl,
} from '../support/app';
import { completeSession } from '../support/completeSession';
import { SCREENSHOT_NOW } from '../support/screenshots';

const FREE_SESSION_MODES = ['Story Time', 'Sing Along', 'Fun Facts', 'Fun Mode', 'Story Time'];
const PARENT_ROWS = [
  'Children',
  'Star goal',
  'Family unlock',
  'Settings',
  'Brushing guide',
  'Privacy policy',
  'Terms',
  'About',
];

/** Returns a live set of the hosts of all HTTP and WebSocket requests. Data URLs have no host. */
function recordHosts(page) {
  const hosts = new Set();
  function addHost(request) {
    const { host } = new URL(request.url());
    if (host !== '') {
      hosts.add(host);
    }
  }
  page.context().on('request', addHost);
  page.on('websocket', addHost);
  return hosts;
}

async function addFirstChild(page) {
  await pressButton(page, 'Add first child');
  await passGate(page);
  await page.getByLabel('Name').fill('Maya');
  await pressControl(page, 'radio', /^2021/);
  await pressButton(page, 'Save');
}

async function visitParentScreens(page) {
  await openParentArea(page);
  await pressButton(page, /^Reminders/);
  await pressButton(page, 'Add morning and evening for Maya');
  await pressButton(page, 'Back');
  for (const title of PARENT_ROWS) {
    await pressButton(page, new RegExp(`^${title},`));
    await pressButton(page, 'Back');
  }
}

test('a free family requests nothing but the app’s own files', async ({ page, baseURL }) => {
  test.slow();
  const hosts = recordHosts(page);
  await page.context().grantPermissions(['camera']);
  await page.clock.install({ time: new Date(SCREENSHOT_NOW) });

  await page.goto('/');
  await addFirstChild(page);
  await openHome(page);
  for (const modeTitle of FREE_SESSION_MODES) {
    await completeSession(page, modeTitle);
  }
  for (const tabName of ['Rewards', 'Buddy', 'Brush']) {
    await pressControl(page, 'tab', tabName);
  }
  await openMode(page, 'Fun Facts');
  await pressButton(page, 'Start');
  await expect(page.getByRole('button', { name: 'Ask a grown-up' })).toBeVisible();

  await page.reload();
  await visitParentScreens(page);
  await pressButton(page, /^Settings/);
  await pressButton(page, /^Erase all data/);
  await page.getByLabel('Type ERASE to confirm').fill('erase');
  await pressButton(page, 'Erase everything');
  await expect(page.getByRole('heading', { name: 'Brushwood' })).toBeVisible();

  expect([...hosts]).toEqual([new URL(baseURL).host]);
});
