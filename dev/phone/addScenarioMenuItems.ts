import { DevSettings } from 'react-native';
import type { KeyValueStorage } from '../../src/types/device';
import { BACKEND_SCENARIO_KEY, BACKEND_SCENARIOS } from '../../test/stand-in-backend';
import {
  BILLING_SCENARIO_KEY,
  BILLING_SCENARIOS,
  ENTITLEMENT_KEY,
} from '../billing/createLocalBilling';

/** Adds the billing and stand-in backend scenarios to React Native's Dev Menu. */
export function addScenarioMenuItems(storage: KeyValueStorage): void {
  function addMenuItems(label: string, storageKey: string, scenarios: readonly string[]): void {
    for (const scenario of scenarios) {
      DevSettings.addMenuItem(`${label}: ${scenario}`, () =>
        storage.setMany({ [storageKey]: scenario }),
      );
    }
  }

  addMenuItems('Stand-in backend', BACKEND_SCENARIO_KEY, BACKEND_SCENARIOS);
  addMenuItems('Billing', BILLING_SCENARIO_KEY, BILLING_SCENARIOS);
  DevSettings.addMenuItem('Billing: remove entitlement', async () => {
    await storage.removeMany([ENTITLEMENT_KEY]);
    DevSettings.reload();
  });
}
