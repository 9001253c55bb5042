import type {Services} from '..';
import {CardEntryView} from './CardEntryView';
import {connectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {keyValueStorage} from './keyValueStorage';
import {createScanner} from './scanner';
import {tokenStorage} from './tokenStorage';

export function createNativeServices(
  settings: Pick<Services, 'apiBaseUrl' | 'appVersion'>,
): Services {
  return {
    ...settings,
    crashReporter: createCrashReporter(),
    tokenStorage,
    keyValueStorage,
    connectivity,
    scanner: createScanner(),
    haptics,
    keepAwake,
    CardEntryView,
  };
}
