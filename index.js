import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {name, version} from './app.json';
import {createNativeServices} from './src/services/native';

// Babel replaces process.env.API_URL with its value at build time.
const apiUrl = process.env.API_URL || 'http://localhost:3000';

const services = createNativeServices({
  apiBaseUrl: apiUrl.trim().replace(/\/+$/, ''),
  appVersion: version,
});

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
