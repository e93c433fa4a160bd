import { buildBrushedRecord } from '../../test/rewardFactories';
import { openApp, openHome, pressButton, startSession } from './app';
import { skipBrushingTime } from './screenshots';

const RARITY_FRACTIONS = { common: 0.1, rare: 0.72, epic: 0.93, legendary: 0.99 };
const CLOCK_STEP_MS = 100;

/** Returns a family with one child. See buildBrushedRecord for the parameters. */
export function buildBrushingFamily(sessionCount, overrides) {
  return {
    entitlement: { kind: 'lifetime' },
    settings: { hasSeenMirrorOffer: true, isMirrorEnabled: false },
    records: [buildBrushedRecord(sessionCount, overrides)],
  };
}

/** Runs the paused clock in short steps, so that React commits between timers. */
export async function runClock(page, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
    await page.clock.runFor(CLOCK_STEP_MS);
  }
}

/**
 * Brushes for `brushedSec`, quits if the session is still running, and pauses the clock at the
 * celebration's start. A completed session draws a sticker of `rarity`.
 */
export async function openCelebration(page, family, { brushedSec, rarity = 'common' }) {
  await openApp(page, family);
  await openHome(page, family.records[0].child.name);
  await startSession(page, 'Fun Mode');
  await page.evaluate((fraction) => {
    Math.random = () => fraction;
  }, RARITY_FRACTIONS[rarity]);
  await skipBrushingTime(page, 3000);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  if (brushedSec) {
    await skipBrushingTime(page, (brushedSec - 5) * 1000);
    await pressButton(page, 'Quit');
    await pressButton(page, 'Stop for now');
  }
  const heading = page.getByRole('heading', { name: 'Spit, don’t rinse!' });
  while (!(await heading.isVisible())) {
    await page.clock.fastForward(brushedSec ? 0 : 9000);
    await page.waitForTimeout(400);
  }
}

/** Skips to the next step and plays its first `durationMs`. */
export async function playNextStep(page, durationMs) {
  await pressButton(page, 'Skip');
  await runClock(page, durationMs);
}
