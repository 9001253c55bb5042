import {useEffect, useState} from 'react';
import {useServices} from '../../hooks/useServices';
import type {CameraPermission} from '../../services/scanner';

/** Reads the permission whenever the screen comes to the front, as it does after Settings. */
export function useCameraPermission(isInFront: boolean): CameraPermission {
  const {scanner} = useServices();
  const [permission, setPermission] = useState(() => scanner.getPermission());

  useEffect(() => {
    if (!isInFront) {
      return;
    }
    const currentPermission = scanner.getPermission();
    setPermission(currentPermission);
    if (currentPermission === 'not-determined') {
      scanner.requestPermission().then(setPermission);
    }
  }, [isInFront, scanner]);

  return permission;
}
