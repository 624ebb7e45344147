import { Font } from '@react-pdf/renderer';
import type { Language } from '@tagworth/contract';

/** Package names by font family, in fallback order: the large CJK fonts load last. */
const FONT_PACKAGES = {
  Figtree: 'figtree',
  NotoSans: 'noto-sans',
  NotoEmoji: 'noto-emoji',
  NotoSansArabic: 'noto-sans-arabic',
  NotoSansHebrew: 'noto-sans-hebrew',
  NotoSansThai: 'noto-sans-thai',
  NotoSansJP: 'noto-sans-jp',
  NotoSansKR: 'noto-sans-kr',
  NotoSansSC: 'noto-sans-sc',
};
type FontFamily = keyof typeof FONT_PACKAGES;

/** Japanese, Korean and Chinese draw the same code points differently. */
const LANGUAGE_FAMILIES: Partial<Record<Language, FontFamily>> = {
  ja: 'NotoSansJP',
  ko: 'NotoSansKR',
  zh: 'NotoSansSC',
};

const WEIGHT_NAMES = { 400: '400Regular', 700: '700Bold' };
const MAX_UNBROKEN_WORD_LENGTH = 22;
const IDEOGRAPH = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;
const graphemeSegmenter = new Intl.Segmenter();

export function registerFonts(): void {
  for (const [family, packageName] of Object.entries(FONT_PACKAGES)) {
    const fonts = Object.entries(WEIGHT_NAMES).map(([weight, name]) => ({
      src: require.resolve(`@expo-google-fonts/${packageName}/${name}/${family}_${name}.ttf`),
      fontWeight: Number(weight),
    }));
    Font.register({ family, fonts });
  }

  // The default applies English hyphenation to every language, and to model numbers.
  Font.registerHyphenationCallback((word, splitByDefault) => {
    if (IDEOGRAPH.test(word)) {
      return splitByDefault(word);
    }
    const parts =
      word.length > MAX_UNBROKEN_WORD_LENGTH
        ? Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment)
        : [word];
    return parts.map(part => ({ string: part, hyphen: null }));
  });
}

export interface FontSelection {
  families: string[];
  /** The characters that no font has a glyph for. */
  missingCharacters: string[];
}

/** Loads fonts in fallback order until they cover `text`, so that a Latin report loads no CJK font. */
export async function selectFonts(text: string, language: Language): Promise<FontSelection> {
  const preferredFamilies = ['Figtree', LANGUAGE_FAMILIES[language] ?? 'NotoSans'];
  const families: string[] = [];
  let missingCharacters = [...new Set(text)];

  for (const fontFamily of new Set([...preferredFamilies, ...Object.keys(FONT_PACKAGES)])) {
    if (missingCharacters.length === 0) {
      break;
    }
    const font = Font.getFont({ fontFamily });
    await font.load();
    const uncoveredCharacters = missingCharacters.filter(
      character => !font.data?.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    );
    if (uncoveredCharacters.length < missingCharacters.length) {
      families.push(fontFamily);
    }
    missingCharacters = uncoveredCharacters;
  }
  return { families, missingCharacters };
}
