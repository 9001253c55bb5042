import {getApps} from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import type {CrashReporter} from '../crashReporter';
import {scrubError} from './scrubError';

const disabledCrashReporter: CrashReporter = {
  setUserId() {},
  recordError() {},
};

export function createCrashReporter(): CrashReporter {
  // A build without Firebase configuration files has no default Firebase app.
  if (getApps().length === 0) {
    return disabledCrashReporter;
  }

  const crashlytics = getCrashlytics();
  // Collection is off in debug builds, where LogBox needs the original error.
  if (!crashlytics.isCrashlyticsCollectionEnabled) {
    return disabledCrashReporter;
  }

  // getCrashlytics() has installed the handler that reports uncaught errors.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(scrubError(error), isFatal),
  );

  return {
    setUserId: userId => setUserId(crashlytics, userId ?? ''),
    recordError: error => recordError(crashlytics, scrubError(error)),
  };
}
