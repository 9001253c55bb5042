import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {Camera, useCameraDevices} from 'react-native-vision-camera';
import {createScanner} from './scanner';
import {ScannerView} from './ScannerView';

jest.mock('react-native-vision-camera', () => ({
  Camera: Object.assign(() => null, {
    getCameraPermissionStatus: jest.fn(),
    requestCameraPermission: jest.fn(),
  }),
  getCameraDevice: (cameras, position) =>
    cameras.find(camera => camera.position === position),
  useCameraDevices: jest.fn(),
  useCodeScanner: options => options,
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('permission', () => {
  function createScannerOn(platform, status) {
    jest.replaceProperty(Platform, 'OS', platform);
    Camera.getCameraPermissionStatus.mockReturnValue(status);
    return createScanner();
  }

  test('is not determined on Android before the first request', () => {
    const scanner = createScannerOn('android', 'denied');
    expect(scanner.getPermission()).toBe('not-determined');
  });

  test('is denied on Android after a refusal', async () => {
    const scanner = createScannerOn('android', 'not-determined');
    await scanner.requestPermission();
    expect(scanner.getPermission()).toBe('denied');
  });

  test('is granted after the user allows it in Settings', async () => {
    const scanner = createScannerOn('android', 'denied');
    await scanner.requestPermission();
    Camera.getCameraPermissionStatus.mockReturnValue('granted');
    expect(scanner.getPermission()).toBe('granted');
  });

  test('is denied on iOS when a device policy restricts the camera', () => {
    const scanner = createScannerOn('ios', 'restricted');
    expect(scanner.getPermission()).toBe('denied');
  });
});

describe('view', () => {
  const backCamera = {position: 'back', hasTorch: true};
  const frontCamera = {position: 'front', hasTorch: false};
  const getCamera = () => screen.UNSAFE_getByType(Camera);

  function renderView(cameras) {
    useCameraDevices.mockReturnValue(cameras);
    const props = {
      isActive: true,
      isTorchOn: true,
      onCodeScanned: jest.fn(),
      onError: jest.fn(),
    };
    render(<ScannerView {...props} />);
    return props;
  }

  test('uses the back camera', () => {
    renderView([frontCamera, backCamera]);
    expect(getCamera().props.device).toBe(backCamera);
  });

  test('uses the front camera when there is no other', () => {
    renderView([frontCamera]);
    expect(getCamera().props.device).toBe(frontCamera);
  });

  test('passes on each decoded code', () => {
    const {onCodeScanned} = renderView([backCamera]);
    getCamera().props.codeScanner.onCodeScanned([{}, {value: 'token'}]);
    expect(onCodeScanned.mock.calls).toEqual([['token']]);
  });

  test('turns the torch on only after the camera has started', () => {
    renderView([backCamera]);
    expect(getCamera().props.torch).toBe('off');
    fireEvent(getCamera(), 'started');
    expect(getCamera().props.torch).toBe('on');
  });

  test('resets the torch when the camera stops, so a restart applies it again', () => {
    renderView([backCamera]);
    fireEvent(getCamera(), 'started');
    fireEvent(getCamera(), 'stopped');
    expect(getCamera().props.torch).toBe('off');
  });

  test('leaves the torch off on a camera without one', () => {
    renderView([frontCamera]);
    fireEvent(getCamera(), 'started');
    expect(getCamera().props.torch).toBe('off');
  });

  test('reports an error when the device has no camera', () => {
    jest.useFakeTimers();
    const {onError} = renderView([]);
    act(() => jest.runAllTimers());
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('reports no error when the camera is listed after the first render', () => {
    jest.useFakeTimers();
    const props = renderView([]);
    useCameraDevices.mockReturnValue([backCamera]);
    screen.rerender(<ScannerView {...props} />);
    act(() => jest.runAllTimers());
    expect(props.onError).not.toHaveBeenCalled();
  });
});
