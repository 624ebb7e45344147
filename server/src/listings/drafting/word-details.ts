import type { FactKey } from '@tagworth/contract';
import type { Detail, TextDetailKind } from '../content/listing-content';
import { RANKS } from '../draft';
import { containsWords } from '../text-matching';
import type { Alternatives, DetailWording } from '../wording/wording';
import { lowercaseFirstLetter } from './letter-case';
import type { SentenceBuilder } from './sentence-builder';
import { BASE_FORM, renderTemplate } from './template';

/** One fact in every form that a style can use. A form that would not read correctly is empty. */
export interface WordedDetail {
  factKey: FactKey;
  rank: number;
  /** The item's name already states it. */
  isInName: boolean;
  label: string;
  value: string;
  /** The value as it reads inside a sentence. */
  inlineValue: string;
  /** For a title. */
  keyword: string;
  brief: string;
  clause: string;
  /** Never empty: the fallback for the other forms. */
  sentence: string;
}

type TextDetail = Extract<Detail, { source: 'text' }>;
type Forms = Omit<WordedDetail, 'factKey' | 'rank' | 'isInName'>;

const COMMON_NOUN_KINDS: TextDetailKind[] = ['color', 'material', 'medium', 'included', 'edition'];
/** Facts that a name can contain. A size is not one: "Air Jordan 11" is not a size 11. */
const NAMEABLE_FACTS: FactKey[] = ['color', 'material', 'storage', 'edition', 'year'];
const MEASUREMENT =
  /\d ?(["”″']|(?:[mc]?[ml]|oz|in|inch|inches|ft|lbs?|kg|g|qt|zoll|person)\b|インチ|인치|英寸)/i;
const MAX_KEYWORD_LENGTH = 26;

function createForms(
  builder: SentenceBuilder,
  { label, brief = '', clause = '' }: DetailWording,
  value: string,
  inlineValue: string,
): Forms {
  return {
    label,
    value,
    inlineValue,
    keyword: inlineValue,
    brief: inlineValue && builder.fillTemplate(brief, { value: inlineValue }),
    clause: inlineValue && builder.fillTemplate(clause, { value: inlineValue }),
    sentence: builder.finishSentence(builder.labelValue(label, value)),
  };
}

/** Sellers often repeat the field's name: "Size 10". */
function removeLeadingLabel(text: string, label: string): string {
  const hasLabel = text.toLowerCase().startsWith(label.toLowerCase());
  return (hasLabel && /^[ :：]+(.+)/.exec(text.slice(label.length))?.[1]) || text;
}

function getKeyword(detail: TextDetail, forms: Forms, builder: SentenceBuilder): string {
  if (detail.factKey === 'size' && (detail.kind === 'size' || !MEASUREMENT.test(forms.value))) {
    const { brief = '' } =
      builder.wording.details[detail.kind === 'frameSize' ? 'size' : detail.kind];
    return forms.inlineValue && builder.fillTemplate(brief, { value: forms.inlineValue });
  }
  if (detail.factKey === 'year' && /^\d{2,4}s$/.test(forms.value)) {
    return forms.value;
  }
  // "3rd" or "Deluxe" means nothing without its label.
  return detail.kind === 'edition' && !forms.value.includes(' ') ? '' : forms.inlineValue;
}

function createTextForms(builder: SentenceBuilder, detail: TextDetail): Forms {
  const { language, wording, content } = builder;
  const detailWording = wording.details[detail.kind];
  const value = removeLeadingLabel(detail.text, detailWording.label);
  const isCommonNoun = COMMON_NOUN_KINDS.includes(detail.kind) && !detail.startsWithBrand;
  const casedValue = isCommonNoun ? lowercaseFirstLetter(value, language, wording.grammar) : value;
  const inlineValue = detail.isPhrase ? casedValue : '';
  const forms = createForms(builder, detailWording, value, inlineValue);

  // "One size", "54cm frame" and "First edition" label themselves.
  if (detailWording.label.split(' ').some(word => word.length > 3 && containsWords(value, word))) {
    const sentence = builder.finishSentence(value);
    const brief = detail.kind === 'included' ? '' : inlineValue;
    return { ...forms, inlineValue: '', keyword: inlineValue, brief, clause: '', sentence };
  }
  // Beside a metal, the material is a stone or a trim, not what the item is made of.
  const isPartMaterial =
    detail.kind === 'material' &&
    (wording.grammar.partPattern?.test(value) ||
      content.details.some(({ source }) => source === 'metal'));
  const keyword = getKeyword(detail, forms, builder);
  return {
    ...forms,
    keyword,
    brief: detail.kind === 'objectSize' ? keyword : forms.brief,
    clause: isPartMaterial ? '' : forms.clause,
  };
}

function createDetailForms(builder: SentenceBuilder, detail: Detail): Forms {
  const { colors, details, grammar, metals, statuses } = builder.wording;
  switch (detail.source) {
    case 'text':
      return createTextForms(builder, detail);
    case 'color': {
      const value = renderTemplate(colors[detail.color], {}, BASE_FORM, grammar);
      const adjective = detail.isPhrase ? builder.fillTemplate(colors[detail.color]) : '';
      return createForms(builder, details.color, value, adjective);
    }
    case 'metal':
      return createForms(builder, details.metal, metals[detail.metal], metals[detail.metal]);
    case 'status': {
      const status = statuses[detail.status];
      const value = builder.fillTemplate(status.value);
      const forms = createForms(builder, status, value, value);
      return { ...forms, keyword: forms.brief };
    }
  }
}

export function wordDetails(builder: SentenceBuilder): WordedDetail[] {
  const { fullName, factKeys } = builder.name;
  return builder.content.details.map((detail, index) => {
    const { factKey } = detail;
    const forms = createDetailForms(builder, detail);
    return {
      ...forms,
      factKey,
      rank: detail.isEssential ? RANKS.essentialFact : RANKS.fact + index,
      keyword: forms.keyword.length <= MAX_KEYWORD_LENGTH ? forms.keyword : '',
      isInName:
        factKeys.includes(factKey) ||
        (NAMEABLE_FACTS.includes(factKey) && containsWords(fullName, forms.value)),
    };
  });
}

/** The sentence for a detail that has no inline form. `includedTemplates` word a list of accessories. */
export function getDetailSentence(
  builder: SentenceBuilder,
  detail: WordedDetail,
  includedTemplates: Alternatives,
): string {
  if (detail.factKey !== 'included') {
    return detail.sentence;
  }
  if (builder.wording.grammar.statementPattern.test(detail.value)) {
    return builder.finishSentence(detail.value);
  }
  return (
    builder.selectSentence(includedTemplates, { value: detail.inlineValue }) || detail.sentence
  );
}
