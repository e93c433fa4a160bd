import { createGateQuestion } from './parentGate';

test.each([
  [[3, 6], 0, { leftFactor: 6, rightFactor: 6, answer: 36 }],
  [[3, 6], 0.999, { leftFactor: 12, rightFactor: 12, answer: 144 }],
  [[3, 7], 0, { leftFactor: 13, rightFactor: 6, answer: 78 }],
  [[3, 7], 0.999, { leftFactor: 19, rightFactor: 9, answer: 171 }],
])('ages %j and random value %d give %j', (childAges, fraction, expectedQuestion) => {
  expect(createGateQuestion(childAges, () => fraction)).toEqual(expectedQuestion);
});
