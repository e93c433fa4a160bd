import { randomUUID } from 'expo-crypto';

export const systemRandom = {
  getFraction: () => Math.random(),
  createId: () => randomUUID(),
};
