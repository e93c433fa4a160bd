import { NativeModules, Platform, ReactNativeVersion } from 'react-native';

import { fakeAudio } from '../fakeAudio';
import { fakeCamera } from '../fakeCamera';
import { installFakeDevice } from '../fakeDevice';
import { fakeLocalization } from '../fakeLocalization';
import { DEFAULT_NOW, setTimeZone } from '../time';

jest.mock('expo-audio', () => require('../fakeAudio').expoAudioModule);
jest.mock('expo-camera', () => require('../fakeCamera').expoCameraModule);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-keep-awake', () => require('../fakeKeepAwake').expoKeepAwakeModule);
jest.mock('expo-localization', () => require('../fakeLocalization').expoLocalizationModule);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const NATIVE_ANIMATION_MS = 16;

// React Native's mock reports version 1000.0, for which React Navigation uses a deprecated API.
Platform.constants.reactNativeVersion = ReactNativeVersion;

const consoleSpies = ['warn', 'error'].map((method) => jest.spyOn(console, method));

afterEach(() => {
  const messages = consoleSpies.flatMap((spy) =>
    spy.mock.calls.map(([message]) => String(message)),
  );
  consoleSpies.forEach((spy) => spy.mockClear());
  expect(messages).toEqual([]);
});

beforeEach(() => {
  setTimeZone('UTC');
  jest.useFakeTimers({ now: new Date(DEFAULT_NOW) });
  fakeAudio.reset();
  fakeCamera.reset();
  fakeLocalization.reset();
  installFakeDevice();
  // React Native's mock also finishes endless loops, which the native driver never does.
  NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(
    (_id, _tag, config, onEnd) => {
      if (config.iterations !== -1) {
        setTimeout(() => onEnd({ finished: true }), NATIVE_ANIMATION_MS);
      }
    },
  );
});
