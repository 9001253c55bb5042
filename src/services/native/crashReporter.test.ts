import {getApps} from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import {createCrashReporter} from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const crashlytics = {isCrashlyticsCollectionEnabled: true};
const crashlyticsHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockReturnValue([{name: '[DEFAULT]'}]);
  getCrashlytics.mockReturnValue(crashlytics);
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
});

test('does not call Crashlytics in a build without Firebase configuration', () => {
  getApps.mockReturnValue([]);
  createCrashReporter().recordError(new Error('Failure'));
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('records a non-fatal error without its message', () => {
  createCrashReporter().recordError(new TypeError('ana@example.com'));
  expect(recordError).toHaveBeenCalledWith(crashlytics, new Error('TypeError'));
});

test('reports an uncaught error without its message', () => {
  createCrashReporter();
  ErrorUtils.getGlobalHandler()(new TypeError('ana@example.com'), true);
  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
});

test('leaves uncaught errors intact when collection is disabled', () => {
  getCrashlytics.mockReturnValue({isCrashlyticsCollectionEnabled: false});
  createCrashReporter();
  expect(ErrorUtils.getGlobalHandler()).toBe(crashlyticsHandler);
});

test('clears the user id after sign-out', () => {
  createCrashReporter().setUserId(null);
  expect(setUserId).toHaveBeenCalledWith(crashlytics, '');
});
