import { expect } from '@playwright/test';

import { STICKERS } from '../../src/catalog/rewards';
import { buildOwnedStickers, buildParkGoal } from '../../test/rewardFactories';
import { pressButton, pressControl } from '../support/app';
import {
  buildBrushingFamily,
  openCelebration,
  playNextStep,
  runClock,
} from '../support/celebration';
import { test } from '../support/screenshots';

for (const [reducedMotion, prefix] of [
  ['no-preference', 'celebration'],
  ['reduce', 'celebration-reduced'],
]) {
  test.describe(`motion ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test('ordinary session', async ({ page, capture }) => {
      const family = buildBrushingFamily(17, {
        child: { equippedCosmeticIds: ['cozy-scarf'] },
        companion: { mood: 60 },
        starGoal: buildParkGoal(15),
      });
      await openCelebration(page, family, { rarity: 'rare' });
      await runClock(page, 1000);
      await capture(`${prefix}-spit`);
      await playNextStep(page, 900);
      await capture(`${prefix}-stars-landing`);
      await runClock(page, 800);
      await capture(`${prefix}-stars-flying`);
      await playNextStep(page, 800);
      await capture(`${prefix}-gift`);
      await runClock(page, 400);
      await capture(`${prefix}-gift-opening`);
      await runClock(page, 1200);
      await capture(`${prefix}-sticker-rare`);
      await playNextStep(page, 2200);
      await capture(`${prefix}-summary`);
    });

    test('50th session', async ({ page, capture }) => {
      await openCelebration(page, buildBrushingFamily(49), { rarity: 'legendary' });
      await playNextStep(page, 100);
      await playNextStep(page, 3000);
      await capture(`${prefix}-sticker-legendary`);
      await playNextStep(page, 1200);
      await capture(`${prefix}-badge`);
      await playNextStep(page, 100);
      await playNextStep(page, 1400);
      await capture(`${prefix}-level`);
      await playNextStep(page, 2000);
      await capture(`${prefix}-unlocks`);
      await pressButton(page, 'Wear it now');
      await pressControl(page, 'radio', 'Sunny the lion');
      await pressButton(page, 'Wear it now');
      await runClock(page, 800);
      await capture(`${prefix}-unlocks-worn`);
      await playNextStep(page, 2200);
      await capture(`${prefix}-summary-50th`);
      await expect(page.getByRole('heading', { name: 'Sparkling, Maya!' })).toBeInViewport();
      await expect(page.getByRole('progressbar', { name: 'Next goal' })).toBeInViewport({
        ratio: 1,
      });
    });

    test('duplicate and full jar', async ({ page, capture }) => {
      const family = buildBrushingFamily(7, {
        child: {
          name: 'Alexandria Wilhelmin',
          avatarId: 'owl',
          equippedCosmeticIds: ['party-hat'],
        },
        stickers: buildOwnedStickers(
          STICKERS.filter(({ rarity }) => rarity === 'common'),
          2,
        ),
        starGoal: buildParkGoal(27),
      });
      await openCelebration(page, family, {});
      await playNextStep(page, 2300);
      await capture(`${prefix}-stars-long-name`);
      await playNextStep(page, 2000);
      await capture(`${prefix}-sticker-duplicate`);
      await playNextStep(page, 800);
      await capture(`${prefix}-jar-filling`);
      await runClock(page, 1700);
      await capture(`${prefix}-jar-full`);
      await playNextStep(page, 2200);
      await capture(`${prefix}-summary-jar`);
    });

    test('completed set', async ({ page, capture }) => {
      const stickers = buildOwnedStickers(
        STICKERS.filter(({ id }) => id !== 'surfing-otter'),
        1,
      );
      await openCelebration(page, buildBrushingFamily(2, { stickers }), { rarity: 'epic' });
      await playNextStep(page, 100);
      await playNextStep(page, 2800);
      await capture(`${prefix}-sticker-epic`);
      await playNextStep(page, 1800);
      await capture(`${prefix}-set`);
    });

    test('one star', async ({ page, capture }) => {
      await openCelebration(page, buildBrushingFamily(3), { brushedSec: 40 });
      await playNextStep(page, 1200);
      await capture(`${prefix}-one-star`);
      await playNextStep(page, 2200);
      await capture(`${prefix}-summary-one-star`);
    });

    test('no stars', async ({ page, capture }) => {
      await openCelebration(page, buildBrushingFamily(0), { brushedSec: 15 });
      await playNextStep(page, 2200);
      await capture(`${prefix}-summary-no-stars`);
    });
  });
}
