import { STICKERS } from '../../src/catalog/rewards';
import { openApp, openHome, pressButton, pressControl } from '../support/app';
import { buildBrushingFamily } from '../support/celebration';
import { test } from '../support/screenshots';

// The first set is partly owned and the second is complete.
const STICKER_COUNTS = [3, 1, 0, 6, 2, 1, 0, 0, 1, 0, 2, 1, 4, 1, 1, 1, 3, 1, 1, 1, 1, 0, 2];
const NEW_STICKER_IDS = ['glow-lantern', 'seashell'];

async function openRewards(page, family) {
  await openApp(page, family);
  await openHome(page);
  await pressControl(page, 'tab', 'Rewards');
}

test('sticker album', async ({ page, capture }) => {
  const stickers = STICKER_COUNTS.map((count, index) => ({
    stickerId: STICKERS[index].id,
    count,
    firstAt: Date.parse('2027-03-02T08:00'),
    isNew: NEW_STICKER_IDS.includes(STICKERS[index].id),
  })).filter(({ count }) => count > 0);
  await openRewards(page, buildBrushingFamily(33, { stickers }));
  await capture('rewards-album');
  await pressButton(page, /^Snail/);
  await capture('rewards-sticker-detail');
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: 'Common sticker, not found yet' }).first().click();
  await capture('rewards-sticker-missing');
  await pressButton(page, 'Close');
  await pressButton(page, /^Go to Pond Party/);
  await page
    .getByText('Set complete!')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('rewards-album-complete-set');
});

test('badges and dress up', async ({ page, capture }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openRewards(page, buildBrushingFamily(21));
  await pressControl(page, 'tab', 'Badges');
  await capture('rewards-badges');
  await pressButton(page, /^Wonder Week/);
  await capture('rewards-badge-earned');
  await pressButton(page, 'Close');
  await pressButton(page, /^Blossom Tree/);
  await capture('rewards-badge-unearned');
  await pressButton(page, 'Close');
  await pressControl(page, 'tab', 'Dress up');
  await pressControl(page, 'radio', 'Pirate Hat');
  await capture('rewards-dress-up');
  await pressControl(page, 'tab', 'Buddies');
  await pressControl(page, 'radio', 'Ziggy the raccoon');
  await capture('rewards-dress-up-friends');
  await pressControl(page, 'tab', 'Places');
  await pressControl(page, 'radio', 'Seaside');
  await capture('rewards-dress-up-places');
});

test('new child', async ({ page, capture }) => {
  await openRewards(page, buildBrushingFamily(0));
  await capture('rewards-album-empty');
});
