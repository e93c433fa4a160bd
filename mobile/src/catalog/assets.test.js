import { DURATIONS_SEC } from '../domain/duration';
import { createRange } from '../domain/numbers';
import { getAudioSource, getImageSource } from './assets';
import { CATEGORIES } from './categories';
import { FACTS } from './facts';
import { JOKES } from './jokes';
import { BADGES, STICKERS, TREATS } from './rewards';
import { SONGS } from './songs';
import { STORIES } from './stories';
import { AVATARS, BACKGROUNDS, COSMETICS } from './unlockables';

const PAGE_NUMBERS = createRange(1, 8);
const AVATAR_LAYERS = [
  ...['stand', 'wave', 'cheer', 'hold', 'brush', 'rest'].map((pose) => `body-${pose}`),
  ...['happy', 'blink', 'joy', 'calm', 'sleepy', 'asleep', 'yawn', 'grin', 'surprised', 'chew'].map(
    (face) => `face-${face}`,
  ),
  'arm-brush',
  'portrait',
];

function listKeys(prefix, items, suffixes = ['']) {
  return items.flatMap(({ id }) => suffixes.map((suffix) => `${prefix}${id}${suffix}`));
}

test('every image that the catalog refers to is bundled', () => {
  const keys = [
    ...listKeys(
      'avatars/',
      AVATARS,
      AVATAR_LAYERS.map((layer) => `/${layer}`),
    ),
    ...AVATARS.map(({ foodId }) => `foods/${foodId}`),
    ...listKeys('backgrounds/', BACKGROUNDS),
    ...listKeys('badges/', BADGES),
    ...listKeys('categories/', CATEGORIES, ['', '-scene']),
    ...listKeys('cosmetics/', COSMETICS, ['', '-icon']),
    ...listKeys('songs/', SONGS, ['/1', '/2', '/3', '/4']),
    ...listKeys('stickers/', STICKERS),
    ...listKeys(
      'stories/',
      STORIES,
      PAGE_NUMBERS.map((number) => `/${number}`),
    ),
    ...listKeys('treats/', TREATS),
  ];
  expect(keys.map((key) => getImageSource(key).uri)).toEqual(keys);
});

test('every clip that the catalog refers to is bundled', () => {
  const keys = [
    ...listKeys('facts/', FACTS),
    ...listKeys('jokes/', JOKES, ['-question', '-answer']),
    ...listKeys('songs/', SONGS),
    ...listKeys(
      'stories/',
      STORIES,
      DURATIONS_SEC.map((durationSec) => `/${durationSec}`),
    ),
    ...listKeys(
      'stories/',
      STORIES,
      PAGE_NUMBERS.map((number) => `/page-${number}`),
    ),
    ...listKeys('prompts/avatar-', AVATARS),
    ...listKeys('prompts/background-', BACKGROUNDS),
    ...listKeys('prompts/badge-', BADGES),
    ...listKeys('prompts/category-', CATEGORIES),
    ...listKeys('prompts/cosmetic-', COSMETICS),
    ...listKeys('prompts/song-', SONGS),
    ...listKeys('prompts/sticker-', STICKERS),
    ...listKeys('prompts/story-', STORIES),
  ];
  expect(keys.map((key) => getAudioSource(key).uri)).toEqual(keys);
});

test.each([
  [10, 'stories', STORIES],
  [17, 'songs', SONGS],
  [280, 'facts', FACTS],
  [120, 'jokes', JOKES],
])('the catalog has %i %s with distinct ids', (expectedCount, _, items) => {
  expect(new Set(items.map(({ id }) => id)).size).toBe(expectedCount);
});
