import path from 'node:path';

import { test as baseTest } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const ANIMATION_SETTLE_MS = 900;
// Under the 10 s after which the session timer treats a gap as a pause.
const SKIP_STEP_MS = 7000;
const TICK_WAIT_MS = 250;

/** The local time at which every screenshot test starts. */
export const SCREENSHOT_NOW = '2027-03-10T17:00';

/** Provides `capture(name)`, which writes screenshots/<size>/<name>.png, on a page with a phone's safe areas. */
export const test = baseTest.extend({
  capture: async ({ page }, provideFixture, { project }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: project.metadata.safeAreaInsets,
    });
    await page.clock.install({ time: new Date(SCREENSHOT_NOW) });
    await provideFixture(async (name) => {
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    });
  },
});

/** Moves the page's clocks forward during a session. */
export async function skipBrushingTime(page, durationMs) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= SKIP_STEP_MS) {
    await page.clock.fastForward(Math.min(remainingMs, SKIP_STEP_MS));
    await page.waitForTimeout(TICK_WAIT_MS);
  }
}
