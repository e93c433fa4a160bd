import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAudio } from './audio/createAudio';
import { systemClock } from './clock';
import { systemRandom } from './random';

/** Returns the services that need no store account or system permission. */
export function createDeviceServices() {
  return { storage: AsyncStorage, audio: createAudio(), clock: systemClock, random: systemRandom };
}
