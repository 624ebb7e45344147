import type { Backend } from './api';
import type { Billing } from './billing';
import type { DeviceServices } from './device';

/** Everything that an entry point injects into the app. */
export interface AppServices {
  /** The first backend is the default. */
  backends: [Backend, ...Backend[]];
  /** Null when the build has no store billing; the paywall then says that purchases are unavailable. */
  billing: Billing | null;
  device: DeviceServices;
}
