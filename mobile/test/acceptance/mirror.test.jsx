import { fireEvent, screen } from '@testing-library/react-native';

import { fakeCamera } from '../fakeCamera';
import { finishGetReady, openHome, openMode, passGate, quitSession, startSession } from '../flows';
import { advanceTime, changeAppState, performAction, pressButton, renderApp } from '../renderApp';

async function openHomeWithPermission(status) {
  fakeCamera.status = status;
  await renderApp();
  await openHome();
}

async function openMirrorOffer() {
  await openHomeWithPermission('undetermined');
  await openMode('Story Time');
  await pressButton('Start');
}

describe('acceptance check 8: camera denied', () => {
  beforeEach(async () => {
    await openHomeWithPermission('denied');
    await startSession();
  });

  test('the avatar and a parent hint replace the mirror', () => {
    expect(screen.getByLabelText('Your buddy brushes along')).toBeOnTheScreen();
    expect(screen.getByText(/^Parents:/)).toBeOnTheScreen();
  });

  test('the timer and the plaque game run', async () => {
    await advanceTime(20_500);

    expect(screen.getByRole('timer')).toHaveTextContent('0:40');
    expect(screen.getByLabelText('Mouth with 8 plaque bugs left')).toBeOnTheScreen();
  });
});

test('a parent who passes the gate and allows the camera gets a running session with the mirror', async () => {
  await openMirrorOffer();

  await pressButton('Ask a grown-up');
  await changeAppState('inactive');
  await passGate();
  await changeAppState('active');
  await finishGetReady();
  await advanceTime(2500);

  expect(screen.getByLabelText('Live mirror')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('0:58');
});

test('a parent who denies the camera prompt gets a running session with the avatar', async () => {
  fakeCamera.statusAfterPrompt = 'denied';
  await openMirrorOffer();
  await pressButton('Ask a grown-up');
  await passGate();
  await finishGetReady();
  expect(screen.getByLabelText('Your buddy brushes along')).toBeOnTheScreen();
});

test('the mirror is offered once', async () => {
  await openMirrorOffer();
  await pressButton('Brush without the mirror');

  await pressButton('Back');
  await pressButton('Start');

  expect(screen.getByRole('heading', { name: 'Get ready!' })).toBeOnTheScreen();
});

test('a second session shows the mirror again', async () => {
  await openHomeWithPermission('granted');
  await startSession();
  await quitSession();
  await advanceTime(8000);
  await pressButton('Done');

  await startSession();

  expect(screen.getByLabelText('Live mirror')).toBeOnTheScreen();
});

test('a camera that fails to start is replaced by the avatar', async () => {
  await openHomeWithPermission('granted');
  await startSession();
  const [cameraView] = screen.getByLabelText('Live mirror').children;

  await performAction(() => fireEvent(cameraView, 'mountError'));

  expect(screen.getByLabelText('Your buddy brushes along')).toBeOnTheScreen();
});
