import { fireEvent, screen } from '@testing-library/react-native';

import { STICKERS } from '../../src/catalog/rewards';
import { buildRecord } from '../factories';
import { fakeAudio } from '../fakeAudio';
import { setReduceMotion } from '../fakeDevice';
import { completeSession, openHome, quitSession, startSession } from '../flows';
import {
  advanceTime,
  doubleTapButton,
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';
import { buildBrushedRecord, buildOwnedStickers, buildParkGoal } from '../rewardFactories';
import { createSeededRandom } from '../seededRandom';

const getHeading = (name) => screen.getByRole('heading', { name });
const getButton = (name) => screen.getByRole('button', { name });

async function renderHome(record = buildRecord()) {
  // A random value of 0 draws a common sticker.
  const random = { ...createSeededRandom(), getFraction: () => 0 };
  const app = await renderApp({ records: [record], settings: { isMirrorEnabled: false }, random });
  await openHome();
  return app;
}

async function renderCelebration(record, plannedSec) {
  const app = await renderHome(record);
  await completeSession('Fun Mode', plannedSec);
  return app;
}

async function quitSessionAt(elapsedSec) {
  await startSession('Fun Mode');
  await advanceTime(elapsedSec * 1000 + 400);
  await quitSession();
}

/** Skips every step and returns the heading that each one opened with. */
async function skipToSummary() {
  const headings = [];
  while (screen.queryByRole('button', { name: 'Skip' })) {
    headings.push(screen.getByRole('heading').props.children);
    await pressButton('Skip');
  }
  return headings;
}

function expectFirstSessionRewards(record) {
  expect(record).toMatchObject({
    child: { stars: 3, xp: 10, currentStreak: 1 },
    stickers: [{ count: 1 }],
    badges: [{ badgeId: 'sessions-1' }],
    recentSessions: [{ completed: true }],
  });
}

test('acceptance check 4: a first completed session earns 3 stars, a sticker, a streak of 1 and a badge', async () => {
  const app = await renderCelebration();
  await skipToSummary();

  expect(screen.getByLabelText('3 stars earned')).toBeOnTheScreen();
  expect(getButton(/New sticker! 1 of 60$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('1, day streak')).toBeOnTheScreen();
  expect(getButton('New badge: First Sparkle')).toBeOnTheScreen();
  expectFirstSessionRewards(app.readRecord());
});

test('acceptance check 5: quitting at 40 s of 60 s earns 1 star and no sticker, and keeps the streak', async () => {
  const app = await renderHome(
    buildRecord({ child: { currentStreak: 2, bestStreak: 2, lastBrushDate: '2027-03-09' } }),
  );
  await quitSessionAt(40);
  await skipToSummary();

  expect(getHeading('Good try, Maya!')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 star earned')).toBeOnTheScreen();
  expect(app.readRecord()).toMatchObject({
    child: { stars: 1, currentStreak: 2, lastBrushDate: '2027-03-09' },
    stickers: [],
    recentSessions: [{ actualSec: 40, completed: false }],
  });
});

test('acceptance check 7: a session at 40 XP brings level 2, 75 s and the level-2 items', async () => {
  const app = await renderCelebration(buildRecord({ child: { xp: 40 } }));
  await skipToSummary();
  expect(getButton('Level 2! Try on 8 new things')).toBeOnTheScreen();

  await pressButton('Done');
  await pressControl('tab', 'Rewards');
  await pressControl('tab', 'Dress up');
  expect(screen.getByRole('radio', { name: 'Flower Crown' })).toBeOnTheScreen();

  await pressControl('tab', 'Brush');
  await startSession('Fun Mode');
  expect(app.readRecord().checkpoint.session.plannedSec).toBe(75);
});

test.each([false, true])(
  'an ordinary celebration speaks each step and ends within 8 s without a touch (Reduce Motion: %s)',
  async (isMotionReduced) => {
    setReduceMotion(isMotionReduced);
    await renderCelebration(buildBrushedRecord(1));
    // A step starts only when an act() ends, so advanceTime's default interval would delay each one.
    for (let elapsedMs = 0; elapsedMs < 8000; elapsedMs += 100) {
      await advanceTime(100);
    }

    expect(getButton('Done')).toBeOnTheScreen();
    expect(fakeAudio.playedKeys.filter((key) => key.startsWith('prompts/reward-'))).toEqual([
      'prompts/reward-spit',
      'prompts/reward-stars-3',
      'prompts/reward-new-common',
      'prompts/reward-done',
    ]);
  },
);

test('a tap anywhere skips one step', async () => {
  await renderCelebration();
  await performAction(() => fireEvent.press(getHeading('Spit, don’t rinse!')));
  expect(getHeading('Sparkling, Maya!')).toBeOnTheScreen();
});

test('a third copy of a sticker says "Now you have 3!" and shows its silver edge', async () => {
  await renderCelebration(buildBrushedRecord(1, { stickers: buildOwnedStickers(STICKERS, 2) }));
  await advanceTime(6000);

  expect(getHeading('Now you have 3!')).toBeOnTheScreen();
  expect(screen.getByText('Shiny silver edge!')).toBeOnTheScreen();
});

test('a 0-star session ends with spoken encouragement', async () => {
  await renderHome();
  await quitSessionAt(10);
  await advanceTime(3000);

  expect(getHeading('Good start, Maya!')).toBeOnTheScreen();
  expect(fakeAudio.playedKeys.at(-1)).toBe('prompts/reward-stars-0');
});

test('the session that fills the jar celebrates the treat', async () => {
  await renderCelebration(buildBrushedRecord(1, { starGoal: buildParkGoal(27) }));
  await advanceTime(10_000);

  expect(getHeading('Your jar is full!')).toBeOnTheScreen();
  expect(screen.getByText('30 stars! Show your grown-up.')).toBeOnTheScreen();
});

test('the 50th session shows a session badge, level 5, its badge and its unlocks', async () => {
  await renderCelebration(buildBrushedRecord(49), 105);

  expect(await skipToSummary()).toEqual([
    'Spit, don’t rinse!',
    'Sparkling, Maya!',
    'What’s inside?',
    'New badge!',
    'New badge!',
    'Level 5!',
    '8 new things!',
  ]);
  expect(getButton('New badge: Bug Chaser')).toBeOnTheScreen();
  expect(getButton('New badge: Mighty Oak')).toBeOnTheScreen();
  expect(getButton('Level 5! Try on 8 new things')).toBeOnTheScreen();
});

test('"Wear it now" saves only the previewed unlock', async () => {
  const app = await renderCelebration(buildBrushedRecord(4));
  await skipToSummary();
  await pressButton('Level 2! Try on 8 new things');
  await pressControl('radio', 'Dottie the duck');
  await pressControl('radio', 'Bow Tie');
  await doubleTapButton('Wear it now');

  expect(app.readRecord().child).toMatchObject({
    avatarId: 'fox',
    equippedCosmeticIds: ['bow-tie'],
  });
});

test('the rewards exist once after a kill during the celebration', async () => {
  const app = await renderCelebration();
  await advanceTime(2500);
  expect(getHeading('Sparkling, Maya!')).toBeOnTheScreen();
  await app.restartApp();
  await openHome();

  expect(screen.getByLabelText('3 stars')).toBeOnTheScreen();
  expectFirstSessionRewards(app.readRecord());
});

test('after a failed write, Retry saves the rewards once and starts the celebration', async () => {
  const app = await renderHome();
  app.storage.shouldFailWrite = () => true;
  await completeSession('Fun Mode');
  expect(app.readRecord().child.stars).toBe(0);

  app.storage.shouldFailWrite = () => false;
  await doubleTapButton('Retry');

  expect(getHeading('Spit, don’t rinse!')).toBeOnTheScreen();
  expectFirstSessionRewards(app.readRecord());
});

test('a double tap on Done returns to Home, which greets the child', async () => {
  await renderCelebration();
  await skipToSummary();
  await doubleTapButton('Done');
  await advanceTime(1000);

  expect(getButton('Brush!')).toBeOnTheScreen();
  expect(fakeAudio.isPlaying('prompts/home-done')).toBe(true);
});
