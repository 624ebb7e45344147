import { type Category, type Condition, MAX_QUANTITY } from '@tagworth/contract';
import type { Catalog } from '../../catalog/catalog';
import type { CatalogBrand, CatalogModel, CatalogType } from '../../catalog/catalog-entries';
import type { ItemIdentity } from '../../identification/identification';
import type { CatalogMentionFinder, CatalogMentions } from './catalog-mentions';
import { findCompanion } from './find-companion';
import { findExclusionCause, type TitleExclusionCause } from './find-exclusion-cause';
import { ImpliedTypeFinder } from './implied-types';
import { getSpanLength, isInsideLongerSpan, type Mention, type Span } from './phrase-index';
import { filterMentions, listMakerMentions, tokenizeTitle } from './prepare-title';
import { inferBrandType, selectBrandMention } from './select-brand';
import {
  findModelCode,
  getMentionedModelName,
  isModelTheSubject,
  selectModelMention,
} from './select-model';
import { selectTypeMention } from './select-type';
import { parseCondition, parseTypeId, parseUnitCount } from './title-facts';

/** A title, with the columns that its source may add. */
export interface TitleInput {
  title: string;
  brand?: string;
  model?: string;
  category?: Category | null;
}

export interface TitleMatch extends ItemIdentity {
  /** The stated unit count of a set, or of a lot of one product; otherwise 1. */
  quantity: number;
  /** The condition that the title states. */
  condition: Condition | undefined;
  /** Why the title's price is no evidence for one whole, working item; null when it is. */
  exclusionCause: TitleExclusionCause | null;
}

interface TitleSubject {
  type: CatalogType;
  brand?: CatalogBrand;
  modelMention?: Mention<CatalogModel>;
  exclusionCause?: TitleExclusionCause | null;
}

/** A brand that is also an ordinary word counts alone only this near the start of a title. */
const MAX_COMMON_WORD_BRAND_INDEX = 2;

/** Determines which catalog type, brand and model a listing's title offers. */
export class TitleMatcher {
  private readonly impliedTypeFinder: ImpliedTypeFinder;

  constructor(
    private readonly catalog: Catalog,
    private readonly mentionFinder: CatalogMentionFinder,
  ) {
    this.impliedTypeFinder = new ImpliedTypeFinder(catalog);
  }

  /** Returns null when the title names no item that the catalog knows. */
  matchTitle({ title, brand = '', model = '', category = null }: TitleInput): TitleMatch | null {
    const tokens = tokenizeTitle(title, brand);
    const mentions = filterMentions(this.mentionFinder.findMentions(tokens));
    const subject = this.findSubject(mentions, category);
    if (!subject) {
      return null;
    }

    const text = tokens.join(' ');
    const { type, modelMention } = subject;
    const brandName = subject.brand?.name ?? brand;
    const unlistedModel = type.flags.includes('titled')
      ? title.trim()
      : model || (brandName && findModelCode(tokens)?.toUpperCase()) || '';
    const isLotOfOneProduct =
      modelMention && /\blot of\b/.test(text) && !modelMention.value.flags.includes('product_line');
    const isCounted = type.questions.includes('quantity') || isLotOfOneProduct;
    return {
      itemType: type.id,
      brand: brandName,
      model: modelMention ? getMentionedModelName(modelMention, tokens) : unlistedModel,
      quantity: isCounted ? Math.min(parseUnitCount(text), MAX_QUANTITY) : 1,
      condition: parseCondition(text),
      exclusionCause: subject.exclusionCause ?? findExclusionCause(mentions, type, modelMention),
    };
  }

  private findSubject(mentions: CatalogMentions, category: Category | null): TitleSubject | null {
    const subject =
      this.findNamedSubject(mentions, category) ?? this.inferSubject(mentions, category);
    // A bookseller's title names only the work, whose nouns are not what is for sale.
    const namesOnlyWork = category === 'books_media' && subject?.type.category !== category;
    return namesOnlyWork ? { type: this.catalog.getType('other_books_media') } : subject;
  }

  /** Finds the item by a model's name or a type's. */
  private findNamedSubject(
    mentions: CatalogMentions,
    category: Category | null,
  ): TitleSubject | null {
    const namedType = selectTypeMention(mentions, category);
    const modelMention = selectModelMention(
      mentions.models.filter(mention => isModelTheSubject(mention, namedType, mentions, category)),
      namedType?.value,
    );
    if (modelMention) {
      const { type, brand } = modelMention.value;
      return this.applyCompanion(mentions, { type, brand, modelMention }, modelMention);
    }

    const brandMentions = listMakerMentions(mentions);
    const typeMention = this.refineTypeMention(namedType, mentions, category);
    if (!typeMention) {
      return null;
    }
    const type = typeMention.value;
    const brand = selectBrandMention(this.catalog, brandMentions, type)?.value;
    // "Nike shoes" are sneakers, and a "Suhr Arch Top" in a source of guitars is no garment.
    const contradictsSource =
      category !== null && type.category !== category && !brand?.positionsByType.has(type.id);
    if (brand && (type.id === 'other_shoes' || contradictsSource)) {
      const brandType = inferBrandType(this.catalog, brand, contradictsSource ? category : 'shoes');
      return { type: brandType ?? type, brand };
    }
    return this.applyCompanion(mentions, { type, brand }, typeMention);
  }

  /** Falls back on an implied type, or lets the brand decide what a noun means: "Garmin watch". */
  private refineTypeMention(
    namedType: Mention<CatalogType> | undefined,
    mentions: CatalogMentions,
    category: Category | null,
  ): Mention<CatalogType> | undefined {
    const brands = listMakerMentions(mentions).map(mention => mention.value);
    const isMadeByBrand = ({ value: type }: Mention<CatalogType>) =>
      brands.some(brand => brand.positionsByType.has(type.id));
    if (
      namedType &&
      (getSpanLength(namedType) > 1 || brands.length === 0 || isMadeByBrand(namedType))
    ) {
      return namedType;
    }

    const longerNames = [...mentions.brands, ...mentions.nonTypePhrases];
    const types = this.impliedTypeFinder
      .findMentions(mentions.tokens, brands)
      .filter(mention => !isInsideLongerSpan(mention, longerNames))
      .filter(mention => category === null || mention.value.category === category);
    return namedType
      ? (types.find(mention => mention.start === namedType.start && isMadeByBrand(mention)) ??
          namedType)
      : selectTypeMention({ ...mentions, types }, category);
  }

  private applyCompanion(
    mentions: CatalogMentions,
    product: TitleSubject,
    span: Span,
  ): TitleSubject {
    const { type, brand, modelMention } = product;
    const price =
      modelMention?.value.usedPrice ??
      type.usedPrice * (brand?.positionsByType.get(type.id)?.usedFactor ?? 1);
    const companion = findCompanion(mentions, type, span, price);
    return companion
      ? { type: this.catalog.getType(companion.typeId), exclusionCause: companion.cause }
      : product;
  }

  /** Guesses the item of a title that names no type or model, from its wording or its brand. */
  private inferSubject(mentions: CatalogMentions, category: Category | null): TitleSubject | null {
    const brand = listMakerMentions(mentions).find(
      ({ value, start }) => !value.isCommonWord || start <= MAX_COMMON_WORD_BRAND_INDEX,
    )?.value;
    const wordingType = this.catalog.findType(parseTypeId(mentions.tokens.join(' ')) ?? '');
    const brandType =
      brand && inferBrandType(this.catalog, brand, category ?? wordingType?.category ?? null);
    // A fashion brand makes every garment, so the generic type is the safest guess.
    const type =
      brandType?.category === 'clothing' && wordingType ? wordingType : (brandType ?? wordingType);
    if (!type) {
      return null;
    }
    return {
      type,
      brand: brandType && brand,
      exclusionCause: type.category === category ? null : 'type_unclear',
    };
  }
}
