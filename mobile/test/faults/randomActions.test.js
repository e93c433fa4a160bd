import { sumNumbers } from '../../src/domain/numbers';
import { pickItem } from '../../src/domain/sampling';
import {
  selectChildRecord,
  selectChildRecords,
  selectUnreadableChildIds,
} from '../../src/store/slices/familySlice';
import { loadFamily } from '../../src/store/thunks/launch';
import { reconcileNotifications } from '../../src/store/thunks/notifications';
import { createTestServices } from '../createTestServices';
import { createRandomCommand } from './commands';
import { createFaultyProcess, KILLED } from './faultyProcess';

const ACTION_COUNT = 10_000;
const CHILD_IDS = ['first', 'second', 'third'];

/** Launches until one launch survives and has saved every checkpoint. */
async function launchProcess(services) {
  const appProcess = createFaultyProcess(services);
  const result = await appProcess.runTask((dispatch) => dispatch(loadFamily()));
  const hasCheckpoint = selectChildRecords(appProcess.getState()).some(
    ({ checkpoint }) => checkpoint,
  );
  return result === KILLED || hasCheckpoint ? launchProcess(services) : appProcess;
}

function observeChild(state, childId) {
  const record = selectChildRecord(state, childId);
  if (!record) {
    return null;
  }
  const { name, stars } = record.child;
  const stickerCount = sumNumbers(record.stickers.map(({ count }) => count));
  return { name, stars, stickerCount, hasReminder: record.reminders.length > 0 };
}

function expectInvariants(state, modelsById, notifier) {
  const notifiedChildIds = [...notifier.notificationsById.values()].map(({ childId }) => childId);
  const counts = selectChildRecords(state).flatMap(({ child, companion }) => [
    child.stars,
    child.currentStreak,
    companion.mood,
    companion.energy,
  ]);
  expect({
    children: CHILD_IDS.map((childId) => observeChild(state, childId)),
    notifiedChildIds: notifiedChildIds.sort(),
    negativeCounts: counts.filter((count) => count < 0),
    unreadableChildIds: selectUnreadableChildIds(state),
  }).toEqual({
    children: CHILD_IDS.map((childId) => modelsById[childId]),
    notifiedChildIds: CHILD_IDS.filter((childId) => modelsById[childId]?.hasReminder),
    negativeCounts: [],
    unreadableChildIds: [],
  });
}

/** Each completed session earns one sticker, so the two counts are equal unless history was lost. */
function expectCompleteHistory(state, storage) {
  for (const { child, recentSessions } of selectChildRecords(state)) {
    const archiveKeys = [...storage.entries.keys()].filter((key) =>
      key.includes(`:sessions:${child.id}:`),
    );
    const sessions = [...archiveKeys.flatMap(storage.readJson), ...recentSessions];
    const completedIds = new Set(sessions.filter(({ completed }) => completed).map(({ id }) => id));
    expect(completedIds.size).toBe(observeChild(state, child.id).stickerCount);
  }
}

test('10,000 random actions with failed writes and kills match a model of the family', async () => {
  const services = createTestServices({ records: [], entitlement: { kind: 'lifetime' } });
  const { random, notifier, storage } = services;
  const modelsById = Object.fromEntries(CHILD_IDS.map((childId) => [childId, null]));
  let appProcess = await launchProcess(services);
  let killCount = 0;

  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
    const childId = pickItem(CHILD_IDS, random.getFraction());
    const model = modelsById[childId];
    const record = selectChildRecord(appProcess.getState(), childId);
    const command = createRandomCommand({ childId, model, record, random });

    modelsById[childId] = await appProcess.runTask(command.run);
    if (modelsById[childId] === KILLED) {
      killCount += 1;
      appProcess = await launchProcess(services);
      modelsById[childId] = observeChild(appProcess.getState(), childId);
      expect([model, ...command.modelsAfterKill]).toContainEqual(modelsById[childId]);
      expectCompleteHistory(appProcess.getState(), storage);
    }
    await appProcess.runTask((dispatch) => dispatch(reconcileNotifications()));
    expectInvariants(appProcess.getState(), modelsById, notifier);
  }

  expect(killCount).toBeGreaterThan(300);
});
