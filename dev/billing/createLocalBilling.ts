import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { isFuture } from 'date-fns/isFuture';
import { z } from 'zod';
import type { Billing, Entitlement, Plan } from '../../src/types/billing';
import type { KeyValueStorage } from '../../src/types/device';

export const BILLING_SCENARIO_KEY = 'dev/billing/scenario';
export const ENTITLEMENT_KEY = 'dev/billing/entitlement';

/** `failure` also rejects `restore`. `expiry` sells an entitlement that lasts one minute. */
export const BILLING_SCENARIOS = ['success', 'cancel', 'failure', 'expiry'] as const;
export type BillingScenario = (typeof BILLING_SCENARIOS)[number];

const PLANS: Plan[] = [
  { id: 'pro_weekly', period: 'weekly', displayPrice: '$4.99' },
  { id: 'pro_yearly', period: 'yearly', displayPrice: '$39.99' },
];
const PERIOD_DURATIONS: Record<Plan['period'], Duration> = {
  weekly: { weeks: 1 },
  yearly: { years: 1 },
};
const EXPIRY_SCENARIO_DURATION: Duration = { minutes: 1 };

/** Billing without a store. The value stored under `BILLING_SCENARIO_KEY` selects the outcome. */
export function createLocalBilling(storage: KeyValueStorage): Billing {
  async function readValue(key: string): Promise<string | null> {
    const entries = await storage.getMany([key]);
    return entries[key] ?? null;
  }

  async function readScenario(): Promise<BillingScenario> {
    const scenario = await readValue(BILLING_SCENARIO_KEY);
    return z.enum(BILLING_SCENARIOS).parse(scenario ?? 'success');
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    const json = await readValue(ENTITLEMENT_KEY);
    if (json === null) {
      return null;
    }
    const entitlement: Entitlement = JSON.parse(json);
    return isFuture(entitlement.expiresAt) ? entitlement : null;
  }

  return {
    getPlans: async () => PLANS,
    getEntitlement,

    async purchase(planId) {
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan) {
        throw new Error(`Unknown planId "${planId}"`);
      }
      const scenario = await readScenario();
      if (scenario === 'failure') {
        throw new Error(`Purchase failed: ${BILLING_SCENARIO_KEY} is "failure"`);
      }
      if (scenario === 'cancel') {
        return { status: 'canceled' };
      }
      const duration =
        scenario === 'expiry' ? EXPIRY_SCENARIO_DURATION : PERIOD_DURATIONS[plan.period];
      const entitlement = { planId, expiresAt: add(new Date(), duration).toISOString() };
      await storage.setMany({ [ENTITLEMENT_KEY]: JSON.stringify(entitlement) });
      return { status: 'purchased', entitlement };
    },

    async restore() {
      if ((await readScenario()) === 'failure') {
        throw new Error(`Restore failed: ${BILLING_SCENARIO_KEY} is "failure"`);
      }
      return getEntitlement();
    },
  };
}
