import { screen } from '@testing-library/react-native';

import { getSong } from '../../src/catalog/songs';
import { buildRecord } from '../factories';
import { fakeAudio } from '../fakeAudio';
import { finishGetReady, openHome, openMode } from '../flows';
import { advanceTime, pressButton, renderApp } from '../renderApp';

const TODDLER_SONGS = [
  'open-wide',
  'toothbrush-train',
  'good-night-little-teeth',
  'big-parade',
  'snowflake-waltz',
  'bubble-island',
  'round-them-up',
  'nice-and-easy',
].map(getSong);
const [FIRST_SONG, SECOND_SONG] = TODDLER_SONGS;
const FIRST_SONG_KEY = `songs/${FIRST_SONG.id}`;

beforeEach(async () => {
  await renderApp({ records: [buildRecord({ child: { birthYear: 2024 } })] });
  await openHome();
  await openMode('Sing Along');
});

describe('acceptance check 12: age filter', () => {
  test('only songs whose range includes age 3 are listed', () => {
    const labels = screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel);
    expect(labels).toEqual(TODDLER_SONGS.map(({ title, style }) => `${title}, ${style}`));
  });

  test.each([
    [9500, true],
    [10_500, false],
  ])('%i ms after Preview, playing is %s', async (waitMs, expected) => {
    await pressButton(`Preview ${FIRST_SONG.title}`);
    await advanceTime(waitMs);
    expect(fakeAudio.isPlaying(FIRST_SONG_KEY)).toBe(expected);
  });
});

test('a preview starts on the hook', async () => {
  await pressButton('Preview Open Wide');
  expect(Math.floor(fakeAudio.findPlayer('songs/open-wide').currentTime)).toBe(19);
});

test.each(['Back', 'Start', `Preview ${SECOND_SONG.title}`])(
  '"%s" stops a preview',
  async (buttonName) => {
    await pressButton(`Preview ${FIRST_SONG.title}`);
    await advanceTime(3000);

    await pressButton(buttonName);

    expect(fakeAudio.isPlaying(FIRST_SONG_KEY)).toBe(false);
  },
);

test.each([
  [15_600, 0],
  [18_000, 1],
])('around the cue at 15 s, the volume at %i ms is %i', async (elapsedMs, expectedVolume) => {
  await pressButton('Start');
  await finishGetReady();

  await advanceTime(elapsedMs);

  expect(fakeAudio.findPlayer(FIRST_SONG_KEY).volume).toBe(expectedVolume);
});
