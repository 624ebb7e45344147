import { quotaSchema, rateTableSchema } from '@tagworth/contract';
import { z } from 'zod';
import {
  collectionSchema,
  entitlementSchema,
  profileSchema,
  savedItemSchema,
  savedListingSchema,
  savedRankingSchema,
  savedReportSchema,
} from '../../domain';

const pendingDeletionSchema = z.discriminatedUnion('kind', [
  z.object({ id: z.string(), kind: z.literal('scan'), valuationIdOrKey: z.string() }),
  z.object({ id: z.string(), kind: z.literal('deviceData') }),
]);
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;

/** A change that makes a stored record invalid needs an entry in `MIGRATIONS`. */
export const TABLE_SCHEMAS = {
  installation: z.object({ deviceId: z.uuid(), backendId: z.string() }),
  profile: profileSchema,
  entitlement: entitlementSchema,
  quota: quotaSchema,
  rates: rateTableSchema,
  collections: collectionSchema,
  deletions: pendingDeletionSchema,
  items: savedItemSchema,
  listings: savedListingSchema,
  rankings: savedRankingSchema,
  reports: savedReportSchema,
};

export type TableName = keyof typeof TABLE_SCHEMAS;
export type TableRecord<Table extends TableName> = z.infer<(typeof TABLE_SCHEMAS)[Table]>;
export type RecordsByTable = { [Table in TableName]?: TableRecord<Table>[] };

export function isTableName(name: string): name is TableName {
  return name in TABLE_SCHEMAS;
}
