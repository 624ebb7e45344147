import type { Marketplace } from '../enums';
import { LISTING_LIMITS } from './limits';

type TextRule = (text: string) => string;

const EMOJI =
  /(?![™©®])\p{Extended_Pictographic}|\p{Regional_Indicator}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D|\uFE0F|\u20E3/gu;
const ETSY_MAX_UPPERCASE_WORDS = 3;
const VINTED_MAX_UPPERCASE_RATIO = 0.29;

function removeEmoji(text: string): string {
  return text.replace(EMOJI, '');
}

/** "9½" becomes "9 1/2" and "m²" becomes "m2". Deleting the character would change the size. */
function expandNumberForms(text: string): string {
  return text.replace(/\p{No}/gu, character => {
    const digits = character.normalize('NFKC').replace('\u2044', '/');
    return digits.includes('/') ? ` ${digits}` : digits;
  });
}

/** Preserves the length: `toLowerCase` alone turns the Turkish "İ" into two UTF-16 units. */
function lowercaseText(text: string): string {
  return text.replace(/İ/g, 'i').toLowerCase();
}

function lowercaseAfterFirstLetter(word: string): string {
  return word.replace(
    /(\p{L})(.*)/u,
    (_, first: string, rest: string) => first + lowercaseText(rest),
  );
}

function removeEbaySymbols(title: string): string {
  return title.replace(/(?!°)\p{So}/gu, '');
}

function removeEtsySymbols(title: string): string {
  return title
    .replace(/[^\p{L}\p{Nd}\p{P}\p{Sm}\p{Zs}™©®]/gu, '')
    .replace(/[%:&+]/g, (symbol: string, index: number, text: string) =>
      // Etsy accepts each of these symbols once.
      text.indexOf(symbol) === index ? symbol : ' ',
    );
}

function limitUppercaseWords(title: string): string {
  let wordCount = 0;
  return title
    .split(' ')
    .map(word =>
      /^\p{P}*\p{Lu}{2}/u.test(word) && ++wordCount > ETSY_MAX_UPPERCASE_WORDS
        ? lowercaseAfterFirstLetter(word)
        : word,
    )
    .join(' ');
}

function hasTooManyCapitals(title: string): boolean {
  const uppercaseCount = title.match(/\p{Lu}/gu)?.length ?? 0;
  const letterCount = title.match(/\p{L}/gu)?.length ?? 0;
  return uppercaseCount > Math.max(1, letterCount * VINTED_MAX_UPPERCASE_RATIO);
}

// Ordered from the least visible change to the most: "LEGO" to "Lego", "Max" to "max", "XL" to "xl".
const LOWERCASE_STEPS: TextRule[] = [
  word => (/^\p{Lu}{4}/u.test(word) ? lowercaseAfterFirstLetter(word) : word),
  word => (/\p{Ll}/u.test(word) ? lowercaseText(word) : word),
  lowercaseText,
];

function limitUppercaseRatio(title: string): string {
  const words = title.split(' ');
  for (const lowercaseWord of LOWERCASE_STEPS) {
    for (const [index, word] of [...words.entries()].reverse()) {
      if (!hasTooManyCapitals(words.join(' '))) {
        return words.join(' ');
      }
      const newWord = lowercaseWord(word);
      words[index] = index === 0 && newWord !== word ? lowercaseAfterFirstLetter(word) : newWord;
    }
  }
  return words.join(' ');
}

const TITLE_RULES: Partial<Record<Marketplace, TextRule[]>> = {
  ebay: [expandNumberForms, removeEmoji, removeEbaySymbols],
  mercari: [removeEmoji],
  vinted: [limitUppercaseRatio],
  etsy: [expandNumberForms, removeEmoji, removeEtsySymbols, limitUppercaseWords],
};

const DESCRIPTION_RULES: Partial<Record<Marketplace, TextRule[]>> = {
  mercari: [removeEmoji],
};

function applyRules(text: string, rules: TextRule[] = []): string {
  return rules.reduce((result, rule) => rule(result), text.normalize('NFC'));
}

function collapseSpaces(text: string): string {
  return text.replace(/ {2,}/g, ' ').trim();
}

/** Removes or rewrites what the marketplace's title field refuses. Does not apply the length limit. */
export function sanitizeTitle(title: string, marketplace: Marketplace): string {
  return collapseSpaces(applyRules(title.replace(/[\r\n\t]/g, ' '), TITLE_RULES[marketplace]));
}

export function sanitizeDescription(description: string, marketplace: Marketplace): string {
  return applyRules(description, DESCRIPTION_RULES[marketplace]).trim();
}

/** Tags are stored without "#". A hashtag keeps letters and digits only. */
export function sanitizeTag(tag: string, marketplace: Marketplace): string {
  const text = applyRules(tag, [expandNumberForms]).replace(/’/g, "'");
  if (LISTING_LIMITS[marketplace].tagFormat !== 'keywords') {
    return text.replace(/[^\p{L}\p{Nd}]/gu, '');
  }
  const refusedCharacters = marketplace === 'etsy' ? /[^\p{L}\p{Nd}'-]/gu : /[^\p{L}\p{Nd}'&+.-]/gu;
  return collapseSpaces(text.replace(refusedCharacters, ' '));
}
