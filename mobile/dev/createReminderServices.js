import { Platform } from 'react-native';

import { NativeTimePicker } from '../src/features/reminders/components/NativeTimePicker';
import { createFakeNotifier } from './fakeNotifier';
import { StepperTimePicker } from './StepperTimePicker';

/** A phone gets the real services. In a browser, `?notifications=denied` refuses the permission. */
export function createReminderServices() {
  if (Platform.OS === 'web') {
    const status = new URLSearchParams(window.location.search).get('notifications') ?? 'granted';
    return { notifier: createFakeNotifier({ status }), TimePicker: StepperTimePicker };
  }
  // Importing expo-notifications in a browser logs a warning about push tokens.
  const { createNotifier } = require('../src/services/notifier/createNotifier');
  return { notifier: createNotifier(), TimePicker: NativeTimePicker };
}
