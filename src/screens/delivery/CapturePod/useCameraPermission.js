import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { useIsInForeground } from '../../../hooks/useIsInForeground';

/** Prompts on mount, and re-reads a denied permission when the user returns from Settings. */
export function useCameraPermission() {
  const [permission, , refreshPermission] = useCameraPermissions({ get: false, request: true });
  const isInForeground = useIsInForeground();
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (isDenied && isInForeground) refreshPermission();
  }, [isDenied, isInForeground, refreshPermission]);

  return { isGranted: permission?.granted === true, isDenied };
}
