import { AccessibilityInfo, AppState, BackHandler } from 'react-native';

const appStateListeners = new Set();
const backButtonListeners = new Set();

function createSubscriber(listeners) {
  listeners.clear();
  return (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

export function installFakeDevice() {
  AppState.addEventListener.mockImplementation(createSubscriber(appStateListeners));
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation(createSubscriber(backButtonListeners));
  setReduceMotion(false);
}

/** Takes effect at the next launch. */
export function setReduceMotion(isEnabled) {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isEnabled);
}

export function emitAppState(appState) {
  [...appStateListeners].forEach((listener) => listener(appState));
}

export function emitBackButtonPress() {
  [...backButtonListeners].reverse().some((listener) => listener());
}
