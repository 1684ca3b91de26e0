import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useCameraPermissions } from '@/device/camera';

export interface CameraAccess {
  status: 'loading' | 'undetermined' | 'granted' | 'denied' | 'unavailable';
  /** False when the system no longer shows its prompt, so only Settings can grant the permission. */
  canRequest: boolean;
  requestAccess(): void;
  reportMountError(): void;
}

export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasMountError, setHasMountError] = useState(false);

  // The permission can change in Settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return {
    status: hasMountError ? 'unavailable' : (permission?.status ?? 'loading'),
    canRequest: permission?.canAskAgain ?? true,
    requestAccess() {
      setHasMountError(false);
      void requestPermission();
    },
    reportMountError: () => setHasMountError(true),
  };
}
