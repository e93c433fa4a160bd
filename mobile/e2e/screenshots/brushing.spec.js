import { openApp, openHome, openMode, passGate, pressButton, startSession } from '../support/app';
import { buildSampleFamily } from '../support/sampleFamily';
import { skipBrushingTime, test } from '../support/screenshots';

/** Chromium's test camera is always permitted, so an unanswered prompt is injected. */
function leaveCameraUndecided(page) {
  return page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'prompt' });
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });
}

test('story session', async ({ page, capture }) => {
  await openApp(page, buildSampleFamily());
  await openHome(page);
  await capture('home');
  await pressButton(page, 'Brush!');
  await capture('mode-select');
  await pressButton(page, 'Pick a story');
  await capture('story-list');
  await pressButton(page, 'Start');
  await capture('get-ready');
  await pressButton(page, 'I’m ready!');
  await capture('countdown');
  await page.getByRole('timer').waitFor();
  await skipBrushingTime(page, 17_000);
  await capture('brushing-story');
  await pressButton(page, 'Pause');
  await capture('brushing-paused');
  await pressButton(page, 'Quit');
  await capture('brushing-quit');
});

test('a scrolled story list and an older child', async ({ page, capture }) => {
  await openApp(page, buildSampleFamily());
  await openHome(page, 'Alexandria Wilhelmin');
  await openMode(page, 'Story Time');
  await page.getByRole('radio').last().click();
  await capture('story-list-scrolled');
  await pressButton(page, 'Start');
  await pressButton(page, 'Wait for me');
  await capture('get-ready-waiting');
  await pressButton(page, 'I’m ready!');
  await page.getByRole('timer').waitFor();
  await skipBrushingTime(page, 44_000);
  await capture('brushing-last-quadrant');
});

test('toddler without the mirror', async ({ page, capture }) => {
  await leaveCameraUndecided(page);
  await openApp(page, { ...buildSampleFamily(), settings: {} });
  await openHome(page, 'Theo');
  await capture('home-new-child');
  await openMode(page, 'Fun Mode');
  await capture('mode-select-fun');
  await pressButton(page, 'Start');
  await capture('mirror-offer');
  await pressButton(page, 'Brush without the mirror');
  await capture('get-ready-toddler');
  await pressButton(page, 'I’m ready!');
  await page.getByRole('timer').waitFor();
  await capture('brushing-joke-question');
  await skipBrushingTime(page, 5000);
  await capture('brushing-joke-answer');
});

test('facts with the mirror', async ({ page, capture }) => {
  await page.context().grantPermissions(['camera']);
  await openApp(page, { ...buildSampleFamily(), settings: {} });
  await openHome(page, 'Alexandria Wilhelmin');
  await capture('home-long-name');
  await startSession(page, 'Fun Facts');
  await skipBrushingTime(page, 36_000);
  await capture('brushing-facts-mirror');
});

test('songs', async ({ page, capture }) => {
  await openApp(page, buildSampleFamily());
  await openHome(page);
  await openMode(page, 'Sing Along');
  await page
    .getByRole('button', { name: /^Preview/ })
    .first()
    .click();
  await page.waitForTimeout(2000);
  await capture('song-list');
  await pressButton(page, 'Start');
  await pressButton(page, 'I’m ready!');
  await page.getByRole('timer').waitFor();
  await skipBrushingTime(page, 69_000);
  await capture('brushing-song');
});

test('bedtime book', async ({ page, capture }) => {
  await openApp(page, buildSampleFamily());
  await openHome(page);
  await openMode(page, 'Story Time');
  await page
    .getByRole('button', { name: /bedtime book$/ })
    .first()
    .click();
  await capture('book-page');
  for (let pageNumber = 1; pageNumber <= 8; pageNumber += 1) {
    await pressButton(page, 'Next page');
  }
  await capture('book-ending');
});

test('camera prompt', async ({ page, capture }) => {
  await leaveCameraUndecided(page);
  await openApp(page);
  await openHome(page);
  await openMode(page, 'Fun Mode');
  await pressButton(page, 'Start');
  await pressButton(page, 'Ask a grown-up');
  await passGate(page);
  await capture('mirror-permission');
});

test('story ending', async ({ page, capture }) => {
  await openApp(page, { settings: { isMirrorEnabled: false } });
  await openHome(page);
  await startSession(page);
  await skipBrushingTime(page, 42_000);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  while (!(await page.getByText('The End', { exact: true }).isVisible())) {
    await page.clock.runFor(200);
  }
  await page.clock.runFor(500);
  await capture('brushing-story-end');
});
