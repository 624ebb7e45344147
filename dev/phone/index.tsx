import '../../src/polyfills';
import { API_URL } from '@env';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { createHttpBackend } from '../../src/services';
import { createPhoneServices } from '../../src/services/phone';
import type { AppServices } from '../../src/types/services';
import { createStandInBackend } from '../../test/stand-in-backend';
import { createLocalBilling } from '../billing/createLocalBilling';
import { addScenarioMenuItems } from './addScenarioMenuItems';

const device = createPhoneServices(API_URL);
const services: AppServices = {
  backends: [createHttpBackend(API_URL), createStandInBackend(device.storage)],
  billing: createLocalBilling(device.storage),
  device,
};

addScenarioMenuItems(device.storage);

const DebugApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => DebugApp);
