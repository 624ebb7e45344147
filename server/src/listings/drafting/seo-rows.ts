import { RANKS } from '../draft';
import { capitalizeFirstLetter, lowercaseFirstLetter } from './letter-case';
import { findSynonym } from './search-terms';
import type { SentenceBuilder } from './sentence-builder';
import { wordDamage } from './word-condition';
import type { WordedDetail } from './word-details';

/** One item specific. It is required when it has no `rank`, and left out when `value` is empty. */
export interface Row {
  label: string;
  value: string;
  rank?: number;
}

export function createIdentityRows(builder: SentenceBuilder): Row[] {
  const { content, language, wording } = builder;
  const { labels, grammar } = wording;
  const { type, brand, model, modelAbbreviation } = content;
  // A book has a title, a perfume a name and a coin a mint, not a model or a brand.
  if (content.namedBy === 'title' || ['cosmetics', 'coin_stamp'].includes(type.group)) {
    return [];
  }
  const synonym = findSynonym(builder);
  const typeName = grammar.typeNames?.[type.id] ?? type.names[language];

  return [
    { label: labels.brand, value: brand },
    { label: labels.model, value: model + (modelAbbreviation && ` (${modelAbbreviation})`) },
    {
      label: labels.type,
      value:
        content.hasGenericType || !builder.format.isSearchDriven
          ? ''
          : typeName + (synonym && ` / ${synonym}`),
    },
  ].map(row => ({ ...row, rank: RANKS.synonym }));
}

export function createDetailRow({ language, wording }: SentenceBuilder, detail: WordedDetail): Row {
  const value = capitalizeFirstLetter(detail.value, language);
  const [, amount = '', adjective = ''] = /^([\d.]+ ?\S*) (\w+)$/.exec(value) ?? [];
  const dimensionLabel =
    detail.factKey === 'measurements' && wording.grammar.measurementLabels?.get(adjective);
  if (dimensionLabel) {
    return { label: dimensionLabel, value: amount, rank: detail.rank };
  }
  // "Length 28 in" brings its own label.
  const [, label = detail.label, figure = value] =
    (detail.factKey === 'measurements' && /^(\p{L}[\p{L} ]{2,20}):? (\d[^,]*)$/u.exec(value)) || [];
  return { label, value: figure, rank: detail.rank };
}

export function createFlawRow(builder: SentenceBuilder): Row {
  const { content, language } = builder;
  const { grammar, labels, noFlaws, punctuation, seo } = builder.wording;
  // General wear qualifies the grade; it is not a defect of its own.
  const damage = content.damage === 'wear' ? '' : wordDamage(builder).name;
  let flaws = content.hasNoFlaws ? noFlaws.value : content.flaws;
  if (damage && flaws) {
    flaws = damage + punctuation.listSeparator + lowercaseFirstLetter(flaws, language, grammar);
  } else if (damage) {
    flaws = builder.fillTemplate(seo.seePhotos, { condition: damage });
  }
  return { label: labels.flaws, value: capitalizeFirstLetter(flaws, language) };
}
