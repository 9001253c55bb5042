import {act, cleanupAsync, render, screen} from '@testing-library/react-native';
import {Dimensions, View} from 'react-native';
import App from '../App';
import {FAKE_TOKEN, startFakeApi, type FakeApi} from '../dev/fake-api/fakeApi';
import {event, membership} from '../dev/fake-api/fixtures';
import {FakeDevice} from '../dev/fakeDevice';
import {cartSlice} from '../src/features/cart/cartSlice';
import type {CartState} from '../src/features/cart/cartState';
import {serializeState, STORAGE_KEY} from '../src/redux/savedState';
import type {Services} from '../src/services';

const PHONE_WINDOW = {width: 390, height: 844, scale: 3};

/** Started anew for each test in a file that imports this module. */
export let fakeApi: FakeApi;

beforeEach(async () => {
  // HTTP responses update the app at any time, so tests wait with findBy* instead of act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate'],
  });
  fakeApi = await startFakeApi();
});

afterEach(async () => {
  await cleanupAsync();
  await fakeApi.close();
  // Discards RTK Query's cache expiry timers, which would keep the process alive.
  jest.clearAllTimers();
  jest.useRealTimers();
});

interface Options {
  isSignedIn?: boolean;
  hasEvent?: boolean;
  cart?: Partial<CartState>;
  /** Replaces the saved state that `hasEvent` and `cart` describe. */
  savedJson?: string;
  /** The system text size. */
  fontScale?: number;
  device?: FakeDevice;
  services?: Partial<Services>;
}

/** Renders the whole app against `fakeApi`; by default signed in as a Full Admin, on the Sell tab. */
export async function renderApp({
  isSignedIn = true,
  hasEvent = true,
  cart,
  savedJson,
  fontScale = 1,
  device = new FakeDevice(),
  services: serviceOverrides,
}: Options = {}) {
  const selection = {
    organizationId: membership.organizationId,
    eventId: event.id,
  };
  const defaultJson = serializeState({
    selection: {current: hasEvent ? selection : null},
    cart: {...cartSlice.getInitialState(), ...cart},
  });
  const storage = new Map([[STORAGE_KEY, savedJson ?? defaultJson]]);
  const keystore = {token: isSignedIn ? FAKE_TOKEN : null};

  const services: Services = {
    ...device.createServices(),
    apiBaseUrl: fakeApi.url,
    appVersion: '1.2.3',
    tokenStorage: {
      getToken: async () => keystore.token,
      setToken: async token => {
        keystore.token = token;
      },
      removeToken: async () => {
        keystore.token = null;
      },
    },
    keyValueStorage: {
      getItem: async key => storage.get(key) ?? null,
      setItem: async (key, value) => {
        storage.set(key, value);
      },
    },
    // Tests fire `message` and `loadError` events on this element.
    CardEntryView: props => <View testID="card-entry" {...props} />,
    ...serviceOverrides,
  };

  async function launchApp() {
    render(<App services={services} />);
    await act(async () => {});
  }

  const metrics = {...PHONE_WINDOW, fontScale};
  Dimensions.set({window: metrics, screen: metrics});
  await launchApp();

  return {
    device,
    keystore,
    keyValueStorage: services.keyValueStorage,
    getSavedState: () => JSON.parse(storage.get(STORAGE_KEY)!),
    /** Starts a new store over the same storage and keystore. */
    async restartApp() {
      await screen.unmountAsync();
      await launchApp();
    },
  };
}
