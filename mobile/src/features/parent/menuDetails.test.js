import { describeChildren, describeEntitlement, describeReminders } from './menuDetails';

test.each([
  [{ kind: 'none', freeSessionsUsed: 4 }, '1 free brush left'],
  [{ kind: 'lifetime' }, 'Yours for good'],
  [{ kind: 'yearly', expiresAt: 1001 }, 'Yearly plan'],
  [
    { kind: 'yearly', expiresAt: 1000, freeSessionsUsed: 5 },
    'Yearly plan ended, 0 free brushes left',
  ],
])('entitlement %j is described as "%s"', (entitlement, expected) => {
  expect(describeEntitlement(entitlement, 1000)).toBe(expected);
});

test.each([
  [[], 'None yet'],
  [['Maya'], 'Maya'],
  [['Maya', 'Theo', 'Zoë'], 'Maya, Theo and Zoë'],
])('children %j are described as "%s"', (names, expected) => {
  expect(describeChildren(names.map((name) => ({ child: { name } })))).toBe(expected);
});

test.each([
  [true, true, '7:30 PM'],
  [true, false, 'Needs notification permission'],
  [false, false, 'Off'],
])(
  'a reminder with enabled %s and granted %s is described as "%s"',
  (enabled, granted, expected) => {
    expect(describeReminders([{ hour: 19, minute: 30, enabled }], { granted }, false)).toBe(
      expected,
    );
  },
);
