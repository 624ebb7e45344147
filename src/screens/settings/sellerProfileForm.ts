import {
  categorySchema,
  factTextSchema,
  marketplaceSchema,
  type SellerProfile,
  type SellerTerms,
} from '@tagworth/contract';
import { z } from 'zod';

export const DELIVERY_OPTIONS = ['unstated', 'pickupOnly', 'shipping', 'pickupOrShipping'] as const;
type DeliveryOption = (typeof DELIVERY_OPTIONS)[number];

export const OFFER_OPTIONS = ['unstated', 'welcome', 'firm'] as const;

const DELIVERY_TERMS: Record<DeliveryOption, SellerTerms> = {
  unstated: {},
  pickupOnly: { pickup: true, shipping: false },
  shipping: { pickup: false, shipping: true },
  pickupOrShipping: { pickup: true, shipping: true },
};

export const sellerProfileFormSchema = z.object({
  categories: z.array(categorySchema),
  marketplaces: z.array(marketplaceSchema),
  delivery: z.enum(DELIVERY_OPTIONS),
  offers: z.enum(OFFER_OPTIONS),
  note: factTextSchema,
});
export type SellerProfileFormValues = z.infer<typeof sellerProfileFormSchema>;

function getDeliveryOption({ pickup, shipping }: SellerTerms): DeliveryOption {
  if (pickup) {
    return shipping ? 'pickupOrShipping' : 'pickupOnly';
  }
  return shipping ? 'shipping' : 'unstated';
}

export function createFormValues({
  categories,
  marketplaces,
  terms,
}: SellerProfile): SellerProfileFormValues {
  return {
    categories,
    marketplaces,
    delivery: getDeliveryOption(terms),
    offers: terms.offers ?? 'unstated',
    note: terms.note ?? '',
  };
}

/** Omits unstated terms, because a listing states every term that is set. */
export function createSellerProfile(values: SellerProfileFormValues): SellerProfile {
  const { categories, marketplaces, delivery, offers, note } = values;
  const terms = { ...DELIVERY_TERMS[delivery] };
  if (offers !== 'unstated') {
    terms.offers = offers;
  }
  if (note !== '') {
    terms.note = note;
  }
  return { categories, marketplaces, terms };
}
