// Requests the camera permission once, and reads it again whenever the screen returns, as from system settings.
import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

/** Returns `{ permission, requestPermission }`. `permission` is null until it has been read. */
export function useCameraAccess(isVisible) {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    if (isVisible) getPermission();
  }, [isVisible, getPermission]);

  return { permission, requestPermission };
}
