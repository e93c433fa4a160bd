import { pressButton, startSession } from './app';
import { skipBrushingTime } from './screenshots';

const SKIPPED_MS = 28_000;

/** Runs from Home to Home in a few seconds. The page's clock must be installed. */
export async function completeSession(page, modeTitle) {
  await startSession(page, modeTitle);
  while (!(await page.getByRole('button', { name: 'Done' }).isVisible())) {
    await skipBrushingTime(page, SKIPPED_MS);
  }
  await pressButton(page, 'Done');
}
