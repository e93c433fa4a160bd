import { buildRecord } from '../../test/factories';
import { applyCareAction, getCareRefusal, getCompanionEmotion } from './companionCare';

test.each([
  ['feed', { mood: 70, energy: 60 }],
  ['play', { mood: 80, energy: 50 }],
])('%s costs 1 star and gives %j', (action, expectedMeters) => {
  const record = applyCareAction(buildRecord({ child: { stars: 3 } }), action, 0);
  expect(record).toMatchObject({ child: { stars: 2 }, companion: expectedMeters });
});

test('a full meter costs nothing', () => {
  const record = buildRecord({ child: { stars: 3 }, companion: { energy: 100 } });
  expect(applyCareAction(record, 'feed', 0).child.stars).toBe(3);
});

test('0 stars refuse the action', () => {
  expect(getCareRefusal(buildRecord(), 'play')).toBe('no-stars');
});

test.each([
  [{ mood: 0, energy: 100 }, 'sleepy'],
  [{ mood: 100, energy: 10 }, 'sleepy'],
  [{ mood: 40, energy: 50 }, 'calm'],
  [{ mood: 70, energy: 50 }, 'happy'],
  [{ mood: 90, energy: 50 }, 'overjoyed'],
])('%j is %s', (meters, expectedEmotion) => {
  expect(getCompanionEmotion(meters)).toBe(expectedEmotion);
});
