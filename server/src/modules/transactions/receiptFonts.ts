import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

interface ReceiptFont {
  name: string;
  content: Buffer;
  face: Font;
}

function loadFont(packageName: string, family: string, weight: string): ReceiptFont {
  const name = `${family}_${weight}`;
  const specifier = `@expo-google-fonts/${packageName}/${weight}/${name}.ttf`;
  const content = readFileSync(createRequire(import.meta.url).resolve(specifier));
  const face = create(content);
  if ('fonts' in face) throw new Error(`${specifier} must be a single font, got a collection`);
  return { name, content, face };
}

// The standard PDF fonts have no ₦ and no Yoruba or Igbo letters.
export const REGULAR_FONT = loadFont('nunito', 'Nunito', '500Medium');
export const BOLD_FONT = loadFont('nunito', 'Nunito', '800ExtraBold');
// Nunito lacks the Hausa Ƙ, the Kanuri Ǝ and the Yoruba Ǹ.
const FALLBACK_FONT = loadFont('noto-sans', 'NotoSans', '700Bold');
const ARABIC_FONT = loadFont('noto-sans-arabic', 'NotoSansArabic', '700Bold');

const EMOJI_PATTERN =
  /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200d|\ufe0f/gu;
const ARABIC_WORD_SPACE_PATTERN = /(?<=\p{scx=Arabic}) (?=\p{scx=Arabic})/gu;
const REPLACEMENT_CHARACTER = '\ufffd';

function hasGlyph(font: ReceiptFont, character: string): boolean {
  return font.face.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

function normalizeText(text: string): string {
  const singleLineText = text.normalize().replace(EMOJI_PATTERN, '').replace(/\s+/g, ' ').trim();
  // PDFKit orders words from left to right, but treats a run joined by no-break spaces as one word.
  return singleLineText.replace(ARABIC_WORD_SPACE_PATTERN, '\u00a0');
}

export function applyFont(document: PDFKit.PDFDocument, font: ReceiptFont): PDFKit.PDFDocument {
  return document.registerFont(font.name, font.content).font(font.name);
}

/** Drops emoji from userText and selects the first bold font that has every remaining character. */
export function toPrintableText(userText: string): { text: string; font: ReceiptFont } {
  const text = normalizeText(userText);
  const font = [BOLD_FONT, FALLBACK_FONT, ARABIC_FONT].find((candidate) =>
    [...text].every((character) => hasGlyph(candidate, character))
  );
  if (font) return { text, font };

  const printableCharacters = [...text].map((character) =>
    hasGlyph(FALLBACK_FONT, character) ? character : REPLACEMENT_CHARACTER
  );
  return { text: printableCharacters.join(''), font: FALLBACK_FONT };
}
