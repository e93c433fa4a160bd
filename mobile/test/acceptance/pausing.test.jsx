import { screen } from '@testing-library/react-native';

import { fakeAudio } from '../fakeAudio';
import { openHome, startSession } from '../flows';
import { advanceTime, changeAppState, pressButton, renderApp } from '../renderApp';

const STORY_KEY = 'stories/lantern-walk/60';
const SIX_MINUTES_MS = 360_000;

describe('20 s into a story', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await openHome();
    await startSession();
    await advanceTime(20_400);
  });

  test('the background pauses the session until a tap', async () => {
    await changeAppState('background');
    await changeAppState('active');
    await advanceTime(5000);
    await pressButton('Keep going');

    expect(screen.getByRole('timer')).toHaveTextContent('0:40');
  });

  test('a 6-minute wall clock jump saves 20 s as not completed', async () => {
    jest.setSystemTime(Date.now() + SIX_MINUTES_MS);
    await advanceTime(1000);

    expect(app.readRecord().recentSessions).toMatchObject([{ actualSec: 20, completed: false }]);
  });

  test('an alarm that stops the audio pauses the timer', async () => {
    fakeAudio.findPlayer(STORY_KEY).pause();
    await advanceTime(1500);

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  test('audio that the system resumes after an alarm is paused again', async () => {
    fakeAudio.findPlayer(STORY_KEY).pause();
    await advanceTime(1500);

    fakeAudio.findPlayer(STORY_KEY).play();

    expect(fakeAudio.isPlaying(STORY_KEY)).toBe(false);
  });

  test('a pause timeout after half the session earns 1 star and no XP', async () => {
    await advanceTime(12_000);
    await pressButton('Pause');
    jest.setSystemTime(Date.now() + SIX_MINUTES_MS);
    await advanceTime(1000);
    expect(app.readRecord().child).toMatchObject({ stars: 1, xp: 0 });
  });

  test('a kill keeps the checkpoint of a pause', async () => {
    await pressButton('Pause');
    await app.restartApp();
    expect(app.readRecord().recentSessions).toMatchObject([{ actualSec: 20 }]);
  });

  test('a kill keeps the checkpoint of the second quadrant', async () => {
    await app.restartApp();
    expect(app.readRecord().recentSessions).toMatchObject([{ actualSec: 15, quadrantsDone: 1 }]);
  });
});
