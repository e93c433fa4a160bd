import { createReminderPair } from '../../src/domain/reminders';
import { addSessions, buildRecord, listTwiceDailySessions } from '../../test/factories';

const SESSIONS = [
  ...listTwiceDailySessions('2027-02-23', 6),
  { startedAt: '2027-03-02T07:30' },
  { startedAt: '2027-03-02T19:30', actualSec: 40 },
  ...listTwiceDailySessions('2027-03-04', 4),
  { startedAt: '2027-03-08T07:41', mode: 'facts', contentId: null },
  { startedAt: '2027-03-08T19:22', contentId: 'patchwork-kite' },
  { startedAt: '2027-03-09T07:48', mode: 'fun', contentId: null, actualSec: 52 },
  { startedAt: '2027-03-09T19:35' },
  { startedAt: '2027-03-10T07:33', mode: 'facts', contentId: null },
];

/** As of 10 March 2027: Maya has `reminders` and mixed sessions, and her siblings are new. */
export function buildParentAreaFamily({
  childCount = 2,
  reminders = createReminderPair('maya'),
} = {}) {
  const records = [
    addSessions(buildRecord({ createdAt: '2027-02-23T07:00', reminders }), SESSIONS),
    buildRecord({ child: { id: 'theo', name: 'Theo', birthYear: 2024, avatarId: 'panda' } }),
    buildRecord({ child: { id: 'alexandria', name: 'Alexandria Wilhelmin', avatarId: 'owl' } }),
  ];
  return { entitlement: { kind: 'lifetime' }, records: records.slice(0, childCount) };
}
