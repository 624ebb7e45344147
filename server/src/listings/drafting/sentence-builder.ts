import type { Language, ListingRequest, ListingStyle } from '@tagworth/contract';
import type { ListingContent } from '../content/listing-content';
import { type DraftNode, joinNodes, type PhraseGroup } from '../draft';
import { MARKETPLACE_FORMATS, type MarketplaceFormat } from '../marketplace-formats';
import { WORDINGS } from '../wording';
import type { Alternatives, Template, Voice, Wording } from '../wording/wording';
import { formatPrice } from './format-price';
import { createItemName, type ItemName } from './item-name';
import { capitalizeFirstLetter } from './letter-case';
import { hasAllSlots, renderTemplate, type Slots } from './template';
import { VariantSelector } from './variant-selector';

export type DraftOptions = Pick<
  ListingRequest,
  'marketplace' | 'style' | 'language' | 'currency' | 'variant'
>;

const SENTENCE_END = /(?:[.!?…。！？~～]|\p{Emoji_Presentation}|\uFE0F)$/u;

/** Turns one language's templates into text about one item. */
export class SentenceBuilder {
  readonly language: Language;
  readonly style: ListingStyle;
  readonly wording: Wording;
  readonly voice: Voice;
  readonly format: MarketplaceFormat;
  readonly name: ItemName;
  /** For the whole quantity; empty when the listing states no price. */
  readonly priceText: string;

  private readonly selector: VariantSelector;
  private readonly commonSlots: Slots = {};

  constructor(
    readonly content: ListingContent,
    { marketplace, style, language, currency, variant }: DraftOptions,
  ) {
    this.language = language;
    this.style = style;
    this.wording = WORDINGS[language];
    this.voice = this.wording.voices[marketplace];
    this.format = MARKETPLACE_FORMATS[marketplace];
    this.name = createItemName(content, language, this.wording);
    this.selector = new VariantSelector(`${marketplace} ${this.name.fullName}`, variant);

    const { price, quantity } = content;
    const amount =
      price === null ? '' : formatPrice(price, currency, language, this.wording.grammar);
    const { setPrice, pairPrice = setPrice } = this.wording.names;
    this.priceText =
      amount && quantity > 1
        ? this.fillTemplate(quantity === 2 ? pairPrice : setPrice, { amount, count: `${quantity}` })
        : amount;
    this.commonSlots = {
      name: this.name.fullName,
      noun: this.name.canFollowArticle ? this.name.fullName : '',
      price: this.priceText,
      amount: quantity === 1 ? amount : '',
      ...this.getUsageSlots(),
    };
  }

  fillTemplate(template: Template, slots: Slots = {}): string {
    const { name, wording } = this;
    return renderTemplate(template, { ...this.commonSlots, ...slots }, name.noun, wording.grammar);
  }

  selectOption<Option>(options: Option[]): Option | undefined {
    return this.selector.selectOption(options);
  }

  /** Returns '' when every alternative needs a slot that has no value. */
  selectPhrase(alternatives: Alternatives, slots: Slots = {}): string {
    const allSlots = { ...this.commonSlots, ...slots };
    const usableTemplates = alternatives.filter(template => hasAllSlots(template, allSlots));
    return this.fillTemplate(this.selectOption(usableTemplates) ?? '', slots);
  }

  selectSentence(alternatives: Alternatives, slots: Slots = {}): string {
    return this.finishSentence(this.selectPhrase(alternatives, slots));
  }

  fillSentence(template: Template, slots: Slots = {}): string {
    return this.finishSentence(this.fillTemplate(template, slots));
  }

  /** Adds the capital and the final period, where they are missing. */
  finishSentence(text: string): string {
    const ending = !text || SENTENCE_END.test(text) ? '' : this.wording.punctuation.sentenceEnd;
    return this.capitalizeText(text) + ending;
  }

  /** Leaves a leading brand, model or price as it is written: "adidas", "kr 450". */
  capitalizeText(text: string): string {
    const verbatimTexts = [this.content.brand, this.content.model, this.priceText];
    return verbatimTexts.some(verbatimText => verbatimText && text.startsWith(verbatimText))
      ? text
      : capitalizeFirstLetter(text, this.language);
  }

  /** Returns '' when `value` is empty. */
  labelValue(label: string, value: string): string {
    return value && label + this.wording.punctuation.labelSeparator + value;
  }

  joinSentences(sentences: DraftNode[]): PhraseGroup {
    return joinNodes(this.wording.punctuation.sentenceSeparator, sentences);
  }

  private getUsageSlots(): Slots {
    const { usage, flaws, damage, fault, operation } = this.content;
    // A defect suggests that even a new item has been tried.
    const isUnused = usage !== 'displayed' && !flaws && !damage && !fault;
    return {
      unused: isUnused ? this.fillTemplate(this.wording.unused[usage]) : '',
      works: this.fillTemplate(this.wording.operations?.[operation ?? 'works'] ?? ''),
    };
  }
}
