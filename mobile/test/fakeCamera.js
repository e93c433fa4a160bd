import { createPermissionHook } from 'expo';

/** The device's side of expo-camera. Statuses are 'granted', 'denied' and 'undetermined'. */
export const fakeCamera = {
  status: 'granted',
  statusAfterPrompt: 'granted',
  reset() {
    Object.assign(this, { status: 'granted', statusAfterPrompt: 'granted' });
  },
};

async function getPermission() {
  const { status } = fakeCamera;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

async function requestPermission() {
  if (fakeCamera.status === 'undetermined') {
    fakeCamera.status = fakeCamera.statusAfterPrompt;
  }
  return getPermission();
}

export const expoCameraModule = {
  CameraView: 'CameraView',
  useCameraPermissions: createPermissionHook({
    getMethod: getPermission,
    requestMethod: requestPermission,
  }),
};
