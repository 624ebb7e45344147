/** Text that is left out when the field is too short. A lower `rank` is kept first. */
export interface OptionalPhrase {
  text: string;
  rank: number;
  /** Tried when `text` does not fit. */
  shortText?: string;
}

/** Text that is required unless the fitted title contains all of `titleTexts`. */
export interface TitleDependentPhrase {
  text: string;
  titleTexts: string[];
}

export interface PhraseGroup {
  children: DraftNode[];
  separator: string;
  /** Applied to the joined text, such as to end a sentence. */
  finishText?: (text: string) => string;
}

/** A string is required text. Empty nodes produce no separator. */
export type DraftNode = string | OptionalPhrase | TitleDependentPhrase | PhraseGroup;

/** A listing that is worded but not yet fitted to a marketplace's limits. */
export interface ListingDraft {
  title: DraftNode;
  description: DraftNode;
  /** Most useful first. */
  tags: string[];
}

export const RANKS = {
  warning: 0,
  essentialFact: 10,
  typeName: 20,
  /** The index of the fact is added. */
  fact: 30,
  terms: 60,
  conditionKeyword: 70,
  synonym: 80,
  closing: 90,
};

export function joinNodes(separator: string, children: DraftNode[]): PhraseGroup {
  return { separator, children };
}
