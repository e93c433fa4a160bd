import { screen } from '@testing-library/react-native';

import { createFakeNotifier } from '../../dev/fakeNotifier';
import { buildRecord } from '../factories';
import { openHome, openMode, openParentArea, startSession } from '../flows';
import { buildSiblingRecord } from '../reminderFactories';
import { performAction, pressButton, renderApp } from '../renderApp';

const renderSiblings = (options) =>
  renderApp({ records: [buildRecord(), buildSiblingRecord()], ...options });

function expectHome(name) {
  expect(screen.getByRole('button', { name: 'Brush!' })).toBeOnTheScreen();
  expect(screen.getByText(name)).toBeOnTheScreen();
}

test('a tap that launches the app opens that child’s Home', async () => {
  const notifier = createFakeNotifier();
  notifier.emitTap('theo');
  await renderSiblings({ notifier });
  expectHome('Theo');
});

test('a tap replaces a sibling’s screens', async () => {
  const { notifier } = await renderSiblings();
  await openHome('Maya');
  await pressButton('Brush!');
  await performAction(() => notifier.emitTap('theo'));
  expectHome('Theo');
});

test('a tap asks before it discards an edited form', async () => {
  const { notifier } = await renderSiblings();
  await openParentArea();
  await pressButton(/^Reminders/);
  await pressButton('Add a reminder for Maya');
  await pressButton('Later');

  await performAction(() => notifier.emitTap('theo'));
  await pressButton('Discard changes');

  expectHome('Theo');
});

test('a tap does not interrupt a running session', async () => {
  const { notifier } = await renderSiblings();
  await openHome('Maya');
  await startSession();
  await performAction(() => notifier.emitTap('theo'));
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a tap for a deleted child is ignored', async () => {
  const { notifier } = await renderApp();
  await performAction(() => notifier.emitTap('theo'));
  expect(screen.getByRole('heading', { name: 'Who’s brushing?' })).toBeOnTheScreen();
});

test('a tap replaces a sibling’s get-ready step', async () => {
  const { notifier } = await renderSiblings();
  await openHome('Maya');
  await openMode('Fun Mode');
  await pressButton('Start');
  await performAction(() => notifier.emitTap('theo'));
  expectHome('Theo');
});

test('a tap does not interrupt a session whose checkpoint failed to save', async () => {
  const { notifier, storage } = await renderSiblings();
  await openHome('Maya');
  storage.shouldFailWrite = () => true;
  await startSession();
  await performAction(() => notifier.emitTap('theo'));
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
