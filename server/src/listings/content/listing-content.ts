import type { Color, Condition, FactKey, Facts } from '@tagworth/contract';
import type { CatalogType } from '../../catalog/catalog-entries';

/** What a buyer of this kind of item is invited to ask for. */
export type Topic =
  | 'photos'
  | 'angles'
  | 'closeUps'
  | 'chestMeasurements'
  | 'waistMeasurements'
  | 'dimensions'
  | 'careLabel'
  | 'fabric'
  | 'soles'
  | 'interior'
  | 'lenses'
  | 'dial'
  | 'screen'
  | 'specifications'
  | 'modelLabel'
  | 'contents'
  | 'markings'
  | 'frame'
  | 'pages'
  | 'frontAndBack'
  | 'corners'
  | 'neck'
  | 'keys';

/** How the item is used. A painting is only displayed, so it is never called used or unused. */
export type Usage = 'used' | 'worn' | 'read' | 'played' | 'displayed';

export type SizeKind = 'size' | 'shoeSize' | 'objectSize' | 'frameSize' | 'screenSize' | 'caseSize';

/** A fact, refined by the kind of item: a bicycle's `size` is a `frameSize`. */
export type TextDetailKind =
  | SizeKind
  | 'color'
  | 'material'
  | 'medium'
  | 'metal'
  | 'measurements'
  | 'dimensions'
  | 'storage'
  | 'year'
  | 'publicationYear'
  | 'platform'
  | 'author'
  | 'artist'
  | 'edition'
  | 'isbn'
  | 'barcode'
  | 'included';

export type WorkingStatus = 'works' | 'runs' | 'plays';
export type Status = WorkingStatus | 'unlocked' | 'locked' | 'withBattery' | 'withoutBattery';
export type Metal = NonNullable<Facts['metal']>;
export type Damage = NonNullable<Facts['damage']>;
export type Fault = 'partly' | 'no';
export type Term = 'pickup' | 'pickupOnly' | 'shipping' | 'pickupOrShipping' | 'welcome' | 'firm';

export type DetailValue =
  | { source: 'text'; kind: TextDetailKind; text: string }
  | { source: 'color'; color: Color }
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
  /** The type is only its category's stand-in, such as "Electronic device". */
  hasGenericType: boolean;
  brand: string;
  model: string;
  /** `title`: the model is a work's title. `model`: it identifies the item without the type's name. */
  namedBy: 'type' | 'model' | 'title';
  /** Catalog facts, present only for a model that the seller confirmed or that was read from the item. */
  modelAbbreviation: string;
  modelReleaseYear: number | null;
  quantity: number;
  isVintage: boolean;
  usage: Usage;
  condition: Condition;
  fault: Fault | null;
  damage: Damage | null;
  flaws: string;
  /** In reading order. */
  details: Detail[];
  price: number | null;
  topic: Topic;
  invitesFollowers: boolean;
  terms: Term[];
  note: string;
}
