import { createFakeNotifier } from '../dev/fakeNotifier';
import { StepperTimePicker } from '../dev/StepperTimePicker';
import { createAudio } from '../src/services/audio/createAudio';
import { systemClock } from '../src/services/clock';
import { buildStorageEntries } from './factories';
import { createFakeBilling } from './fakeBilling';
import { createFakeStorage } from './fakeStorage';
import { createSeededRandom } from './seededRandom';

/**
 * Returns services over fakes. `records`, `settings` and `entitlement` fill the storage, and any
 * other option replaces the service of that name. Jest's fake timers drive the clock.
 */
export function createTestServices({ records, settings, entitlement, ...serviceOverrides } = {}) {
  return {
    storage: createFakeStorage(buildStorageEntries({ records, settings, entitlement })),
    audio: createAudio(),
    billing: createFakeBilling(),
    clock: systemClock,
    random: createSeededRandom(),
    notifier: createFakeNotifier({ status: 'granted' }),
    TimePicker: StepperTimePicker,
    ...serviceOverrides,
  };
}
