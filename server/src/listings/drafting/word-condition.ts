import type { ListingContent } from '../content/listing-content';
import { mentionsPhrase } from '../text-matching';
import type { ConditionWording, TextRule } from '../wording/wording';
import { lowercaseFirstLetter } from './letter-case';
import type { SentenceBuilder } from './sentence-builder';

export interface WordedCondition {
  /** The grade, with the defects that fit in the same sentence. */
  phrase: string;
  isGradeOnly: boolean;
  /** The other defects. */
  sentences: string[];
}

function isWorn({ condition }: ListingContent): boolean {
  return condition === 'fair' || condition === 'poor';
}

/** Several marketplaces have no grade below fair, so the first line must carry the defects. */
export function hasSevereDefect({ condition, fault }: ListingContent): boolean {
  return condition === 'poor' || fault !== null;
}

/** A fair or poor item with no flaw on record must still not read as merely used. */
export function hasUnexplainedWear(content: ListingContent): boolean {
  return isWorn(content) && !content.fault && !content.damage && !content.flaws;
}

/** "Good condition" would mislead for a faulty item, so its grade is stated as cosmetic. */
export function wordGrade(
  builder: SentenceBuilder,
  conditions: ConditionWording['conditions'],
): string {
  const { content, wording } = builder;
  return content.fault && !isWorn(content)
    ? builder.fillTemplate(
        wording.cosmeticConditions[content.condition === 'good' ? 'good' : 'like_new'],
      )
    : // Later alternatives can hedge ("overall"), which "no flaws" would contradict.
      builder.selectPhrase(
        conditions[content.condition].slice(0, content.hasNoFlaws ? 1 : undefined),
      );
}

/** The damage seen in the photo. Empty when there is none, or the seller's own words name it. */
export function wordDamage({ content, wording }: SentenceBuilder): {
  name: string;
  phrase: string;
} {
  const [name, phrase, ...synonyms] = content.damage ? wording.damages[content.damage] : ['', ''];
  // "Shelf wear" covers "visible wear".
  const keyword = content.damage === 'wear' ? name.replace(/.* (?=\S{4})/, '') : name;
  const isNamed = [keyword, ...synonyms].some(term => mentionsPhrase(content.flaws, term));
  return isNamed ? { name: '', phrase: '' } : { name, phrase };
}

/** Returns '' when no rule matches the seller's flaws. */
function applyFlawRules(builder: SentenceBuilder, rules: TextRule[] = []): string {
  const { content, language, wording } = builder;
  const [, template = ''] = rules.find(([pattern]) => pattern.test(content.flaws)) ?? [];
  const flaws = lowercaseFirstLetter(content.flaws, language, wording.grammar);
  return builder.fillTemplate(template, { flaws });
}

function wordFlawSentence(builder: SentenceBuilder): string {
  const { content, wording } = builder;
  // A single word, such as "zipper", is not recognizable as a flaw without the label.
  const isSingleWord = /^(\p{Script=Latin}+|\S{1,3})$/u.test(content.flaws);
  const clause = applyFlawRules(builder, wording.grammar.flawClauseRules);
  const labeledFlaws = builder.labelValue(wording.labels.flaws, content.flaws);
  return builder.finishSentence(clause || (isSingleWord ? labeledFlaws : content.flaws));
}

function wordAppearance(builder: SentenceBuilder, style: ConditionWording): WordedCondition {
  const { content } = builder;
  const { grammar, punctuation } = builder.wording;
  const { conjunction, contrastSeparator, listSeparator } = punctuation;
  const grade = wordGrade(builder, style.conditions);
  const damage = wordDamage(builder).phrase;
  // A second sentence ("Not very noticeable") must not come to cover the damage too.
  const canJoinList = !(damage && /[.!] \S/.test(content.flaws));
  const flawPhrase = canJoinList ? applyFlawRules(builder, grammar.flawPhraseRules) : '';
  // A flaw is no contrast to a fair or poor grade.
  const takesClause = !flawPhrase && !damage && !(contrastSeparator && isWorn(content));
  const flawClause = takesClause ? applyFlawRules(builder, grammar.flawClauseRules) : '';
  const defects = [damage, flawPhrase].filter(Boolean).join(conjunction);

  let phrase = grade;
  if (defects) {
    phrase = builder.fillTemplate(style.defects, { condition: grade, defects });
  } else if (flawClause) {
    phrase = grade + (contrastSeparator ?? listSeparator) + flawClause;
  } else if (content.hasNoFlaws) {
    phrase = builder.fillTemplate(builder.wording.noFlaws.phrase, { condition: grade });
  } else if (hasUnexplainedWear(content)) {
    phrase = builder.fillTemplate(style.seePhotos, { condition: grade });
  }
  return {
    phrase,
    isGradeOnly: !defects && !flawClause && !content.operation,
    sentences: flawPhrase || flawClause ? [] : [wordFlawSentence(builder)],
  };
}

export function wordCondition(builder: SentenceBuilder, style: ConditionWording): WordedCondition {
  const { content, wording } = builder;
  const appearance = wordAppearance(builder, style);
  if (!content.fault) {
    return appearance;
  }
  const fault = wording.faults[content.fault];
  if ('sentence' in fault) {
    return {
      ...appearance,
      sentences: [builder.fillSentence(fault.sentence), ...appearance.sentences],
    };
  }
  const { predicate } = wording.premium.withPronoun ?? wording.premium;
  const gradeSentence = builder.fillSentence(
    builder.style === 'premium' ? predicate : '{condition}',
    { condition: appearance.phrase },
  );
  return {
    phrase: builder.fillTemplate(fault.phrase),
    isGradeOnly: false,
    sentences: [gradeSentence, ...appearance.sentences],
  };
}

export function addWorking(
  builder: SentenceBuilder,
  { working }: Pick<ConditionWording, 'working'>,
  condition: string,
): string {
  return builder.content.operation ? builder.fillTemplate(working, { condition }) : condition;
}
