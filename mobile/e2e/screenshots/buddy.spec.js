import { addSessions, buildRecord } from '../../test/factories';
import { openApp, openHome, passGate, pressButton, pressControl } from '../support/app';
import { test } from '../support/screenshots';

function buildGoal(starCount) {
  return {
    treatId: 'zoo',
    title: 'Day at the zoo',
    targetStars: 24,
    starsBySlot: { '2027-03-09:evening': starCount },
  };
}

test('caring for the buddy', async ({ page, capture }) => {
  const child = { stars: 2, avatarId: 'rabbit', equippedCosmeticIds: ['cozy-scarf'] };
  await openApp(page, {
    records: [buildRecord({ child, companion: { mood: 90 }, starGoal: buildGoal(15) })],
  });
  await openHome(page);
  await capture('home-goal');
  await pressControl(page, 'tab', 'Buddy');
  await capture('buddy');
  await pressButton(page, /^Feed/);
  await capture('buddy-feed');
  await pressButton(page, /^Play/);
  await capture('buddy-play');
  await pressButton(page, /^Play/);
  await capture('buddy-full');
  await pressButton(page, /^Feed/);
  await capture('buddy-no-stars');
});

test('sleepy buddy', async ({ page, capture }) => {
  const child = { avatarId: 'frog', backgroundId: 'lily-pond' };
  await openApp(page, { records: [buildRecord({ child, companion: { mood: 10, energy: 0 } })] });
  await openHome(page);
  await pressControl(page, 'tab', 'Buddy');
  await capture('buddy-sleepy');
});

test('bedtime', async ({ page, capture }) => {
  await page.clock.setSystemTime(new Date('2027-03-10T19:35'));
  const record = buildRecord({
    child: { avatarId: 'bear', backgroundId: 'firefly-night', xp: 350 },
  });
  await openApp(page, { records: [addSessions(record, [{ startedAt: '2027-03-10T19:30' }])] });
  await openHome(page);
  await page.getByLabel('Your buddy is asleep').waitFor();
  await capture('home-bedtime');
  await pressControl(page, 'tab', 'Buddy');
  await capture('buddy-bedtime');
});

test('star goal', async ({ page, capture }) => {
  await openApp(page, { records: [buildRecord({ starGoal: buildGoal(24) })] });
  await openHome(page);
  await pressButton(page, /^Star jar/);
  await capture('goal-full');
  await pressButton(page, 'Show a grown-up');
  await passGate(page);
  await capture('goal-reached');
  await pressButton(page, 'Mark as given');
  await capture('goal-none');
  await pressButton(page, 'Set a goal');
  await capture('goal-form');
  await pressButton(page, 'Save goal');
  await capture('goal-overview');
  await pressButton(page, 'Remove goal');
  await capture('goal-remove');
});
