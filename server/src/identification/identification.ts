import type { Condition, Facts, FieldSources, NotIdentifiedCause } from '@tagworth/contract';

/** `brand` and `model` are empty when unknown, and need not be in the catalog. */
export interface ItemIdentity {
  itemType: string;
  brand: string;
  model: string;
}

export interface IdentityCandidate extends ItemIdentity {
  probability: number;
}

/** Stored as JSON with each valuation, because a re-price or a close-up starts from it. */
export interface Identification extends ItemIdentity {
  condition: Condition;
  /**
   * Calibrated probability that each field is correct, given that the fields before it are.
   * An empty field claims nothing, so its probability is 1.
   */
  probabilities: Record<keyof ItemIdentity, number>;
  sources: FieldSources;
  /** Up to three other identities, most probable first. */
  alternatives: IdentityCandidate[];
  /** Specifics visible in the photo, such as color, damage or ISBN. */
  facts: Facts;
}

export type IdentificationResult =
  | { status: 'identified'; identification: Identification }
  | { status: 'not_identified'; cause: NotIdentifiedCause };

/** Upright sRGB pixels, three bytes each, at most `PHOTO_LONG_EDGE` pixels long. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** Injection token for the photo models. Both methods reject once `signal` aborts. */
export abstract class PhotoIdentifier {
  abstract identifyItem(image: RgbImage, signal?: AbortSignal): Promise<IdentificationResult>;

  /** Refines `previous` from a close-up of the item's label. Fields that the seller set are kept. */
  abstract refineFromCloseUp(
    image: RgbImage,
    previous: Identification,
    signal?: AbortSignal,
  ): Promise<IdentificationResult>;
}
