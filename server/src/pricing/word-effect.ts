import { clamp } from 'es-toolkit';
import { getCatalogLevel } from './catalog-prior';
import type { ItemDescription } from './item-description';
import { isExactProduct, type ResolvedItem } from './item-resolver';
import {
  type Coefficients,
  createFeature,
  type Effect,
  evaluateEffect,
  type Feature,
} from './linear-model';

/** A model's name already implies much of what words could add. */
const EXACT_PRODUCT_SCALE = 0.6;
/** Beyond this many words, each counts for less, because long titles repeat themselves. */
const FULL_VALUE_WORD_COUNT = 5;
const WORD_DAMPING_EXPONENT = 0.3;
/** The word count of a fully detailed title. */
const DETAILED_WORD_COUNT = 8;
const TYPICAL_TYPE_PRICE = 20;
const MAX_WORD_EFFECT = Math.log(10);

export function getWordEffect(item: ResolvedItem, { words, packSize }: ItemDescription): Effect {
  const { category, group, id: typeId, usedPrice, flags } = item.type;
  const scale = isExactProduct(item) ? EXACT_PRODUCT_SCALE : 1;
  const value = scale * Math.min(FULL_VALUE_WORD_COUNT / words.length, 1) ** WORD_DAMPING_EXPONENT;
  // A long name for a book or a film is no sign of a carefully described item.
  const detail = flags.includes('titled')
    ? 0
    : scale * Math.min(words.length / DETAILED_WORD_COUNT, 1);

  const features: Feature[] = [
    createFeature('detail', 'all', 'all', detail),
    createFeature('detail', category, 'all', detail),
    createFeature('detail', category, group, detail),
    // The more that the words say, the less the type's own price matters.
    createFeature(
      'detail',
      'typePrice',
      getCatalogLevel(item),
      detail * Math.log(usedPrice / TYPICAL_TYPE_PRICE),
    ),
  ];
  words.forEach((word, index) => {
    features.push(
      createFeature('word', 'all', word, value),
      createFeature('categoryWord', category, word, value),
      createFeature('groupWord', group, word, value),
      createFeature('typeWord', typeId, word, value),
    );
    const nextWord = words[index + 1];
    if (nextWord) {
      features.push(createFeature('wordPair', word, nextWord, value));
    }
    if (item.brand) {
      features.push(createFeature('brandWord', item.brandKey, word, value));
    }
  });
  if (packSize > 1) {
    features.push(
      createFeature('pack', 'all', 'logSize', Math.log(packSize)),
      createFeature('pack', group, 'logSize', Math.log(packSize)),
    );
  }
  return { prior: 0, features };
}

export function evaluateWords(
  item: ResolvedItem,
  description: ItemDescription,
  coefficients: Coefficients,
): number {
  const fittedEffect = evaluateEffect(getWordEffect(item, description), coefficients);
  return clamp(fittedEffect, -MAX_WORD_EFFECT, MAX_WORD_EFFECT);
}
