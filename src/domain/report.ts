import {
  conditionSchema,
  confidenceSchema,
  currencySchema,
  languageSchema,
  pricesSchema,
  reportSchema,
} from '@tagworth/contract';
import { z } from 'zod';

export const savedReportSchema = reportSchema.pick({ code: true, issuedAt: true }).extend({
  id: z.string(),
  itemId: z.string(),
  valuationId: z.string(),
  pdfPath: z.string(),
  verifyPath: z.string(),
  language: languageSchema,
  currency: currencySchema,
  /** `prices` are in `currency`. */
  snapshot: z.object({
    itemName: z.string(),
    condition: conditionSchema,
    confidence: confidenceSchema,
    prices: pricesSchema,
  }),
});
export type SavedReport = z.infer<typeof savedReportSchema>;

export function getReportId(itemId: string, code: string): string {
  return `${itemId}/${code}`;
}
