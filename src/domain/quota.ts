import { FREE_SCANS_PER_MONTH, type Quota } from '@tagworth/contract';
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
export function getScansLeft(quota: Quota | null, now: Date): number {
  return quota && now < new Date(quota.resetsAt) ? quota.scansLeft : FREE_SCANS_PER_MONTH;
}
