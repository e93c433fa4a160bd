import { useFocusEffect } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useCallback } from 'react';

import { useForeground } from './useAppStateChange';

/**
 * Returns `[permission, requestPermission]`. `permission` is null until it is read, and is read
 * again after a visit to another screen or to the system settings.
 */
export function useCameraPermission() {
  const [permission, requestPermission, readPermission] = useCameraPermissions({ get: false });
  useFocusEffect(
    useCallback(() => {
      readPermission();
    }, [readPermission]),
  );
  useForeground(readPermission);
  return [permission, requestPermission];
}
