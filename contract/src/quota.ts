import { z } from 'zod';

export const FREE_SCANS_PER_MONTH = 5;

/** Counts free scans only; scans made with `X-Is-Pro` are unlimited and uncounted. */
export const quotaSchema = z.object({
  scansUsed: z.int().min(0),
  scansLeft: z.int().min(0),
  resetsAt: z.iso.datetime(),
});
export type Quota = z.infer<typeof quotaSchema>;
