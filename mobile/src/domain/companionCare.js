import { changeMeter, METER_MAX } from './companion';

export const CARE_STAR_COST = 1;
const CARE_GAIN = 10;
const METERS_BY_ACTION = { feed: 'energy', play: 'mood' };
const SLEEPY_METER_THRESHOLD = 25;
const MIN_HAPPY_MOOD = 60;
const MIN_OVERJOYED_MOOD = 90;

/** Returns why `action` ('feed' or 'play') is refused: 'energy-full', 'mood-full', 'no-stars' or null. */
export function getCareRefusal({ child, companion }, action) {
  const meter = METERS_BY_ACTION[action];
  if (companion[meter] === METER_MAX) {
    return `${meter}-full`;
  }
  return child.stars < CARE_STAR_COST ? 'no-stars' : null;
}

/** Returns the same record when the action is refused. */
export function applyCareAction(record, action, nowMs) {
  if (getCareRefusal(record, action) !== null) {
    return record;
  }
  const { child, companion } = record;
  const meter = METERS_BY_ACTION[action];
  return {
    ...record,
    child: { ...child, stars: child.stars - CARE_STAR_COST },
    companion: {
      ...companion,
      [meter]: changeMeter(companion[meter], CARE_GAIN),
      lastFedAt: action === 'feed' ? nowMs : companion.lastFedAt,
      lastUpdatedAt: nowMs,
    },
  };
}

export function getCompanionEmotion({ mood, energy }) {
  if (Math.min(mood, energy) < SLEEPY_METER_THRESHOLD) {
    return 'sleepy';
  }
  if (mood >= MIN_OVERJOYED_MOOD) {
    return 'overjoyed';
  }
  return mood >= MIN_HAPPY_MOOD ? 'happy' : 'calm';
}
