import { buildRecord } from '../../../test/factories';
import { createSeededRandom } from '../../../test/seededRandom';
import { JOKES } from '../../catalog/jokes';
import { DURATIONS_SEC } from '../../domain/duration';
import { jokesMode } from './jokesMode';

const SAMPLE_PLAN_COUNT = 200;
const { getFraction } = createSeededRandom();

function createPlan(plannedSec, record = buildRecord()) {
  return jokesMode.createPlan({ session: { plannedSec }, record, getFraction });
}

/** Returns the latest end, relative to its joke's start, of the clips whose key ends in `keySuffix`. */
function getLatestEndMs(plannedSec, keySuffix) {
  const clips = Array.from(
    { length: SAMPLE_PLAN_COUNT },
    () => createPlan(plannedSec).voiceClips,
  ).flat();
  const endsMs = clips
    .filter(({ audioKey }) => audioKey.endsWith(keySuffix))
    .map(({ startMs, durationMs }) => (startMs % 15_000) + durationMs);
  return Math.max(...endsMs);
}

test.each(DURATIONS_SEC)(
  'in a %i s session each question ends before its answer appears',
  (plannedSec) => {
    expect(getLatestEndMs(plannedSec, '-question')).toBeLessThanOrEqual(5000);
  },
);

test.each(DURATIONS_SEC)(
  'in a %i s session each answer ends before the next joke',
  (plannedSec) => {
    expect(getLatestEndMs(plannedSec, '-answer')).toBeLessThan(15_000);
  },
);

test('the only unheard joke precedes any repeat', () => {
  const heardJokeIds = JOKES.map(({ id }) => id).filter((id) => id !== 'riddle-007');
  const record = buildRecord({ heardIds: { fun: heardJokeIds } });
  expect(createPlan(60, record).playlistIds[0]).toBe('riddle-007');
});
