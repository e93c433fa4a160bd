import { screen } from '@testing-library/react-native';

import { listSetStickers } from '../../src/domain/stickerAlbum';
import { buildRecord } from '../factories';
import { fakeAudio } from '../fakeAudio';
import { openHome } from '../flows';
import { pressButton, pressControl, renderApp } from '../renderApp';
import { buildBrushedRecord, buildOwnedStickers } from '../rewardFactories';

const NEW_ACORN = {
  stickerId: 'acorn',
  count: 4,
  firstAt: Date.parse('2027-03-02T08:00Z'),
  isNew: true,
};

async function renderRewards(sectionLabel, record = buildRecord()) {
  const app = await renderApp({ records: [record] });
  await openHome();
  await pressControl('tab', 'Rewards');
  await pressControl('tab', sectionLabel);
  return app;
}

describe('Stickers', () => {
  test('an empty album shows and says how to earn a sticker', async () => {
    await renderRewards('Stickers');
    expect(screen.getByText('Your first sticker is waiting!')).toBeOnTheScreen();
    expect(fakeAudio.playedKeys.at(-1)).toBe('prompts/reward-album-empty');
  });

  test('the album mounts one set at first', async () => {
    await renderRewards('Stickers');
    expect(screen.getAllByRole('button', { name: /not found yet$/ })).toHaveLength(10);
  });

  test('a detail view speaks the name and shows the date and the next edge', async () => {
    await renderRewards('Stickers', buildRecord({ stickers: [NEW_ACORN] }));
    await pressButton('Acorn, Common, you have 4, silver edge, new');

    expect(screen.getByText('Found Mar 2, 2027')).toBeOnTheScreen();
    expect(screen.getByText('You have 4 · 2 more for gold')).toBeOnTheScreen();
    expect(fakeAudio.playedKeys.at(-1)).toBe('prompts/sticker-acorn');
  });

  test('closing a detail view clears the new mark', async () => {
    const app = await renderRewards('Stickers', buildRecord({ stickers: [NEW_ACORN] }));
    await pressButton(/^Acorn/);
    await pressButton('Close');

    expect(screen.queryByText('New')).toBeNull();
    expect(app.readRecord().stickers[0].isNew).toBe(false);
  });

  test('a set with all its stickers shows as complete', async () => {
    await renderRewards(
      'Stickers',
      buildRecord({ stickers: buildOwnedStickers(listSetStickers('forest-friends')) }),
    );
    expect(screen.getByText('Set complete!')).toBeOnTheScreen();
  });
});

describe('Badges', () => {
  test('each of the 16 badges shows its earned date or its progress', async () => {
    await renderRewards('Badges', buildBrushedRecord(3));

    expect(
      screen.getByRole('button', { name: 'First Sparkle, earned Mar 9, 2027' }),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /, \d+ of \d+ / })).toHaveLength(15);
  });

  test('the detail view of an unearned badge states its rule', async () => {
    await renderRewards('Badges', buildBrushedRecord(3));
    await pressButton('Wonder Week, 2 of 7 days');
    expect(screen.getByText('Brush 7 days in a row')).toBeOnTheScreen();
  });
});

describe('Dress up', () => {
  test('an unlocked item is equipped with 0 stars, and the preview shows it', async () => {
    const app = await renderRewards('Dress up');
    await pressControl('radio', 'Party Hat');

    expect(screen.getByLabelText('Your buddy: Juniper, Party Hat, Sunny Meadow')).toBeOnTheScreen();
    expect(app.readRecord().child).toMatchObject({ stars: 0, equippedCosmeticIds: ['party-hat'] });
  });

  test('None empties the selected slot', async () => {
    const app = await renderRewards(
      'Dress up',
      buildRecord({ child: { equippedCosmeticIds: ['party-hat', 'round-glasses'] } }),
    );
    await pressControl('tab', 'Glasses');
    await pressControl('radio', 'None');
    expect(app.readRecord().child.equippedCosmeticIds).toEqual(['party-hat']);
  });

  test('a locked item says its level and is not equipped', async () => {
    const app = await renderRewards('Dress up');
    await pressControl('radio', 'Wizard Hat, unlocks at level 4');

    expect(fakeAudio.playedKeys.at(-1)).toBe('prompts/reward-locked-4');
    expect(app.readRecord().child.equippedCosmeticIds).toEqual([]);
  });
});
