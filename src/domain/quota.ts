import { FREE_SCANS_PER_MONTH, type Quota } from '@tagworth/contract';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { z } from 'zod';
import type { Entitlement } from '../types/billing';

export const entitlementSchema = z.object({
  planId: z.string(),
  expiresAt: z.iso.datetime({ offset: true }),
}) satisfies z.ZodType<Entitlement>;

export function isEntitlementActive(entitlement: Entitlement | null, now: Date): boolean {
  return entitlement !== null && now < new Date(entitlement.expiresAt);
}

/** `quota` is the server's last response, which is obsolete once its period has ended. */
function isQuotaCurrent(quota: Quota, now: Date): boolean {
  return now < new Date(quota.resetsAt);
}

export function getScansLeft(quota: Quota | null, now: Date): number {
  return quota && isQuotaCurrent(quota, now) ? quota.scansLeft : FREE_SCANS_PER_MONTH;
}

/** Returns an ISO timestamp: the start of next month when `quota` is missing or has expired. */
export function getQuotaResetTime(quota: Quota | null, now: Date): string {
  return quota && isQuotaCurrent(quota, now)
    ? quota.resetsAt
    : startOfMonth(addMonths(now, 1)).toISOString();
}
