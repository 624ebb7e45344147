import './src/polyfills';
import { API_URL } from '@env';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createHttpBackend } from './src/services';
import { createPhoneServices } from './src/services/phone';

/** @type {import('./src/types/services').AppServices} */
const services = {
  backends: [createHttpBackend(API_URL)],
  billing: null,
  device: createPhoneServices(API_URL),
};

const ReleaseApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => ReleaseApp);
