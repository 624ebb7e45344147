import {
  type Facts,
  factsSchema,
  type Item,
  itemSchema,
  type Valuation,
  valuationSchema,
} from '@tagworth/contract';
import { v4 as createRandomUuid, v7 as createSortableUuid } from 'uuid';
import { z } from 'zod';
import { saleSchema } from './sale';
import { getServerPath } from './serverPath';

/** The app stores one rate table for all items. */
const savedValuationSchema = valuationSchema
  .omit({ rates: true, ratesDate: true, remotePhotoUrl: true })
  .extend({ remotePhotoPath: z.string() });
export type SavedValuation = z.infer<typeof savedValuationSchema>;

export const savedItemSchema = z.object({
  /** A version 7 UUID: IDs, and therefore storage keys, sort by creation time. */
  id: z.string(),
  createdAt: z.iso.datetime(),
  /** Relative to the app's photo directory. */
  photoName: z.string(),
  /** Sent with every upload of the photo, so that a retry costs no second scan. */
  idempotencyKey: z.string(),
  /** Null for a draft. */
  valuation: savedValuationSchema.nullable(),
  /** The facts detected in the photo, with the seller's additions and changes. */
  facts: factsSchema,
  sale: saleSchema.nullable(),
  collectionId: z.string().nullable(),
});
export type SavedItem = z.infer<typeof savedItemSchema>;
export type PricedItem = SavedItem & { valuation: SavedValuation };

export function isPriced(item: SavedItem): item is PricedItem {
  return item.valuation !== null;
}

/** A close-up is stored only during its upload, but remains if the app is terminated meanwhile. */
export function getCloseUpPhotoName(itemId: string): string {
  return `${itemId}-close-up.jpg`;
}

export function createDraft(): SavedItem {
  const id = createSortableUuid();
  return {
    id,
    createdAt: new Date().toISOString(),
    photoName: `${id}.jpg`,
    idempotencyKey: createRandomUuid(),
    valuation: null,
    facts: {},
    sale: null,
    collectionId: null,
  };
}

export function createSavedValuation(valuation: Valuation): SavedValuation {
  const remotePhotoPath = getServerPath(valuation.remotePhotoUrl);
  return savedValuationSchema.parse({ ...valuation, remotePhotoPath });
}

/** Adds newly detected facts, and keeps those that the seller set, changed or removed. */
export function mergeDetectedFacts(item: SavedItem, detectedFacts: Facts): Facts {
  const previousFacts = item.valuation?.facts ?? {};
  const newEntries = Object.entries(detectedFacts).filter(([key]) => !(key in previousFacts));
  return { ...Object.fromEntries(newEntries), ...item.facts };
}

/** Returns the `item` of a listing request or a ranking request. */
export function createItemSnapshot(item: PricedItem): Item {
  return itemSchema.parse({ ...item.valuation, facts: item.facts });
}
