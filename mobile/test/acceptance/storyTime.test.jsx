import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getStory, getStoryTimeline, STORIES } from '../../src/catalog/stories';
import { addSessions, buildRecord } from '../factories';
import { fakeAudio } from '../fakeAudio';
import { finishGetReady, openHome, openMode, startSession } from '../flows';
import { advanceTime, doubleTapButton, pressButton, renderApp } from '../renderApp';

const STORY_KEY = 'stories/lantern-walk/60';
const SYNC_TOLERANCE_MS = 150;

async function startStory(record = buildRecord()) {
  const app = await renderApp({ records: [record] });
  await openHome();
  await startSession();
  return app;
}

/** Returns the words that the audio speaks within the tolerance of its current position. */
function listAudibleWords() {
  const positionMs = fakeAudio.findPlayer(STORY_KEY).currentTime * 1000;
  return getStoryTimeline('lantern-walk', 60).lines.flatMap(({ text, wordStartsMs, endMs }) =>
    text
      .split(' ')
      .filter(
        (_, index) =>
          wordStartsMs[index] <= positionMs + SYNC_TOLERANCE_MS &&
          (wordStartsMs[index + 1] ?? endMs) >= positionMs - SYNC_TOLERANCE_MS,
      ),
  );
}

async function expectHighlightsInSync() {
  let highlightCount = 0;
  for (let sampleIndex = 0; sampleIndex < 60; sampleIndex += 1) {
    await advanceTime(70);
    const highlight = screen.queryByTestId('spoken-word');
    if (highlight) {
      highlightCount += 1;
      expect(listAudibleWords()).toContain(highlight.props.children);
    }
  }
  expect(highlightCount).toBeGreaterThan(10);
}

test.each([
  [1, 60],
  [5, 120],
])('at level %i the story shows "The End" in the last of %i seconds', async (level, plannedSec) => {
  await startStory(buildRecord({ child: { level } }));

  await advanceTime(plannedSec * 1000 - 500);

  expect(fakeAudio.isPlaying(`stories/lantern-walk/${plannedSec}`)).toBe(true);
  expect(screen.getByText('The End')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('0:01');
});

test('the highlighted word follows the audio after a pause', async () => {
  fakeAudio.loadMs = 700;
  await startStory();
  await advanceTime(4000);

  await pressButton('Pause');
  await advanceTime(3000);
  await pressButton('Keep going');
  await advanceTime(1000);

  await expectHighlightsInSync();
});

test('audio that starts after the 2 s timeout catches up with the captions', async () => {
  fakeAudio.loadMs = 4000;
  await startStory();
  fakeAudio.loadMs = 20;
  await advanceTime(5000);

  await expectHighlightsInSync();
});

test('pictures and the timer continue when the audio fails to load', async () => {
  fakeAudio.loadMs = null;
  await startStory();

  await advanceTime(18_500);

  expect(screen.getByRole('timer')).toHaveTextContent('0:44');
  expect(screen.getByLabelText(getStory('lantern-walk').pages[2].picture)).toBeOnTheScreen();
});

test('a quadrant change is announced to screen readers', async () => {
  await startStory();
  await advanceTime(15_500);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Top right');
});

test('a double tap on Start runs one session', async () => {
  const { readRecord } = await renderApp();
  await openHome();
  await openMode('Story Time');

  await doubleTapButton('Start');
  await finishGetReady();
  await advanceTime(75_000);

  expect(readRecord().recentSessions).toHaveLength(1);
});

test('the list preselects the least recently heard story', async () => {
  const storyIds = [...STORIES.map(({ id }) => id), 'lantern-walk'];
  const sessions = storyIds.map((contentId, index) => ({
    contentId,
    startedAt: `2027-02-${10 + index}T08:00`,
  }));
  await renderApp({ records: [addSessions(buildRecord(), sessions)] });
  await openHome();

  await openMode('Story Time');

  expect(
    screen.getByRole('radio', { name: new RegExp(`^${getStory('little-leap').title}`) }),
  ).toBeChecked();
});

test('other apps keep their audio until the brushing screen opens', async () => {
  await renderApp();
  await openHome();
  await openMode('Story Time');
  expect(fakeAudio.interruptionMode).toBe('mixWithOthers');

  await pressButton('Start');

  expect(fakeAudio.interruptionMode).toBe('doNotMix');
});
