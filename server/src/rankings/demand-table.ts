import { type Category, type Marketplace, MARKETPLACES } from '@tagworth/contract';
import type { CatalogType } from '../catalog/catalog-entries';
import type { TypeGroup } from '../catalog/type-groups';

/** Model-estimated buyer interest from 0 to 100, with one column per entry of `MARKETPLACES`. */
// prettier-ignore
const DEMAND_BY_SEGMENT = {
  //                   ebay facebook poshmark mercari vinted depop etsy offerup craigslist
  fashion:            [ 60,   34,      80,      58,     90,    76,   72,    20,     10 ],
  formalwear:         [ 70,   52,      86,      52,     78,    48,   72,    26,     16 ],
  babywear:           [ 52,   62,      66,      70,     94,    18,   50,    36,     12 ],
  sneakers:           [ 84,   40,      72,      64,     78,    74,   40,    32,     12 ],
  sportswear:         [ 82,   40,      62,      60,     76,    56,   56,    24,     12 ],
  handbags:           [ 72,   38,      88,      64,     80,    64,   66,    26,     12 ],
  luggage:            [ 72,   70,      60,      58,     66,    44,   60,    50,     34 ],
  beauty:             [ 74,   34,      62,      78,     72,    28,   40,    22,     10 ],
  watches:            [ 92,   44,      48,      56,     52,    36,   66,    36,     24 ],
  jewelry:            [ 82,   34,      72,      58,     62,    56,   86,    24,     14 ],
  electronics:        [ 92,   68,      18,      64,     38,     8,   36,    60,     42 ],
  cameras:            [ 94,   58,      16,      62,     36,    40,   58,    42,     40 ],
  video_games:        [ 92,   66,      16,      74,     52,    14,   36,    56,     34 ],
  toys:               [ 82,   66,      30,      76,     62,    20,   64,    44,     26 ],
  furniture:          [ 38,   92,       5,      16,      5,     5,   56,    74,     70 ],
  home_goods:         [ 66,   76,      40,      58,     46,    20,   78,    52,     38 ],
  baby_gear:          [ 46,   92,      24,      52,     62,     6,   20,    66,     46 ],
  tools:              [ 80,   82,       5,      46,     14,     5,   46,    70,     66 ],
  small_appliances:   [ 78,   78,      18,      62,     36,     5,   40,    62,     44 ],
  bulky_goods:        [ 44,   92,       5,      20,      8,     5,   14,    74,     78 ],
  sports_gear:        [ 80,   78,      20,      52,     44,    14,   30,    58,     54 ],
  media:              [ 88,   36,      16,      56,     56,    22,   58,    18,     14 ],
  collectibles:       [ 94,   42,      22,      68,     36,    20,   66,    28,     20 ],
  art_and_antiques:   [ 86,   58,      20,      42,     26,    18,   88,    34,     36 ],
  instruments:        [ 84,   76,       5,      38,     16,     6,   34,    56,     66 ],
};
type Segment = keyof typeof DEMAND_BY_SEGMENT;

const SEGMENTS_BY_CATEGORY: Record<Category, Segment> = {
  clothing: 'fashion',
  shoes: 'fashion',
  bags_accessories: 'fashion',
  watches_jewelry: 'watches',
  electronics: 'electronics',
  games_toys: 'toys',
  home_furniture: 'home_goods',
  tools_appliances: 'tools',
  sports_outdoors: 'sports_gear',
  books_media: 'media',
  collectibles_art: 'collectibles',
  music_instruments: 'instruments',
};

const SEGMENTS_BY_GROUP: Partial<Record<TypeGroup, Segment>> = {
  formalwear: 'formalwear',
  sneakers: 'sneakers',
  sport_shoes: 'sportswear',
  handbag: 'handbags',
  luggage: 'luggage',
  cosmetics: 'beauty',
  jewelry: 'jewelry',
  camera: 'cameras',
  console: 'video_games',
  video_game: 'video_games',
  gaming_accessory: 'video_games',
  seating: 'furniture',
  table: 'furniture',
  storage_furniture: 'furniture',
  bed: 'furniture',
  baby_gear: 'baby_gear',
  kitchen_appliance: 'small_appliances',
  home_appliance: 'small_appliances',
  personal_care_appliance: 'small_appliances',
  garden_machine: 'bulky_goods',
  workshop_equipment: 'bulky_goods',
  major_appliance: 'bulky_goods',
  bicycle: 'bulky_goods',
  fitness_machine: 'bulky_goods',
  artwork: 'art_and_antiques',
  antique: 'art_and_antiques',
};

const SEGMENTS_BY_TYPE_ID: Record<string, Segment> = {
  baby_bodysuit: 'babywear',
  baby_sleeper: 'babywear',
  baby_shoes: 'babywear',
  snowsuit: 'babywear',
  team_jersey: 'sportswear',
  soccer_jersey: 'sportswear',
  football_jersey: 'sportswear',
  basketball_jersey: 'sportswear',
  baseball_jersey: 'sportswear',
  hockey_jersey: 'sportswear',
  houseplant: 'furniture',
};

function getSegment({ id, group, category, shippingSize }: CatalogType): Segment {
  const segment =
    SEGMENTS_BY_TYPE_ID[id] ?? SEGMENTS_BY_GROUP[group] ?? SEGMENTS_BY_CATEGORY[category];
  // A television or a piano sells like a refrigerator, not like the rest of its category.
  return shippingSize === 'freight' && segment !== 'furniture' ? 'bulky_goods' : segment;
}

export function getSegmentDemand(marketplace: Marketplace, type: CatalogType): number {
  return DEMAND_BY_SEGMENT[getSegment(type)][MARKETPLACES.indexOf(marketplace)] ?? 0;
}
