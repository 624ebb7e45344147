import { maxBy } from 'es-toolkit';
import { groupBy } from '../../common/grouping';
import type { Catalog } from '../../catalog/catalog';
import type { CatalogBrand, CatalogType } from '../../catalog/catalog-entries';
import { tokenizeText } from '../../catalog/normalize-text';
import type { Mention } from './phrase-index';

/** Nouns too ambiguous to be catalog aliases, with the type that they usually mean. */
const USUAL_TYPE_IDS: Record<string, string> = {
  amp: 'guitar_amplifier',
  art: 'artwork',
  bear: 'teddy_bear',
  bell: 'decorative_bell',
  boot: 'boots',
  bottle: 'collectible_bottle',
  camera: 'digital_camera',
  cap: 'baseball_cap',
  card: 'trading_card',
  chest: 'storage_trunk',
  clothes: 'other_clothing',
  cushion: 'throw_pillow',
  decoration: 'home_decor',
  dish: 'serving_dish',
  figure: 'action_figure',
  flannel: 'flannel_shirt',
  fleece: 'fleece_jacket',
  framed: 'artwork',
  furniture: 'other_home_furniture',
  game: 'board_game',
  guitar: 'acoustic_guitar',
  heel: 'heels',
  jar: 'canister',
  jean: 'jeans',
  jersey: 'team_jersey',
  keyboard: 'computer_keyboard',
  legging: 'leggings',
  lp: 'vinyl_record',
  pant: 'pants',
  patch: 'collectible_pin',
  photo: 'photograph',
  pin: 'collectible_pin',
  polo: 'polo_shirt',
  print: 'art_print',
  record: 'vinyl_record',
  shoe: 'other_shoes',
  short: 'shorts',
  sign: 'wall_decor',
  slide: 'slide_sandals',
  sweats: 'sweatpants',
  tank: 'tank_top',
  throw: 'blanket',
  tie: 'necktie',
  tight: 'leggings',
  tool: 'hand_tool',
  vinyl: 'vinyl_record',
};

interface NameParts {
  type: CatalogType;
  modifiers: string[];
  headNoun: string;
}

/** Finds the types that a title suggests without using one of their full names. */
export class ImpliedTypeFinder {
  private readonly namesByHeadNoun: Map<string, NameParts[]>;
  private readonly usualTypesByNoun: Map<string, CatalogType>;

  constructor(catalog: Catalog) {
    const names = catalog.types.flatMap(type =>
      [type.names.en, ...type.synonyms, ...type.aliases]
        .map(tokenizeText)
        .filter(tokens => tokens.length > 1)
        .map(tokens => ({ type, modifiers: tokens.slice(0, -1), headNoun: tokens.at(-1) ?? '' })),
    );
    this.namesByHeadNoun = groupBy(names, name => name.headNoun);
    this.usualTypesByNoun = new Map(
      Object.entries(USUAL_TYPE_IDS).map(([noun, typeId]) => [noun, catalog.getType(typeId)]),
    );
  }

  findMentions(tokens: readonly string[], brands: CatalogBrand[]): Mention<CatalogType>[] {
    return tokens.flatMap((token, start) => {
      const noun = this.namesByHeadNoun.has(token) ? token : token.replace(/s$/, '');
      const names = this.namesByHeadNoun.get(noun) ?? [];
      // "Artificial dragon tree plant" has every word of a name; a "Ryobi router" has its maker.
      const namedTypes = names.filter(({ modifiers }) =>
        modifiers.every(word => tokens.includes(word)),
      );
      const brandTypes = names.filter(name => isMadeBy(name, brands));
      const type =
        namedTypes[0]?.type ??
        maxBy(brandTypes, name => getBrandPopularity(name.type, brands))?.type ??
        this.usualTypesByNoun.get(token) ??
        this.usualTypesByNoun.get(token.replace(/s$/, ''));
      return type ? [{ value: type, start, end: start + 1 }] : [];
    });
  }
}

/** These end many names and say nothing alone. */
const VAGUE_NOUNS = new Set(['set', 'kit', 'box', 'lot', 'system', 'light', 'collection', 'zip']);

function isMadeBy({ type, headNoun }: NameParts, brands: CatalogBrand[]): boolean {
  return (
    getBrandPopularity(type, brands) > 0 &&
    !VAGUE_NOUNS.has(headNoun) &&
    type.names.en.endsWith(headNoun)
  );
}

/** Returns 0 when none of `brands` makes `type`. */
function getBrandPopularity(type: CatalogType, brands: CatalogBrand[]): number {
  return Math.max(0, ...brands.map(brand => brand.positionsByType.get(type.id)?.popularity ?? 0));
}
