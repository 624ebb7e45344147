import type { Quota } from '@tagworth/contract';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

/** Returns an ISO timestamp: the start of next month when `quota` is missing or has expired. */
export function getQuotaResetTime(quota: Quota | null, now: Date): string {
  return quota && now < new Date(quota.resetsAt)
    ? quota.resetsAt
    : startOfMonth(addMonths(now, 1)).toISOString();
}
