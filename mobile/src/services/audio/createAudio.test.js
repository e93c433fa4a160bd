import { fakeAudio } from '../../../test/fakeAudio';
import { FACTS } from '../../catalog/facts';
import { createAudio } from './createAudio';

const STORY_KEY = 'stories/lantern-walk/60';

function waitForLoad() {
  return jest.advanceTimersByTimeAsync(fakeAudio.loadMs);
}

test('60 clips in a row create no new player', async () => {
  const audio = createAudio();
  for (const { id } of FACTS.slice(0, 60)) {
    audio.voice.play(`facts/${id}`);
    audio.playEffect('chime');
    await waitForLoad();
  }
  expect(fakeAudio.players).toHaveLength(5);
});

test('a clip that is stopped while loading never plays', async () => {
  const { track } = createAudio();
  track.play(STORY_KEY);

  track.stop();
  await waitForLoad();

  expect(fakeAudio.playedKeys).toEqual([]);
});

test('a clip starts at the requested position', async () => {
  createAudio().track.play(STORY_KEY, { positionMs: 20_000 });
  await waitForLoad();
  expect(fakeAudio.findPlayer(STORY_KEY).currentTime).toBe(20);
});

test('a ducked channel returns to the chosen volume', () => {
  const audio = createAudio();
  audio.track.play(STORY_KEY);
  audio.setVolume(0.4);

  audio.track.setDucked(true);
  audio.track.setDucked(false);

  expect(fakeAudio.findPlayer(STORY_KEY).volume).toBe(0.4);
});
