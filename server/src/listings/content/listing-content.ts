import type { Color, Condition, FactKey, Facts } from '@tagworth/contract';
import type { CatalogType } from '../../catalog/catalog-entries';

/** What a Premium listing offers to send to a buyer of this kind of item. */
export type Topic =
  | 'photos'
  | 'closeUps'
  | 'garmentMeasurements'
  | 'dimensions'
  | 'soles'
  | 'interior'
  | 'lenses'
  | 'dial'
  | 'screen'
  | 'contents'
  | 'details'
  | 'pages'
  | 'corners'
  | 'neck';

/** How the item is used. A painting is only displayed, so it is never called used or unused. */
export type Usage = 'used' | 'worn' | 'read' | 'played' | 'displayed';

export type SizeKind = 'size' | 'shoeSize' | 'objectSize' | 'frameSize' | 'screenSize' | 'caseSize';

/** A fact, refined by the kind of item: a bicycle's `size` is a `frameSize`. */
export type TextDetailKind =
  | SizeKind
  | 'color'
  | 'material'
  | 'medium'
  | 'measurements'
  | 'dimensions'
  | 'storage'
  | 'year'
  | 'decade'
  | 'publicationYear'
  | 'platform'
  | 'author'
  | 'artist'
  | 'edition'
  | 'isbn'
  | 'barcode'
  | 'included';

export type Operation = 'works' | 'runs' | 'plays';
export type Status = 'unlocked' | 'locked' | 'withBattery' | 'withoutBattery';
export type Metal = NonNullable<Facts['metal']>;
export type Damage = NonNullable<Facts['damage']>;
export type Fault = 'partly' | 'no';
export type DeliveryTerm = 'pickup' | 'pickupOnly' | 'shipping' | 'pickupOrShipping';
export type OfferTerm = 'welcome' | 'firm';
export type Term = DeliveryTerm | OfferTerm;

export type DetailValue =
  | { source: 'text'; kind: TextDetailKind; text: string }
  /** `isMetallic`: beside the name, this color would be read as the metal. */
  | { source: 'color'; color: Color; isMetallic: boolean }
  | { source: 'metal'; metal: Metal }
  | { source: 'status'; status: Status };

export type Detail = DetailValue & {
  factKey: FactKey;
  /** Whether the value can stand in a title or a sentence. Otherwise it follows its label. */
  isPhrase: boolean;
  isEssential: boolean;
  /** Such text keeps its capital letter inside a sentence. */
  startsWithBrand: boolean;
};

/** Everything that a listing may state, independent of style and language. */
export interface ListingContent {
  type: CatalogType;
  /** The type's name is too broad to add anything to a model's. */
  hasGenericType: boolean;
  brand: string;
  model: string;
  /** `title`: the model is a work's title. `model`: it identifies the item without the type's name. */
  namedBy: 'type' | 'model' | 'title';
  /** Catalog facts, present only for a model that the seller confirmed or that was read from the item. */
  modelAbbreviation: string;
  modelReleaseYear: number | null;
  quantity: number;
  /** The seller's year allows the word "vintage", and the item's name lacks it. */
  isVintage: boolean;
  usage: Usage;
  condition: Condition;
  /** Set when the seller says that a used item works. */
  operation: Operation | null;
  fault: Fault | null;
  damage: Damage | null;
  flaws: string;
  /** The seller answered "none", and nothing else contradicts that. */
  hasNoFlaws: boolean;
  /** In reading order. */
  details: Detail[];
  price: number | null;
  topic: Topic;
  invitesFollowers: boolean;
  deliveryTerm: DeliveryTerm | null;
  offerTerm: OfferTerm | null;
  note: string;
}
