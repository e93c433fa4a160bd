import { setTimeZone } from '../../test/time';
import { listAxisMinutes, listChartDays, summarizeSessions } from './statistics';

test.each([
  ['2027-03-21', 0, 0, null],
  ['2027-03-20', 1, 1, 60],
  ['2027-03-14', 1, 1, 60],
  ['2027-03-13', 0, 1, 60],
  ['2027-02-19', 0, 1, 60],
  ['2027-02-18', 0, 0, null],
])(
  'on 2027-03-20, a session of %s counts %i in 7 days and %i in 30',
  (localDate, weekSessionCount, monthSessionCount, averageSec) => {
    const sessions = [{ localDate, completed: true, actualSec: 60 }];
    expect(summarizeSessions(sessions, '2027-03-20')).toEqual({
      weekSessionCount,
      monthSessionCount,
      averageSec,
    });
  },
);

test('an unfinished session is averaged but not counted', () => {
  const sessions = [
    { localDate: '2027-03-20', completed: true, actualSec: 60 },
    { localDate: '2027-03-20', completed: false, actualSec: 20 },
  ];
  expect(summarizeSessions(sessions, '2027-03-20')).toEqual({
    weekSessionCount: 1,
    monthSessionCount: 1,
    averageSec: 40,
  });
});

test('the chart has 14 consecutive dates across the end of daylight saving', () => {
  setTimeZone('America/New_York');
  const dayNumbers = listChartDays([], '2027-11-14').map(({ localDate }) =>
    Number(localDate.slice(-2)),
  );
  expect(dayNumbers).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14]);
});

test.each([
  [0, [0, 1, 2]],
  [150, [0, 1, 2, 3]],
  [240, [0, 1, 2, 3, 4]],
  [241, [0, 2, 4, 6]],
  [1200, [0, 5, 10, 15, 20]],
])('the axis for a longest day of %i s is %j minutes', (actualSec, expected) => {
  expect(listAxisMinutes([{ sessions: [] }, { sessions: [{ actualSec }] }])).toEqual(expected);
});
