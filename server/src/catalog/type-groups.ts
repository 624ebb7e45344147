import type { FactKey } from '@tagworth/contract';

export interface FactProfile {
  /** The facts to ask the seller for, most useful first. */
  factKeys: FactKey[];
  essentialFactKey: FactKey | null;
}

const SIZED: FactProfile = {
  factKeys: ['size', 'color', 'material', 'measurements', 'flaws'],
  essentialFactKey: 'size',
};
const FOOTWEAR: FactProfile = {
  factKeys: ['size', 'color', 'material', 'included', 'flaws'],
  essentialFactKey: 'size',
};
const PASSIVE_GOODS: FactProfile = {
  factKeys: ['color', 'material', 'measurements', 'year', 'included', 'flaws'],
  essentialFactKey: null,
};
const FURNITURE: FactProfile = {
  factKeys: ['measurements', 'material', 'color', 'year', 'included', 'flaws'],
  essentialFactKey: 'measurements',
};
const POWERED: FactProfile = {
  factKeys: ['working', 'color', 'year', 'included', 'flaws'],
  essentialFactKey: 'working',
};
const LARGE_POWERED: FactProfile = {
  factKeys: ['working', 'measurements', 'color', 'year', 'included', 'flaws'],
  essentialFactKey: 'working',
};
const BATTERY_POWERED: FactProfile = {
  factKeys: ['working', 'battery', 'year', 'included', 'flaws'],
  essentialFactKey: 'working',
};
const COMPUTING: FactProfile = {
  factKeys: ['storage', 'working', 'color', 'year', 'included', 'flaws'],
  essentialFactKey: 'storage',
};
const TOY: FactProfile = {
  factKeys: ['included', 'color', 'measurements', 'year', 'flaws'],
  essentialFactKey: null,
};
const BOXED_SET: FactProfile = {
  factKeys: ['included', 'edition', 'year', 'flaws'],
  essentialFactKey: 'included',
};
const SIZED_EQUIPMENT: FactProfile = {
  factKeys: ['size', 'color', 'material', 'year', 'included', 'flaws'],
  essentialFactKey: 'size',
};
const EQUIPMENT: FactProfile = { ...SIZED_EQUIPMENT, essentialFactKey: null };
const PUBLICATION: FactProfile = {
  factKeys: ['edition', 'year', 'included', 'flaws'],
  essentialFactKey: null,
};
const COLLECTIBLE: FactProfile = {
  factKeys: ['year', 'material', 'measurements', 'edition', 'included', 'flaws'],
  essentialFactKey: null,
};
const INSTRUMENT: FactProfile = {
  factKeys: ['working', 'color', 'material', 'year', 'included', 'flaws'],
  essentialFactKey: null,
};

/** Item types in one group share seller facts, listing wording and marketplace rules. */
export const FACT_PROFILES = {
  top: SIZED,
  knitwear: SIZED,
  outerwear: SIZED,
  pants: SIZED,
  dress_skirt: SIZED,
  formalwear: SIZED,
  activewear: SIZED,
  underwear: SIZED,
  other_clothing: SIZED,

  sneakers: FOOTWEAR,
  boots: FOOTWEAR,
  dress_shoes: FOOTWEAR,
  casual_shoes: FOOTWEAR,
  sport_shoes: FOOTWEAR,

  handbag: PASSIVE_GOODS,
  luggage: PASSIVE_GOODS,
  small_accessory: PASSIVE_GOODS,
  worn_accessory: EQUIPMENT,
  eyewear: PASSIVE_GOODS,
  cosmetics: { factKeys: ['size', 'color', 'included', 'flaws'], essentialFactKey: 'size' },

  watch: {
    factKeys: ['working', 'size', 'color', 'material', 'year', 'included', 'flaws'],
    essentialFactKey: 'working',
  },
  jewelry: {
    factKeys: ['metal', 'size', 'material', 'measurements', 'year', 'included', 'flaws'],
    essentialFactKey: 'metal',
  },

  phone: {
    factKeys: ['storage', 'carrierLock', 'working', 'color', 'included', 'flaws'],
    essentialFactKey: 'storage',
  },
  tablet: COMPUTING,
  computer: COMPUTING,
  computer_part: POWERED,
  peripheral: POWERED,
  display: { factKeys: ['size', 'working', 'year', 'included', 'flaws'], essentialFactKey: 'size' },
  audio: POWERED,
  headphones: POWERED,
  camera: POWERED,
  optics: POWERED,
  wearable: POWERED,
  home_electronics: POWERED,
  electronics_accessory: PASSIVE_GOODS,

  console: { ...COMPUTING, essentialFactKey: 'working' },
  video_game: {
    factKeys: ['platform', 'working', 'edition', 'year', 'included', 'flaws'],
    essentialFactKey: 'platform',
  },
  gaming_accessory: POWERED,
  building_set: BOXED_SET,
  board_game: BOXED_SET,
  doll_plush: TOY,
  toy: TOY,
  powered_toy: POWERED,

  seating: FURNITURE,
  table: FURNITURE,
  storage_furniture: FURNITURE,
  bed: FURNITURE,
  lighting: LARGE_POWERED,
  decor: PASSIVE_GOODS,
  home_textile: FURNITURE,
  kitchenware: PASSIVE_GOODS,
  baby_gear: PASSIVE_GOODS,
  household_goods: PASSIVE_GOODS,

  power_tool: BATTERY_POWERED,
  hand_tool: EQUIPMENT,
  garden_machine: BATTERY_POWERED,
  workshop_equipment: LARGE_POWERED,
  kitchen_appliance: POWERED,
  home_appliance: POWERED,
  major_appliance: LARGE_POWERED,
  personal_care_appliance: POWERED,

  bicycle: SIZED_EQUIPMENT,
  wheeled_gear: EQUIPMENT,
  fitness_machine: LARGE_POWERED,
  camping_gear: EQUIPMENT,
  sports_gear: EQUIPMENT,
  board_ski: SIZED_EQUIPMENT,
  protective_gear: SIZED_EQUIPMENT,

  book: {
    factKeys: ['author', 'edition', 'year', 'isbn', 'included', 'flaws'],
    essentialFactKey: 'author',
  },
  periodical: PUBLICATION,
  video_media: PUBLICATION,
  music_media: {
    factKeys: ['author', 'edition', 'year', 'included', 'flaws'],
    essentialFactKey: null,
  },

  trading_card: PUBLICATION,
  coin_stamp: COLLECTIBLE,
  artwork: {
    factKeys: ['author', 'measurements', 'material', 'year', 'included', 'flaws'],
    essentialFactKey: 'measurements',
  },
  antique: COLLECTIBLE,
  figurine: COLLECTIBLE,
  memorabilia: COLLECTIBLE,

  string_instrument: INSTRUMENT,
  keyboard_instrument: LARGE_POWERED,
  wind_instrument: INSTRUMENT,
  percussion: EQUIPMENT,
  music_electronics: POWERED,
  music_accessory: PASSIVE_GOODS,
} satisfies Record<string, FactProfile>;

export type TypeGroup = keyof typeof FACT_PROFILES;
export const TYPE_GROUPS = Object.keys(FACT_PROFILES) as TypeGroup[];
