import { STORIES } from '../../src/catalog/stories';
import { addSessions, buildRecord, listTwiceDailySessions } from '../../test/factories';

const HEARD_STORY_COUNT = 3;

function buildMaya() {
  const sessions = [
    ...listTwiceDailySessions('2027-02-25', 4),
    { startedAt: '2027-03-02T19:30', actualSec: 40 },
    ...listTwiceDailySessions('2027-03-04', 6),
    { startedAt: '2027-03-10T07:30' },
  ].map((options, index) => ({
    ...options,
    contentId: STORIES[1 + (index % HEARD_STORY_COUNT)].id,
  }));
  const record = buildRecord({
    createdAt: '2027-02-25T07:00',
    child: { topicIds: ['dinosaurs', 'space', 'ocean'], equippedCosmeticIds: ['cozy-scarf'] },
    companion: { nextDecayDate: '2027-03-10' },
  });
  return addSessions(record, sessions);
}

/** As of 10 March 2027: Maya, 6, at level 3; Theo, 3, and a child with a 20-character name, both new. */
export function buildSampleFamily() {
  return {
    entitlement: { kind: 'lifetime', freeSessionsUsed: 5 },
    settings: { hasSeenMirrorOffer: true, isMirrorEnabled: false },
    records: [
      buildMaya(),
      buildRecord({
        child: {
          id: 'theo',
          name: 'Theo',
          birthYear: 2024,
          avatarId: 'panda',
          backgroundId: 'lily-pond',
          equippedCosmeticIds: ['party-hat'],
        },
      }),
      buildRecord({
        child: { id: 'alexandria', name: 'Alexandria Wilhelmin', birthYear: 2018, avatarId: 'owl' },
      }),
    ],
  };
}
