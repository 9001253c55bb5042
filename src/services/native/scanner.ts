import {Platform} from 'react-native';
import {Camera} from 'react-native-vision-camera';
import type {Scanner} from '../scanner';
import {ScannerView, selectCamera} from './ScannerView';

export function createScanner(): Scanner {
  let hasRequestedPermission = false;

  return {
    getPermission() {
      const status = Camera.getCameraPermissionStatus();
      if (status === 'granted') {
        return 'granted';
      }
      // On Android the library reports "denied" before the first request and
      // "not-determined" after a refusal, so the app asks once per launch.
      const canRequest =
        Platform.OS === 'android'
          ? !hasRequestedPermission
          : status === 'not-determined';
      return canRequest ? 'not-determined' : 'denied';
    },

    requestPermission() {
      hasRequestedPermission = true;
      return Camera.requestCameraPermission();
    },

    hasTorch: () =>
      selectCamera(Camera.getAvailableCameraDevices())?.hasTorch ?? false,

    View: ScannerView,
  };
}
