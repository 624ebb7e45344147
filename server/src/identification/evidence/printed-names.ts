import { maxBy } from 'es-toolkit';
import { groupBy } from '../../common/grouping';
import type { Catalog } from '../../catalog/catalog';
import type { CatalogBrand, CatalogModel } from '../../catalog/catalog-entries';
import { tokenizeText } from '../../catalog/normalize-text';
import { computeSigmoid } from '../../common/math';
import type { TextLine } from '../observation/photo-observation';
import { FuzzyNameIndex, type NameMatch } from './fuzzy-name-index';
import { findNextLine, joinLines, removeDuplicateLines } from './text-layout';

/** Stacked logos span up to three lines: THE / NORTH / FACE. */
const MAX_PHRASE_LINE_COUNT = 3;

/** One line, or a few consecutive ones. `line` is the first. */
export interface Phrase {
  line: TextLine;
  tokens: string[];
}

export interface PrintedName<Value> extends NameMatch<Value>, Phrase {
  /** The share of its phrase that the name fills: 1 for a logo, little for a word in a slogan. */
  coverage: number;
  isOrdinaryWord: boolean;
  /** Its phrase is three or more ordinary words: "Mind the gap". */
  isInSlogan: boolean;
  /** A rough probability that the match is no coincidence, before the item's type is known. */
  reliability: number;
}

export function listPhrases(lines: TextLine[]): Phrase[] {
  const uniqueLines = removeDuplicateLines(lines);
  const runs = lines.map(line => [line]);
  for (const line of uniqueLines) {
    const run = [line];
    let nextLine = findNextLine(line, uniqueLines);
    while (nextLine && run.length < MAX_PHRASE_LINE_COUNT) {
      run.push(nextLine);
      runs.push([...run]);
      nextLine = findNextLine(nextLine, uniqueLines);
    }
  }
  return runs.map(run => ({ line: run[0]!, tokens: tokenizeText(joinLines(run)) }));
}

/** Finds the catalog's brands and models in a photo's text. Each appears once, with its best match. */
export class PrintedNameFinder {
  private readonly brandIndex: FuzzyNameIndex<CatalogBrand>;
  private readonly modelIndex: FuzzyNameIndex<CatalogModel>;

  constructor(
    catalog: Catalog,
    private readonly ordinaryWords: ReadonlySet<string>,
  ) {
    this.brandIndex = createNameIndex(catalog.brands, ordinaryWords);
    this.modelIndex = createNameIndex(catalog.models, ordinaryWords);
  }

  findBrands(phrases: Phrase[]): PrintedName<CatalogBrand>[] {
    return this.findNames(this.brandIndex, phrases, brand => brand.isCommonWord);
  }

  findModels(phrases: Phrase[]): PrintedName<CatalogModel>[] {
    return this.findNames(
      this.modelIndex,
      phrases,
      model => !model.flags.includes('implies_brand'),
    );
  }

  private findNames<Value>(
    index: FuzzyNameIndex<Value>,
    phrases: Phrase[],
    isAmbiguous: (value: Value) => boolean,
  ): PrintedName<Value>[] {
    const names = phrases.flatMap(({ line, tokens }) =>
      index.findMatches(tokens).map(match => {
        const name = {
          ...match,
          line,
          tokens,
          isInSlogan:
            tokens.length >= 3 &&
            tokens.join('') !== match.key &&
            tokens.every(token => this.ordinaryWords.has(token)),
          coverage: Math.min(match.key.length / tokens.join('').length, 1),
          isOrdinaryWord:
            isAmbiguous(match.value) ||
            this.ordinaryWords.has(match.key) ||
            /^\d+$/.test(match.key),
        };
        return { ...name, reliability: estimateReliability(name) };
      }),
    );
    return [...groupBy(names, name => name.value).values()].map(selectBestMatch);
  }
}

/** An ordinary word that has a line to itself can still belong to a stacked slogan: MIND / THE / GAP. */
function selectBestMatch<Value>(matches: PrintedName<Value>[]): PrintedName<Value> {
  const best = maxBy(matches, name => name.reliability)!;
  const isInStackedSlogan =
    best.isOrdinaryWord && matches.some(name => name.isInSlogan && name.tokens.includes('the'));
  return { ...best, isInSlogan: best.isInSlogan || isInStackedSlogan };
}

function createNameIndex<Entry extends { name: string; aliases: string[] }>(
  entries: readonly Entry[],
  ordinaryWords: ReadonlySet<string>,
): FuzzyNameIndex<Entry> {
  const index = new FuzzyNameIndex<Entry>(ordinaryWords);
  for (const entry of entries) {
    [entry.name, ...entry.aliases].forEach(name => index.addName(name, entry));
  }
  return index;
}

/** Each matching character makes a coincidence less likely; each liberty in the match, more. */
function estimateReliability(name: Omit<PrintedName<unknown>, 'reliability'>): number {
  const penalty =
    2.5 * name.errorCount + 1.5 * Number(name.isEmbedded) + 3 * Number(name.isOrdinaryWord);
  return computeSigmoid(0.9 * name.key.length + 2 * name.coverage - penalty - 4.5);
}
