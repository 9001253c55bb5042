import type {CardEntryView} from './cardEntry';
import type {Connectivity} from './connectivity';
import type {CrashReporter} from './crashReporter';
import type {Haptics} from './haptics';
import type {KeepAwake} from './keepAwake';
import type {KeyValueStorage} from './keyValueStorage';
import type {Scanner} from './scanner';
import type {TokenStorage} from './tokenStorage';

/** The settings and device capabilities that an entry point passes to `App`. */
export interface Services {
  /** Origin of the Foyer server, without a trailing slash. */
  apiBaseUrl: string;
  appVersion: string;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  scanner: Scanner;
  haptics: Haptics;
  keepAwake: KeepAwake;
  CardEntryView: CardEntryView;
  crashReporter: CrashReporter;
}
