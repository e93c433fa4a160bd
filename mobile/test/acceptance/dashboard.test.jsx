import { screen } from '@testing-library/react-native';

import { getStory } from '../../src/catalog/stories';
import {
  addSessions,
  buildRecord,
  buildStorageEntries,
  listTwiceDailySessions,
} from '../factories';
import { createFakeStorage } from '../fakeStorage';
import { openParentArea } from '../flows';
import { buildSiblingRecord } from '../reminderFactories';
import { pressButton, pressControl, renderApp } from '../renderApp';
import { setLocalTime, setTimeZone } from '../time';

/** Maya has 45 dates of two-minute sessions. Daylight saving starts on 14 March. */
async function openDashboardWithHistory() {
  setTimeZone('America/New_York');
  setLocalTime('2027-03-20T09:00');
  const record = buildRecord({
    createdAt: '2027-02-04T07:00',
    child: { durationOverrideSec: 120 },
  });
  const sessions = [
    ...listTwiceDailySessions('2027-02-04', 17),
    { startedAt: '2027-02-25T19:30', actualSec: 40 },
    ...listTwiceDailySessions('2027-02-26', 10),
    { startedAt: '2027-03-10T07:30', actualSec: 90 },
    ...listTwiceDailySessions('2027-03-12', 2),
    { startedAt: '2027-03-13T23:45' },
    { startedAt: '2027-03-14T00:15', actualSec: 30 },
    ...listTwiceDailySessions('2027-03-14', 6),
    { startedAt: '2027-03-20T07:30', mode: 'facts', contentId: null },
  ];
  await renderApp({ records: [addSessions(record, sessions), buildSiblingRecord()] });
  await openParentArea();
}

const listLabels = (pattern) =>
  screen
    .getAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

test('the figures of a 45-day history with gaps, unfinished sessions and a clock change', async () => {
  await openDashboardWithHistory();
  expect(listLabels(/(Current|Best) streak$|^Level| days$|average$/)).toEqual([
    '9 days, Current streak',
    '17 days, Best streak',
    'Level 5, Top level',
    '13 brushes in 7 days',
    '42 brushes in 30 days',
    '1:56 average',
  ]);
});

test('each of the 14 bars has a text alternative', async () => {
  await openDashboardWithHistory();
  expect(listLabels(/: (Morning|Unfinished|No brushing)/)).toEqual([
    'Sun, Mar 7: Morning 2:00, Evening 2:00',
    'Mon, Mar 8: No brushing',
    'Tue, Mar 9: No brushing',
    'Wed, Mar 10: Unfinished 1:30',
    'Thu, Mar 11: No brushing',
    'Fri, Mar 12: Morning 2:00, Evening 2:00',
    'Sat, Mar 13: Morning 2:00, Evening 2:00, Evening 2:00',
    'Sun, Mar 14: Unfinished 0:30, Morning 2:00, Evening 2:00',
    'Mon, Mar 15: Morning 2:00, Evening 2:00',
    'Tue, Mar 16: Morning 2:00, Evening 2:00',
    'Wed, Mar 17: Morning 2:00, Evening 2:00',
    'Thu, Mar 18: Morning 2:00, Evening 2:00',
    'Yesterday: Morning 2:00, Evening 2:00',
    'Today: Morning 2:00',
  ]);
});

test('a bar and the arrows select the day whose detail is shown', async () => {
  await openDashboardWithHistory();
  await pressButton(/^Thu, Mar 11:/);
  await pressButton('Previous day');
  expect(screen.getByText('Unfinished 1:30')).toBeOnTheScreen();
});

test('the newest session is first among the recent ones', async () => {
  await openDashboardWithHistory();
  expect(listLabels(/, Finished, /)[0]).toBe('Fun Facts, Today, morning, Finished, 2:00');
});

test('the last finished story offers its question', async () => {
  await openDashboardWithHistory();
  expect(screen.getByText(getStory('lantern-walk').question)).toBeOnTheScreen();
});

test('the empty state of a sibling leaves the parent area for that child', async () => {
  await openDashboardWithHistory();
  await pressControl('tab', 'Theo');
  await pressButton('Brush together');
  expect(screen.getByRole('button', { name: 'Brush!' })).toBeOnTheScreen();
  expect(screen.getByText('Theo')).toBeOnTheScreen();
});

test('a family without children is led to the editor', async () => {
  await renderApp({ records: [] });
  await openParentArea();
  await pressButton('Add a child');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('the children list opens recovery for an unreadable profile', async () => {
  const entries = { ...buildStorageEntries(), 'brushwood:v1:child:damaged': '{' };
  await renderApp({ storage: createFakeStorage(entries) });
  await openParentArea();
  await pressButton('Children, Maya');
  await pressButton(/^A profile didn’t open/);
  expect(screen.getByRole('heading', { name: 'Profile recovery' })).toBeOnTheScreen();
});
