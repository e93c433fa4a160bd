import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while mounted. Mount it only in a state that ends by itself. */
export function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
