import {useEffect, useEffectEvent, useState} from 'react';
import {
  Camera,
  type CameraDevice,
  getCameraDevice,
  useCameraDevices,
  useCodeScanner,
} from 'react-native-vision-camera';
import type {ScannerViewProps} from '../scanner';

// Android lists its cameras asynchronously after launch.
const CAMERA_DISCOVERY_TIMEOUT_MS = 3000;

/** Prefers the back camera; some counter tablets have only a front or USB one. */
export function selectCamera(cameras: CameraDevice[]) {
  return getCameraDevice(cameras, 'back') ?? cameras[0];
}

export function ScannerView({
  isActive,
  isTorchOn,
  onCodeScanned,
  onError,
  style,
}: ScannerViewProps) {
  const camera = selectCamera(useCameraDevices());
  const [hasStarted, setHasStarted] = useState(false);

  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      for (const {value} of codes) {
        if (value) {
          onCodeScanned(value);
        }
      }
    },
  });

  const reportMissingCamera = useEffectEvent(() =>
    onError(new Error('The device has no camera.')),
  );
  useEffect(() => {
    if (camera) {
      return;
    }
    const timer = setTimeout(
      () => reportMissingCamera(),
      CAMERA_DISCOVERY_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [camera]);

  if (!camera) {
    return null;
  }

  // A torch value set before the session starts is lost, and "on" is an error
  // for a camera without a torch.
  const canUseTorch = camera.hasTorch && isActive && hasStarted;

  return (
    <Camera
      style={style}
      device={camera}
      isActive={isActive}
      codeScanner={codeScanner}
      torch={isTorchOn && canUseTorch ? 'on' : 'off'}
      // The default SurfaceView ignores rounded corners and screen transitions.
      androidPreviewViewType="texture-view"
      onStarted={() => setHasStarted(true)}
      onStopped={() => setHasStarted(false)}
      onError={onError}
    />
  );
}
