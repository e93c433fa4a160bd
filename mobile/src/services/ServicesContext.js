import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns `{ storage, audio, notifier, billing, clock, random, TimePicker }`. */
export function useServices() {
  return useContext(ServicesContext);
}
