import { fireEvent, screen } from '@testing-library/react-native';

import { addSessions, buildRecord } from '../factories';
import { fakeAudio } from '../fakeAudio';
import { openHome } from '../flows';
import { performAction, pressButton, pressControl, renderApp } from '../renderApp';
import { setLocalTime, setTimeZone } from '../time';

async function openBuddy(recordOptions) {
  const app = await renderApp({ records: [buildRecord(recordOptions)] });
  await openHome();
  await pressControl('tab', 'Buddy');
  return app;
}

test('Feed and Play tapped together with one star run one action', async () => {
  const { readRecord } = await openBuddy({ child: { stars: 1 } });
  const careButtons = screen.getAllByRole('button', { name: /costs 1 star/ });

  await performAction(() => careButtons.forEach((button) => fireEvent.press(button)));

  expect(readRecord()).toMatchObject({ child: { stars: 0 }, companion: { energy: 60, mood: 70 } });
});

test('Feed on a full meter says why', async () => {
  await openBuddy({ child: { stars: 5 }, companion: { energy: 100 } });
  await pressButton(/^Feed/);
  expect(screen.getByText('My tummy is full. Keep your star!')).toBeOnTheScreen();
});

test('Play with 0 stars is answered aloud', async () => {
  await openBuddy();
  await pressButton(/^Play/);
  expect(fakeAudio.isPlaying('prompts/buddy-no-stars')).toBe(true);
});

test('Feed works while the companion sleeps', async () => {
  setLocalTime('2027-03-10T19:35');
  const { readRecord } = await openBuddy(
    addSessions(buildRecord(), [{ startedAt: '2027-03-10T19:30' }]),
  );
  await pressButton(/^Feed/);
  expect(readRecord().companion.energy).toBe(60);
});

test('the companion reacts to a tap', async () => {
  await openBuddy();
  await pressButton('Tickle Juniper');
  expect(screen.getByText('That tickles!')).toBeOnTheScreen();
});

test('two launches on the 25-hour 7 November in New York apply one skipped date once', async () => {
  setTimeZone('America/New_York');
  const record = addSessions(buildRecord({ createdAt: '2027-11-04T08:00' }), [
    { startedAt: '2027-11-05T19:30' },
  ]);
  setLocalTime('2027-11-07T00:30');
  const { restartApp, readRecord } = await renderApp({ records: [record] });

  setLocalTime('2027-11-07T23:45');
  await restartApp();

  expect(readRecord().companion.mood).toBe(75);
});
