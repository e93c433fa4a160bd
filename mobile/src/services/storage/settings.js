import { z } from 'zod';

import { SETTINGS_KEY } from './keys';
import { readRecordOrDefault, writeRecord } from './records';

const settingsSchema = z.object({
  volume: z.number().min(0).max(1),
  isMirrorEnabled: z.boolean(),
  hasSeenWelcome: z.boolean(),
  hasSeenMirrorOffer: z.boolean(),
});

export const DEFAULT_SETTINGS = {
  volume: 1,
  isMirrorEnabled: true,
  hasSeenWelcome: false,
  hasSeenMirrorOffer: false,
};

export function readSettings(storage) {
  return readRecordOrDefault(storage, SETTINGS_KEY, settingsSchema, DEFAULT_SETTINGS);
}

export function writeSettings(storage, settings) {
  return writeRecord(storage, SETTINGS_KEY, settings);
}
