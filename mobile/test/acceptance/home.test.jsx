import { screen } from '@testing-library/react-native';

import { addSessions, buildRecord } from '../factories';
import { completeSession, openHome } from '../flows';
import { advanceTime, changeAppState, pressButton, renderApp } from '../renderApp';
import { setLocalTime, setTimeZone } from '../time';

async function openHomeAfter(sessionOptions) {
  await renderApp({ records: [addSessions(buildRecord(), sessionOptions)] });
  await openHome();
}

test('acceptance check 6: a skipped day resets the streak and keeps the best one', async () => {
  const record = buildRecord({
    child: { currentStreak: 4, bestStreak: 4, lastBrushDate: '2027-03-08' },
  });
  const { readRecord } = await renderApp({ records: [record] });
  await openHome();

  await completeSession();

  expect(readRecord().child).toMatchObject({ currentStreak: 1, bestStreak: 4 });
});

test('07:30 and 19:30 in Los Angeles tick both slots of one date', async () => {
  setTimeZone('America/Los_Angeles');
  setLocalTime('2027-03-10T20:00');

  await openHomeAfter([{ startedAt: '2027-03-10T07:30' }, { startedAt: '2027-03-10T19:30' }]);

  expect(screen.getByLabelText('Morning brush done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Evening brush done')).toBeOnTheScreen();
});

test('a session from 23:59:30 counts for the date on which it started', async () => {
  setLocalTime('2027-03-10T23:59:26');
  const { readRecord } = await renderApp();
  await openHome();

  await completeSession();

  expect(readRecord()).toMatchObject({
    child: { lastBrushDate: '2027-03-10' },
    recentSessions: [{ localDate: '2027-03-10', slot: 'evening' }],
  });
});

test('the ticks clear at midnight while Home is open', async () => {
  setLocalTime('2027-03-10T23:59:58');
  await openHomeAfter([{ startedAt: '2027-03-10T19:30' }]);

  await advanceTime(3000);

  expect(screen.getByLabelText('Evening brush not done yet')).toBeOnTheScreen();
});

test('the ticks clear on a foreground on the next date', async () => {
  await openHomeAfter([{ startedAt: '2027-03-10T07:30' }]);
  setLocalTime('2027-03-11T07:00');
  await changeAppState('active');
  expect(screen.getByLabelText('Morning brush not done yet')).toBeOnTheScreen();
});

test('the companion falls asleep after a bedtime session', async () => {
  setLocalTime('2027-03-10T19:35');
  await openHomeAfter([{ startedAt: '2027-03-10T19:30' }]);

  await advanceTime(3000);

  expect(screen.getByLabelText('Your buddy is asleep')).toBeOnTheScreen();
});

test('Mode select remembers the last mode', async () => {
  await openHomeAfter([{ mode: 'fun', contentId: null }]);
  await pressButton('Brush!');
  expect(screen.getByRole('radio', { name: /^Fun Mode/ })).toBeChecked();
});
