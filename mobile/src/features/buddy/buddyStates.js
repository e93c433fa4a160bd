/**
 * How the companion looks and what it says, per emotion and per reaction. The spoken prompt of a
 * state is `buddy-<its key>`. A reaction lasts `durationMs`.
 */
export const BUDDY_STATES = {
  overjoyed: { pose: 'cheer', face: 'happy', text: 'I feel wonderful!' },
  happy: { pose: 'stand', face: 'happy', text: 'Hello! I love seeing you.' },
  calm: { pose: 'stand', face: 'calm', text: 'Shall we play together?' },
  sleepy: { pose: 'rest', face: 'sleepy', text: 'I’m sleepy, but so glad you’re here!' },
  asleep: { pose: 'rest', face: 'asleep', text: 'I’m having the best dream.' },

  feed: {
    pose: 'hold',
    face: 'chew',
    text: 'Yum! My favorite!',
    effectId: 'munch',
    durationMs: 2800,
  },
  play: {
    pose: 'cheer',
    face: 'joy',
    text: 'Catch! This is fun!',
    effectId: 'bounce',
    durationMs: 2800,
  },
  tickle: {
    pose: 'hold',
    face: 'joy',
    text: 'That tickles!',
    effectId: 'giggle',
    durationMs: 1600,
  },
  'no-stars': {
    pose: 'wave',
    face: 'happy',
    text: 'We get more stars when we brush!',
    durationMs: 3600,
  },
  'energy-full': {
    pose: 'hold',
    face: 'joy',
    text: 'My tummy is full. Keep your star!',
    durationMs: 3600,
  },
  'mood-full': {
    pose: 'cheer',
    face: 'joy',
    text: 'I’m as happy as can be. Keep your star!',
    durationMs: 3600,
  },
};
