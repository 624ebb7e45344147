// A concept merges wordings that are each too rare to fit. The `#` keeps it apart from real words.

const CONCEPT_PATTERNS = Object.entries({
  '#infant':
    /\b(infants?|newborn|toddlers?|td|[2-5]t|\d{1,2}c|\d{1,2} ?(months?|mos?)|baby (boy|girl)s?)\b/,
  '#child': /\b(kids?|boys?|girls?|youth|child|childrens?|gs|\dy|y(xs|s|m|l|xl))\b/,
  '#signed': /\b(signed|autograph(ed)?|signature|coa)\b/,
  '#graded': /\b(psa|bgs|cgc|sgc|pcgs|ngc|graded)\b/,
  '#antique': /\b(antique|1[789]th|1[78]\d\ds?|victorian|edwardian|georgian)\b/,
  '#midCentury': /\b(mcm|mid ?century|danish modern|eames era)\b/,
  '#hardwood': /\b(mahogany|walnut|teak|rosewood|oak|burl|ebony)\b/,
  '#handmade': /\bhand ?(made|crafted|carved|knotted|woven|forged|blown|stitched)\b/,
  '#imitation': /\b(faux|replica|repro(duction)?|inspired|simulated|imitation|artificial)\b/,
  '#small': /\b(mini|miniature|tiny|dollhouse|sample|travel size)\b/,
  '#large': /\b(huge|massive|giant|monumental|life size|jumbo)\b/,
  '#damaged':
    /\b(damaged?|flaws?|flawed|chip(ped|s)?|crack(ed|s)?|stains?|holes|as is|read|untested)\b/,
  '#collaboration': /[a-z]{3} x [a-z]{3}|\bcollab/,
  '#styleCode': /\b([a-z]{2}\d{4}|\d{6,7}) ?\d{3}\b/,
});

const WEIGHT_PATTERN = /\b(\d{1,4})(?: \d{1,2})? ?(?:g|grams?)\b/;

/** Takes a text's tokens, joined by single spaces. */
export function listConcepts(text: string, isSoldByWeight: boolean): string[] {
  const concepts = CONCEPT_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(
    ([name]) => name,
  );
  const weightGrams = isSoldByWeight && Number(WEIGHT_PATTERN.exec(text)?.[1]);
  return weightGrams ? [...concepts, `#${2 ** Math.floor(Math.log2(weightGrams))}grams`] : concepts;
}

/** Merges a word's spellings, and the years of a decade. */
export function normalizeWord(word: string): string {
  if (/^1[89]\d\ds?$/.test(word)) {
    return `${word.slice(0, 3)}0s`;
  }
  if (/^[2-9]0s$/.test(word)) {
    return `19${word}`;
  }
  return word === 'vtg' ? 'vintage' : word.replace(/(?<=[a-z]{2}[a-rt-z])s$/, '');
}
