import { useEffect } from 'react';

/** The device's side of expo-keep-awake. The screen stays on while `lockCount` is positive. */
export const fakeKeepAwake = { lockCount: 0 };

export const expoKeepAwakeModule = {
  useKeepAwake() {
    useEffect(() => {
      fakeKeepAwake.lockCount += 1;
      return () => {
        fakeKeepAwake.lockCount -= 1;
      };
    }, []);
  },
};
