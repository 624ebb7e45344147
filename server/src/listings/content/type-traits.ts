import type { CatalogType } from '../../catalog/catalog-entries';
import type { TypeGroup } from '../../catalog/type-groups';
import type { SizeKind, Topic, Usage, Operation } from './listing-content';

/** How listings speak of a kind of item. */
export interface TypeTraits {
  usage: Usage;
  /** The topic to offer, and its replacement while the seller has given no measurements. */
  topic: Topic;
  unmeasuredTopic?: Topic;
  size: SizeKind;
  material: 'material' | 'medium';
  measurements: 'measurements' | 'dimensions';
  year: 'year' | 'publicationYear';
  author: 'author' | 'artist';
  operation: Operation;
  /**
   * `ignored`: the color in the photo is only that of the cover or the packaging.
   * `metallic`: "gold" or "silver" beside the name would be read as the metal.
   */
  color: 'stated' | 'ignored' | 'metallic';
  /** Buyers know these by model alone: "iPhone 13", not "iPhone 13 smartphone". */
  isKnownByModel?: boolean;
}

const GOODS: TypeTraits = {
  usage: 'used',
  topic: 'photos',
  size: 'objectSize',
  material: 'material',
  measurements: 'dimensions',
  year: 'year',
  author: 'artist',
  operation: 'works',
  color: 'stated',
};
const WORN: TypeTraits = { ...GOODS, usage: 'worn', size: 'size', measurements: 'measurements' };
const GARMENT: TypeTraits = { ...WORN, unmeasuredTopic: 'garmentMeasurements' };
const FOOTWEAR: TypeTraits = { ...WORN, topic: 'soles', size: 'shoeSize' };
const BAG: TypeTraits = { ...GOODS, topic: 'interior' };
const HANDHELD: TypeTraits = { ...GOODS, topic: 'screen', isKnownByModel: true };
const FURNITURE: TypeTraits = { ...GOODS, unmeasuredTopic: 'dimensions' };
const BOXED_SET: TypeTraits = { ...GOODS, topic: 'contents', color: 'ignored' };
const RECORDING: TypeTraits = {
  ...GOODS,
  usage: 'played',
  color: 'ignored',
};
const PUBLICATION: TypeTraits = {
  ...RECORDING,
  usage: 'read',
  year: 'publicationYear',
  author: 'author',
};
const COLLECTIBLE: TypeTraits = {
  ...GOODS,
  usage: 'displayed',
  topic: 'closeUps',
  color: 'metallic',
};
const INSTRUMENT: TypeTraits = { ...GOODS, usage: 'played', operation: 'plays', topic: 'closeUps' };

const GROUP_TRAITS: Record<TypeGroup, TypeTraits> = {
  top: GARMENT,
  knitwear: GARMENT,
  outerwear: GARMENT,
  pants: GARMENT,
  dress_skirt: GARMENT,
  formalwear: GARMENT,
  activewear: GARMENT,
  underwear: WORN,
  other_clothing: WORN,

  sneakers: FOOTWEAR,
  boots: FOOTWEAR,
  dress_shoes: FOOTWEAR,
  casual_shoes: FOOTWEAR,
  sport_shoes: FOOTWEAR,

  handbag: BAG,
  luggage: BAG,
  small_accessory: { ...GOODS, topic: 'closeUps', color: 'metallic' },
  worn_accessory: { ...WORN, topic: 'closeUps', unmeasuredTopic: 'dimensions' },
  eyewear: { ...WORN, topic: 'lenses' },
  cosmetics: GOODS,

  watch: { ...WORN, topic: 'dial', size: 'caseSize', operation: 'runs', color: 'metallic' },
  jewelry: { ...WORN, topic: 'closeUps', color: 'metallic' },

  phone: HANDHELD,
  tablet: HANDHELD,
  computer: GOODS,
  computer_part: GOODS,
  peripheral: GOODS,
  display: { ...GOODS, size: 'screenSize' },
  audio: GOODS,
  headphones: { ...GOODS, topic: 'closeUps' },
  camera: GOODS,
  optics: { ...GOODS, topic: 'closeUps' },
  wearable: { ...HANDHELD, usage: 'worn', topic: 'closeUps' },
  home_electronics: GOODS,
  electronics_accessory: GOODS,

  console: { ...GOODS, isKnownByModel: true },
  video_game: RECORDING,
  gaming_accessory: { ...GOODS, topic: 'closeUps' },
  building_set: BOXED_SET,
  board_game: BOXED_SET,
  doll_plush: { ...GOODS, topic: 'closeUps' },
  toy: GOODS,
  powered_toy: GOODS,

  seating: FURNITURE,
  table: FURNITURE,
  storage_furniture: FURNITURE,
  bed: FURNITURE,
  lighting: FURNITURE,
  decor: { ...FURNITURE, usage: 'displayed', color: 'metallic' },
  home_textile: { ...FURNITURE, topic: 'closeUps' },
  kitchenware: { ...GOODS, topic: 'closeUps', color: 'metallic' },
  baby_gear: GOODS,
  household_goods: FURNITURE,

  power_tool: GOODS,
  hand_tool: { ...GOODS, topic: 'closeUps' },
  garden_machine: { ...GOODS, operation: 'runs' },
  workshop_equipment: GOODS,
  kitchen_appliance: GOODS,
  home_appliance: GOODS,
  major_appliance: { ...GOODS, unmeasuredTopic: 'dimensions' },
  personal_care_appliance: GOODS,

  bicycle: { ...GOODS, topic: 'closeUps', size: 'frameSize' },
  wheeled_gear: { ...GOODS, topic: 'closeUps' },
  fitness_machine: { ...GOODS, unmeasuredTopic: 'dimensions' },
  camping_gear: GOODS,
  sports_gear: { ...GOODS, topic: 'closeUps' },
  board_ski: { ...GOODS, topic: 'closeUps', size: 'size' },
  protective_gear: WORN,

  book: { ...PUBLICATION, topic: 'pages' },
  periodical: PUBLICATION,
  video_media: RECORDING,
  music_media: RECORDING,

  trading_card: { ...COLLECTIBLE, topic: 'corners', color: 'ignored' },
  coin_stamp: { ...COLLECTIBLE, color: 'ignored' },
  artwork: {
    ...COLLECTIBLE,
    unmeasuredTopic: 'dimensions',
    material: 'medium',
    color: 'ignored',
  },
  antique: COLLECTIBLE,
  figurine: COLLECTIBLE,
  memorabilia: COLLECTIBLE,

  string_instrument: { ...INSTRUMENT, topic: 'neck' },
  keyboard_instrument: INSTRUMENT,
  wind_instrument: { ...INSTRUMENT, color: 'metallic' },
  percussion: INSTRUMENT,
  music_electronics: GOODS,
  music_accessory: GOODS,
};

/** Types that their group's traits would misdescribe. */
const TYPE_TRAITS: Record<string, Partial<TypeTraits>> = {
  glasses_case: GOODS,
  perfume: { color: 'ignored' },
  body_mist: { color: 'ignored' },
  skin_care: { color: 'ignored' },
  hair_care: { color: 'ignored' },
  lego_set: { isKnownByModel: true },
  feature_phone: { isKnownByModel: false },
  loose_gemstone: { usage: 'displayed', topic: 'closeUps' },
  kids_bike: { size: 'objectSize' },
  zither: { topic: 'closeUps' },
  booster_pack: { topic: 'photos' },
  card_box: { topic: 'closeUps' },
  other_books_media: { usage: 'used' },
  office_supplies: { ...BOXED_SET, unmeasuredTopic: undefined },
  art_supplies: { ...BOXED_SET, unmeasuredTopic: undefined },
  craft_supplies: { ...BOXED_SET, unmeasuredTopic: undefined },
};

export function getTypeTraits(type: CatalogType): TypeTraits {
  return { ...GROUP_TRAITS[type.group], ...TYPE_TRAITS[type.id] };
}
