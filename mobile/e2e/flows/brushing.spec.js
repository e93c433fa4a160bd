import { expect, test } from '@playwright/test';

import { buildRecord } from '../../test/factories';
import {
  openApp,
  openHome,
  passGate,
  pressButton,
  pressControl,
  startSession,
} from '../support/app';
import { completeSession } from '../support/completeSession';

// Wide enough for a busy machine. storyTime.test.jsx checks the 150 ms limit on fake timers.
const SYNC_TOLERANCE_SEC = 3;

let pageErrors;

test.beforeEach(async ({ page }) => {
  pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  // Records where the story's audio was when the app last stopped it.
  await page.addInitScript(() => {
    const { pause } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.pause = function recordStoryPosition() {
      if (this.src.includes('stories')) {
        window.storyStopSec = this.currentTime;
      }
      pause.call(this);
    };
  });
});

test.afterEach(() => expect(pageErrors).toEqual([]));

async function expectStoryToEndWithTimer(page, plannedSec) {
  await page.getByRole('button', { name: 'Done' }).waitFor({ timeout: (plannedSec + 60) * 1000 });
  const storyStopSec = await page.evaluate(() => window.storyStopSec);
  expect(Math.abs(storyStopSec - plannedSec)).toBeLessThan(SYNC_TOLERANCE_SEC);
}

test('a new child brushes for a real 60 s and keeps the rewards after a restart', async ({
  page,
}) => {
  await page.goto('/');
  await pressButton(page, 'Add first child');
  await passGate(page);
  await page.getByLabel('Name').fill('Maya');
  await pressControl(page, 'radio', String(new Date().getFullYear() - 6));
  await pressButton(page, 'Save');
  await openHome(page);

  await startSession(page);
  await expectStoryToEndWithTimer(page, 60);
  await page.reload();
  await openHome(page);

  await expect(page.getByLabel('3 stars')).toBeVisible();
  await pressControl(page, 'tab', 'Rewards');
  await expect(page.getByRole('button', { name: /^Go to .*, 1 of 10/ })).toHaveCount(1);
  await pressControl(page, 'tab', 'Badges');
  await expect(page.getByRole('button', { name: /^First Sparkle, earned/i })).toBeVisible();
});

test('a level-5 child hears the story end with a real 120 s timer', async ({ page }) => {
  await openApp(page, { records: [buildRecord({ child: { level: 5, xp: 500 } })] });
  await openHome(page);

  await startSession(page);

  await expectStoryToEndWithTimer(page, 120);
});

test('finishing all four modes earns the Explorer badge', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await openHome(page);

  for (const modeTitle of ['Story Time', 'Sing Along', 'Fun Facts', 'Fun Mode']) {
    await completeSession(page, modeTitle);
  }

  await pressControl(page, 'tab', 'Rewards');
  await pressControl(page, 'tab', 'Badges');
  await expect(page.getByRole('button', { name: /^Explorer, earned/i })).toBeVisible();
});
