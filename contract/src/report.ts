import { z } from 'zod';
import { currencySchema } from './currencies';
import { languageSchema } from './enums';

export const reportRequestSchema = z.object({
  valuationId: z.guid(),
  currency: currencySchema,
  language: languageSchema,
  /** Date of the rate table that the app displays. Defaults to the server's latest. */
  ratesDate: z.iso
    .date()
    // ISO 8601 has a year 0, which PostgreSQL rejects.
    .refine(date => !date.startsWith('0000'), 'Invalid year')
    .optional(),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

/** Ten characters of the RFC 4648 base32 alphabet. */
export const reportCodeSchema = z.string().regex(/^[A-Z2-7]{10}$/);

export const reportSchema = z.object({
  code: reportCodeSchema,
  pdfUrl: z.string(),
  verifyUrl: z.string(),
  issuedAt: z.iso.datetime(),
});
export type Report = z.infer<typeof reportSchema>;
