import {View} from 'react-native';
import {version} from '../../app.json';
import type {Services} from '../../src/services';
import type {ScannerViewProps} from '../../src/services/scanner';
import type {FakeDevice} from '../fakeDevice';
import {CardEntryFrame} from './CardEntryFrame';

const TOKEN_KEY = 'foyer.token';

function getCameraImageStyle(isTorchOn: boolean) {
  const centerColor = isTorchOn ? '#8a93a6' : '#4a505e';
  return {
    flex: 1,
    background: `radial-gradient(at 40% 35%, ${centerColor}, #15181e 75%)`,
  };
}

export function createPreviewServices(
  device: FakeDevice,
  apiBaseUrl: string,
): Services {
  const services = device.createServices();

  function ScannerView(props: ScannerViewProps) {
    return (
      <View style={props.style}>
        <div style={getCameraImageStyle(props.isTorchOn)} />
        <services.scanner.View {...props} />
      </View>
    );
  }

  return {
    ...services,
    apiBaseUrl,
    appVersion: version,
    scanner: {...services.scanner, View: ScannerView},
    CardEntryView: CardEntryFrame,
    crashReporter: {
      ...services.crashReporter,
      recordError: error => reportError(error),
    },
    tokenStorage: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async token => localStorage.setItem(TOKEN_KEY, token),
      removeToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    keyValueStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
  };
}
