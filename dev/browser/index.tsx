import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createHttpBackend } from '../../src/services';
import type { AppServices } from '../../src/types/services';
import { createStandInBackend } from '../../test/stand-in-backend';
import { createLocalBilling } from '../billing/createLocalBilling';
import { createBrowserServices } from './services/createBrowserServices';

const device = createBrowserServices();
const services: AppServices = {
  backends: [
    createHttpBackend(import.meta.env.VITE_API_URL ?? 'http://localhost:3000'),
    createStandInBackend(device.storage),
  ],
  billing: createLocalBilling(device.storage),
  device,
};

createRoot(document.getElementById('root')!).render(<App services={services} />);
