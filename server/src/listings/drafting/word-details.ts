import type { FactKey } from '@tagworth/contract';
import type { Detail, TextDetailKind } from '../content/listing-content';
import { type OptionalPhrase, RANKS } from '../draft';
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
  const { value, inlineValue, brief } = forms;
  switch (detail.kind) {
    case 'size':
    case 'shoeSize':
      return brief;
    case 'objectSize':
    case 'caseSize':
    case 'screenSize':
      return MEASUREMENT.test(value) ? inlineValue : brief;
    case 'frameSize':
      return (
        inlineValue && builder.fillTemplate(builder.wording.details.size.brief ?? '', { value })
      );
    case 'year':
      return /^\d{2,4}s$/.test(value) ? value : inlineValue;
    default:
      return inlineValue;
  }
}

function createTextForms(builder: SentenceBuilder, detail: TextDetail): Forms {
  const { language, wording, content } = builder;
  const detailWording = wording.details[detail.kind] ?? wording.details.size;
  const value = removeLeadingLabel(detail.text, detailWording.label);
  // "One size", "54cm frame" and "First edition" need no label.
  const containsLabel = detailWording.label
    .split(' ')
    .some(word => word.length > 3 && containsWords(value, word));
  const isName = detail.startsWithBrand || /^\S+ \p{Lu}\p{Ll}/u.test(value);
  const isCommonNoun = (containsLabel || COMMON_NOUN_KINDS.includes(detail.kind)) && !isName;
  const casedValue = isCommonNoun ? lowercaseFirstLetter(value, language, wording.grammar) : value;
  const inlineValue = detail.isPhrase ? casedValue : '';
  const forms = createForms(builder, detailWording, value, inlineValue);

  if (containsLabel) {
    const sentence = builder.finishSentence(value);
    const brief = detail.kind === 'included' ? '' : inlineValue;
    return { ...forms, inlineValue: '', keyword: inlineValue, brief, clause: '', sentence };
  }
  if (detail.kind === 'edition') {
    // "2nd" and "Deluxe" need the word "edition". "UK pressing" does not.
    const brief = /^(\S+|.*(ary|'s|’s))$/.test(value) ? forms.brief : inlineValue;
    return {
      ...forms,
      keyword: brief,
      brief,
      sentence: builder.finishSentence(brief) || forms.sentence,
    };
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
  const { colors, details, grammar, labels, metals, statuses } = builder.wording;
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
      const status = statuses[detail.status] ?? statuses.works;
      const value = builder.fillTemplate(status.value);
      const forms = createForms(builder, { label: labels.condition, ...status }, value, value);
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

/** Whether an `included` fact is a statement ("No charger"), which needs no label. */
export function isStatement({ wording }: SentenceBuilder, detail: WordedDetail): boolean {
  return detail.factKey === 'included' && wording.grammar.statementPattern.test(detail.value);
}

/** For a detail that has no inline form. `includedTemplates` word a list of accessories. */
export function wordDetailSentence(
  builder: SentenceBuilder,
  detail: WordedDetail,
  includedTemplates: Alternatives,
): OptionalPhrase {
  const { factKey, value, inlineValue, sentence, rank } = detail;
  if (isStatement(builder, detail)) {
    return { text: builder.finishSentence(value), rank };
  }
  const templates = factKey === 'included' ? includedTemplates : [];
  return { text: builder.selectSentence(templates, { value: inlineValue }) || sentence, rank };
}
