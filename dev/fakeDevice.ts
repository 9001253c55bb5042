import {useEffect} from 'react';
import type {Services} from '../src/services';
import type {HapticFeedback} from '../src/services/haptics';
import type {CameraPermission, ScannerViewProps} from '../src/services/scanner';

/** The hardware behind the fake services, as the preview's controls and the tests drive it. */
export class FakeDevice {
  isConnected = true;
  cameraPermission: CameraPermission = 'granted';
  /** What the user answers when the permission is `not-determined`. */
  permissionAnswer: CameraPermission = 'granted';
  isKeptAwake = false;
  crashUserId: string | null = null;
  readonly hapticFeedback: HapticFeedback[] = [];
  readonly reportedErrors: Error[] = [];
  /** The props of the mounted scanner view. */
  camera: ScannerViewProps | null = null;
  private readonly connectivityListeners = new Set<
    (isConnected: boolean) => void
  >();

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.connectivityListeners.forEach(listener => listener(isConnected));
  }

  /** Shows `code` to the camera for one frame. Returns false if the camera is not running. */
  scanCode(code: string): boolean {
    if (!this.camera?.isActive) {
      return false;
    }
    this.camera.onCodeScanned(code);
    return true;
  }

  createServices() {
    const ScannerView = (props: ScannerViewProps) => {
      useEffect(() => {
        this.camera = props;
        return () => {
          this.camera = null;
        };
      }, [props]);
      return null;
    };

    return {
      connectivity: {
        subscribe: listener => {
          this.connectivityListeners.add(listener);
          listener(this.isConnected);
          return () => this.connectivityListeners.delete(listener);
        },
      },
      scanner: {
        getPermission: () => this.cameraPermission,
        requestPermission: async () => {
          if (this.cameraPermission === 'not-determined') {
            this.cameraPermission = this.permissionAnswer;
          }
          return this.cameraPermission;
        },
        hasTorch: () => true,
        View: ScannerView,
      },
      haptics: {trigger: feedback => this.hapticFeedback.push(feedback)},
      keepAwake: {
        activate: () => (this.isKeptAwake = true),
        deactivate: () => (this.isKeptAwake = false),
      },
      crashReporter: {
        setUserId: userId => (this.crashUserId = userId),
        recordError: error => this.reportedErrors.push(error),
      },
    } satisfies Partial<Services>;
  }
}
