import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { getChildKey } from '../src/services/storage/keys';
import { createTestServices } from './createTestServices';
import { emitAppState, emitBackButtonPress } from './fakeDevice';

// React renders when an act() ends, so a timer that an effect starts needs the next act() to fire.
const ACT_STEP_MS = 500;
const SETTLE_STEP_MS = 50;

export async function advanceTime(durationMs) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= ACT_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, ACT_STEP_MS)));
  }
}

/** Runs `action`, then lets its writes and screen transitions finish, which takes 100 ms. */
export async function performAction(action) {
  await act(async () => {
    action();
  });
  await advanceTime(SETTLE_STEP_MS);
  await advanceTime(SETTLE_STEP_MS);
}

async function launchApp(services) {
  render(<App services={services} />);
  await advanceTime(SETTLE_STEP_MS);
  await advanceTime(SETTLE_STEP_MS);
}

/** Launches the whole app. See createTestServices for `options`; the default family is Maya. */
export async function renderApp(options) {
  const services = createTestServices(options);
  await launchApp(services);
  return {
    ...services,
    readRecord: (childId = 'maya') => services.storage.readJson(getChildKey(childId)),
    async restartApp() {
      screen.unmount();
      await launchApp(services);
    },
  };
}

export function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return performAction(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  return performAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function enterText(label, text) {
  return performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function changeAppState(appState) {
  return performAction(() => emitAppState(appState));
}

export function pressBackButton() {
  return performAction(emitBackButtonPress);
}
