import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export type CameraPermission = 'granted' | 'denied' | 'not-determined';

export interface ScannerViewProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  /** Applied once the camera has started, and again after each restart. */
  isTorchOn: boolean;
  /** Called for every frame that contains a QR code, so values repeat. */
  onCodeScanned(code: string): void;
  /** Called when the device has no camera or the camera fails. */
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface Scanner {
  getPermission(): CameraPermission;
  /** Shows the system prompt if the platform still allows it. */
  requestPermission(): Promise<CameraPermission>;
  hasTorch(): boolean;
  View: ComponentType<ScannerViewProps>;
}
