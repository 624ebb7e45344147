import { renderToBuffer } from '@react-pdf/renderer';
import QRCode from 'qrcode';
import type { ReportContent } from '../report-content';
import { registerFonts, selectFonts } from './pdf-fonts';
import { ReportDocument } from './report-document';

const EMOJI_MODIFIERS = /[\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}\p{Enclosing_Mark}]/gu;
const EMOJI_BEFORE_TEXT = /(\p{Regional_Indicator}{2}|(?![©®™])\p{Extended_Pictographic})(?=\S)/gu;

export interface PdfInput {
  content: ReportContent;
  /** JPEG file content. */
  photo: Uint8Array;
  verifyUrl: string;
}

registerFonts();

export async function renderReportPdf({ content, photo, verifyUrl }: PdfInput): Promise<Buffer> {
  const simplifiedContent = mapUserText(content, simplifyEmoji);
  const { families, missingCharacters } = await selectFonts(
    JSON.stringify([simplifiedContent, verifyUrl]),
    content.language,
  );
  const printableContent = mapUserText(simplifiedContent, text =>
    Array.from(text, character =>
      missingCharacters.includes(character) ? getAsciiSubstitute(character) : character,
    ).join(''),
  );
  return renderToBuffer(
    <ReportDocument
      content={printableContent}
      fontFamilies={families}
      photo={Buffer.from(photo)}
      qrCode={Buffer.from(await QRCode.toString(verifyUrl, { type: 'svg', margin: 0 }))}
      verifyUrl={verifyUrl}
    />,
  );
}

/** Applies `transform` to the strings that can hold text from a seller, a label or an import. */
function mapUserText(content: ReportContent, transform: (text: string) => string): ReportContent {
  const { itemName, editNotice, details, explanations } = content;
  return {
    ...content,
    itemName: transform(itemName),
    editNotice: editNotice && { ...editNotice, body: transform(editNotice.body) },
    details: details.map(detail => ({ ...detail, value: transform(detail.value) })),
    explanations: explanations.map(section => ({ ...section, body: transform(section.body) })),
  };
}

/**
 * react-pdf picks a font per code point, so joiners, skin tones and keycaps would print on their
 * own. It also skips font fallback for the text right after an emoji, unless a space intervenes.
 */
function simplifyEmoji(text: string): string {
  return text.replace(EMOJI_MODIFIERS, '').replace(EMOJI_BEFORE_TEXT, '$1 ');
}

/** Returns the plain form of a styled letter such as "𝐍", and a question mark otherwise. */
function getAsciiSubstitute(character: string): string {
  const plainForm = character.normalize('NFKC');
  return /^\p{ASCII}+$/u.test(plainForm) ? plainForm : '?';
}
