import type { FactKey } from '@tagworth/contract';
import type { Detail, TextDetailKind } from '../content/listing-content';
import { RANKS } from '../draft';
import { containsWords } from '../text-matching';
import type { DetailWording } from '../wording/wording';
import { SHORT_PHRASE } from './name-facts';
import { lowercaseFirstLetter } from './letter-case';
import type { SentenceBuilder } from './sentence-builder';
import { renderBaseForm } from './template';

interface DetailForms {
  /** Empty for a fact that has no row in a table of item specifics. */
  label: string;
  value: string;
  /** For a title. Empty when the value would not read correctly there. */
  keyword: string;
  /** Follows the item's name. Empty when the value would not read correctly there. */
  phrase: string;
  /** States the fact by itself. */
  sentence: string;
}

/** One fact in every form that a style can use. */
export interface WordedDetail extends DetailForms {
  factKey: FactKey;
  rank: number;
  /** The item's name already states it. */
  isInName: boolean;
}

type TextDetail = Extract<Detail, { source: 'text' }>;

const COMMON_NOUN_FACTS: FactKey[] = ['color', 'material', 'measurements', 'included', 'edition'];
/** Facts that a name can contain. A size is not one: "Air Jordan 11" is not a size 11. */
const NAMEABLE_FACTS: FactKey[] = ['color', 'material', 'storage', 'edition', 'year'];
const MEASUREMENT =
  /\d ?(["”″']|(?:[mc]?[ml]|oz|in|inch|inches|ft|lbs?|kg|g|qt|zoll|person)\b|インチ|인치|英寸)/i;
/** "32 in high", which "measures" cannot precede. */
const ADJECTIVE_MEASUREMENT = /^\d[^,]* (tall|high|long|wide|hoch|hoog)$/;
const MAX_KEYWORD_LENGTH = 26;

/** `inlineValue` is the value as it reads inside a sentence, or '' when it must follow its label. */
function createForms(
  builder: SentenceBuilder,
  { label, phrase = '', sentence = phrase }: DetailWording,
  value: string,
  inlineValue: string,
): DetailForms {
  const fillTemplate = (template: string) =>
    inlineValue && builder.fillTemplate(template, { value: inlineValue });
  return {
    label,
    value,
    keyword: inlineValue,
    phrase: fillTemplate(phrase),
    sentence: builder.finishSentence(
      fillTemplate(sentence) || builder.labelValue(label, inlineValue || value),
    ),
  };
}

/** Sellers often repeat the field's name: "Size 10". */
function removeLeadingLabel(text: string, label: string): string {
  const hasLabel = text.toLowerCase().startsWith(label.toLowerCase());
  return (hasLabel && /^[ :：]+(.+)/.exec(text.slice(label.length))?.[1]) || text;
}

/** Whether the value says what it is, and so needs no wording around it. */
function isSelfDescribing(kind: TextDetailKind, value: string, label: string): boolean {
  switch (kind) {
    case 'measurements':
    case 'dimensions':
      return /^\p{L}{3}/u.test(value) || ADJECTIVE_MEASUREMENT.test(value);
    case 'objectSize':
      return MEASUREMENT.test(value);
    case 'edition':
      return /\S \S*(?<!ary|'s)$/.test(value);
    case 'material':
      return /%|,/.test(value);
    default:
      return label.split(' ').some(word => word.length > 3 && containsWords(value, word));
  }
}

function getKeyword(builder: SentenceBuilder, kind: TextDetailKind, forms: DetailForms): string {
  const { content, wording } = builder;
  const { value, keyword, phrase } = forms;
  switch (kind) {
    case 'size':
    case 'shoeSize':
    case 'objectSize':
    case 'frameSize':
    case 'edition':
      return phrase;
    case 'caseSize':
    case 'screenSize':
      return MEASUREMENT.test(value) ? keyword : phrase;
    case 'measurements':
    case 'dimensions':
      return /^\d/.test(value) && !ADJECTIVE_MEASUREMENT.test(value) ? keyword : '';
    case 'material':
      if (!phrase || !SHORT_PHRASE.test(value)) {
        return '';
      }
      return wording.names.order.includes('material') ? phrase : keyword;
    case 'year':
    case 'decade':
    case 'publicationYear':
      // A recent year reads like a model number, except on a collectible.
      return content.isVintage || content.type.category === 'collectibles_art' ? keyword : '';
    default:
      return keyword;
  }
}

function createTextForms(builder: SentenceBuilder, detail: TextDetail): DetailForms {
  const { language, wording } = builder;
  const { details, grammar } = wording;
  const detailWording =
    details[detail.kind] ?? (detail.kind === 'decade' ? details.year : details.size);
  const { label } = detailWording;
  const value = removeLeadingLabel(detail.text, label);

  if (detail.kind === 'included' && grammar.statementPattern.test(value)) {
    const sentence = builder.finishSentence(value);
    return { label: '', value, keyword: '', phrase: '', sentence };
  }
  const describesItself = isSelfDescribing(detail.kind, value, label);
  const isName = detail.startsWithBrand || /^\S+ \p{Lu}\p{Ll}/u.test(value);
  const isCommonNoun = (describesItself || COMMON_NOUN_FACTS.includes(detail.factKey)) && !isName;
  const casedValue = isCommonNoun ? lowercaseFirstLetter(value, language, grammar) : value;
  const inlineValue =
    (detail.kind === 'included' && grammar.addArticle?.(casedValue)) || casedValue;
  const forms = createForms(
    builder,
    describesItself
      ? {
          label,
          phrase: '{value}',
          sentence: ADJECTIVE_MEASUREMENT.test(value) ? grammar.adjectiveSentence : undefined,
        }
      : detailWording,
    value,
    detail.isPhrase ? inlineValue : '',
  );
  if (detail.factKey === 'size' && grammar.reorderSize) {
    forms.phrase = grammar.reorderSize(forms.phrase);
  }
  return { ...forms, keyword: getKeyword(builder, detail.kind, forms) };
}

function createDetailForms(builder: SentenceBuilder, detail: Detail): DetailForms {
  const { colors, details, grammar, statuses } = builder.wording;
  switch (detail.source) {
    case 'text':
      return createTextForms(builder, detail);
    case 'color': {
      const value = renderBaseForm(colors[detail.color], grammar);
      if (detail.isMetallic) {
        return {
          ...createForms(builder, details.metallicColor ?? details.color, value, value),
          keyword: '',
        };
      }
      const forms = createForms(builder, details.color, value, value);
      const agreesInTitle = grammar.baseFormIndex === undefined;
      return agreesInTitle
        ? { ...forms, keyword: builder.fillTemplate(colors[detail.color]) }
        : forms;
    }
    case 'metal': {
      const metal = builder.fillTemplate(builder.wording.metals[detail.metal]);
      const forms = createForms(builder, details.metal ?? { label: '' }, metal, metal);
      return { ...forms, keyword: builder.name.parts.metal };
    }
    case 'status': {
      const status = statuses[detail.status];
      const forms = createForms(builder, status, status.value, status.value);
      return { ...forms, keyword: forms.phrase };
    }
  }
}

export function wordDetails(builder: SentenceBuilder): WordedDetail[] {
  const { parts, factKeys } = builder.name;
  return builder.content.details.map((detail, index) => {
    const { factKey } = detail;
    const forms = createDetailForms(builder, detail);
    const fitsTitle =
      builder.format.titleFacts.includes(factKey) && forms.keyword.length <= MAX_KEYWORD_LENGTH;
    return {
      ...forms,
      factKey,
      rank: detail.isEssential ? RANKS.essentialFact : RANKS.fact + index,
      keyword: fitsTitle ? forms.keyword : '',
      isInName:
        factKeys.includes(factKey) ||
        (NAMEABLE_FACTS.includes(factKey) &&
          containsWords(`${parts.model} ${parts.type}`, forms.value)),
    };
  });
}
