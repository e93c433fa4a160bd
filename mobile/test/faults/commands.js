import { pickItem } from '../../src/domain/sampling';
import { createSession, updateSessionProgress } from '../../src/domain/session';
import { addChild, editChild } from '../../src/store/thunks/childRecords';
import { careForCompanion } from '../../src/store/thunks/companionCare';
import { deleteChild } from '../../src/store/thunks/deletion';
import { archiveOldSessions, refreshToday } from '../../src/store/thunks/maintenance';
import { deleteReminder, saveReminders } from '../../src/store/thunks/reminders';
import { finishSession, saveCheckpoint } from '../../src/store/thunks/sessions';
import { PROFILE } from '../factories';
import { buildReminder } from '../reminderFactories';
import { setTimeZone } from '../time';

/*
 * A command acts on one child. `model` is that child's expected `{ name, stars, stickerCount,
 * hasReminder }`, or null if the child does not exist. `run(dispatch)` resolves to the model after
 * the confirmed action; `modelsAfterKill` lists what a kill may leave besides the unchanged model.
 */

const HOUR_MS = 3_600_000;
const CLOCK_CHANGES_HOURS = [1, 12, 12, 24, 24, 72, 900, -5, -30, -400];
const TIME_ZONES = ['UTC', 'Asia/Tokyo', 'Pacific/Honolulu', 'Europe/Berlin', 'America/Santiago'];

function createCommand(thunk, nextModel) {
  return { run: (dispatch) => dispatch(thunk).then(() => nextModel), modelsAfterKill: [nextModel] };
}

function createSessionCommand({ record, model, random }, endFraction, nextModel) {
  const session = createSession({
    id: random.createId(),
    child: record.child,
    mode: 'fun',
    contentId: null,
    nowMs: Date.now(),
  });
  const createSnapshot = (fraction) => ({
    session: updateSessionProgress(session, session.plannedSec * 1000 * fraction),
    playlistIds: [],
  });
  const checkpointFraction = Math.min(endFraction, 0.75);
  return {
    async run(dispatch) {
      await dispatch(saveCheckpoint(createSnapshot(checkpointFraction)));
      const finish = finishSession(createSnapshot(endFraction));
      await Promise.all([dispatch(finish), dispatch(finish)]);
      return nextModel;
    },
    modelsAfterKill: [
      nextModel,
      { ...model, stars: model.stars + (checkpointFraction >= 0.5 ? 1 : 0) },
    ],
  };
}

function createBrushCommand(context) {
  const { model } = context;
  return createSessionCommand(context, 1, {
    ...model,
    stars: model.stars + 3,
    stickerCount: model.stickerCount + 1,
  });
}

function createLateQuitCommand(context) {
  return createSessionCommand(context, 0.6, { ...context.model, stars: context.model.stars + 1 });
}

function createEarlyQuitCommand(context) {
  return createSessionCommand(context, 0.3, context.model);
}

function createCareCommand({ childId, model, random }) {
  const paidModel = { ...model, stars: model.stars - 1 };
  const thunk = careForCompanion(childId, pickItem(['feed', 'play'], random.getFraction()));
  return {
    run: (dispatch) => dispatch(thunk).then((refusal) => (refusal ? model : paidModel)),
    modelsAfterKill: [paidModel],
  };
}

function createRenameCommand({ childId, model, random }) {
  const name = random.createId();
  return createCommand(editChild(childId, { ...PROFILE, name }), { ...model, name });
}

function createReminderCommand({ childId, model }) {
  const id = `${childId}-bedtime`;
  const thunk = model.hasReminder
    ? deleteReminder(childId, id)
    : saveReminders(childId, [buildReminder({ id })]);
  return createCommand(thunk, { ...model, hasReminder: !model.hasReminder });
}

function createClockCommand({ model, random }) {
  return {
    async run(dispatch) {
      setTimeZone(pickItem(TIME_ZONES, random.getFraction()));
      jest.setSystemTime(
        Date.now() + pickItem(CLOCK_CHANGES_HOURS, random.getFraction()) * HOUR_MS,
      );
      await dispatch(refreshToday());
      await dispatch(archiveOldSessions());
      return model;
    },
    modelsAfterKill: [],
  };
}

const COMMAND_FACTORIES = [
  createBrushCommand,
  createBrushCommand,
  createLateQuitCommand,
  createEarlyQuitCommand,
  createCareCommand,
  createCareCommand,
  createRenameCommand,
  createReminderCommand,
  createClockCommand,
];
// Low enough for many children to reach the history size at which sessions are archived.
const DELETION_RATE = 0.004;

export function createRandomCommand(context) {
  const { childId, model, random } = context;
  if (model === null) {
    return createCommand(addChild(childId, PROFILE), {
      name: 'Maya',
      stars: 0,
      stickerCount: 0,
      hasReminder: false,
    });
  }
  if (random.getFraction() < DELETION_RATE) {
    return createCommand(deleteChild(childId), null);
  }
  return pickItem(COMMAND_FACTORIES, random.getFraction())(context);
}
