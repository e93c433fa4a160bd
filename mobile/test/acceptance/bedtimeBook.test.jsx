import { screen } from '@testing-library/react-native';

import { getStory } from '../../src/catalog/stories';
import { addSessions, buildRecord } from '../factories';
import { fakeAudio } from '../fakeAudio';
import { openHome, openMode } from '../flows';
import { advanceTime, pressButton, pressControl, renderApp } from '../renderApp';

const STORY = getStory('lantern-walk');
const FIRST_PAGE_KEY = 'stories/lantern-walk/page-1';

async function openStoryList(sessionOptions) {
  await renderApp({
    records: [addSessions(buildRecord(), [sessionOptions])],
    entitlement: { freeSessionsUsed: 5 },
  });
  await openHome();
  await openMode('Story Time');
}

test('an unfinished story has no bedtime book', async () => {
  await openStoryList({ contentId: STORY.id, actualSec: 50 });
  expect(screen.queryByRole('button', { name: /bedtime book$/ })).not.toBeOnTheScreen();
});

describe('the book of a finished story, after the trial', () => {
  beforeEach(async () => {
    await openStoryList({ contentId: STORY.id });
    await pressButton(/bedtime book$/);
  });

  test.each([
    ['ends', 'Page 2 of 8', STORY.pages[0].durationMs],
    ['is interrupted', 'Page 1 of 8', 1000],
  ])('when the reading %s, shows "%s"', async (_, expectedLabel, playedMs) => {
    await advanceTime(playedMs);
    fakeAudio.findPlayer(FIRST_PAGE_KEY).pause();
    await advanceTime(2000);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('is silent when Read aloud is off', async () => {
    await pressControl('switch', 'Read aloud');
    expect(fakeAudio.findPlayer(FIRST_PAGE_KEY).playing).toBe(false);
  });

  test('ends with a question to talk about', async () => {
    for (let pageNumber = 1; pageNumber <= 8; pageNumber += 1) {
      await pressButton('Next page');
    }
    expect(screen.getByText(STORY.question)).toBeOnTheScreen();
  });
});
