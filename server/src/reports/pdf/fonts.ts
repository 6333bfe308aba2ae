import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

// Shaping would turn a typed "->" into an arrow, and takes most of the time of laying out long notes.
const NO_SHAPING = { calt: false, ccmp: false, kern: false, mark: false, mkmk: false };

function openInter(weight: string): Font {
  const file = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
  const font = create(readFileSync(createRequire(import.meta.url).resolve(file))) as Font;
  // pdfkit's own option for features turns off its cache of words, so they are set on the font.
  const layout = font.layout.bind(font);
  font.layout = (text: string) => layout(text, { ...NO_SHAPING });
  return font;
}

export const FONTS = { regular: openInter('400Regular'), bold: openInter('600SemiBold') };

const NO_GLYPH = '□';

const canDraw = (text: string): boolean =>
  [...text].every((character) => FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));

function drawable(character: string): string {
  if (canDraw(character)) return character;
  // Inter has no ŉ, but has its two parts.
  const parts = character.normalize('NFKC');
  return canDraw(parts) ? parts : NO_GLYPH;
}

/** Text as the font can draw it: accents joined to their letters, and a box for an emoji or the like. */
export const printable = (text: string): string =>
  text
    .replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n')
    .replaceAll('\t', ' ')
    .replace(/(?!\n)[\p{Cc}\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]/gu, '')
    .normalize('NFC')
    .replace(/[^\n -~]/gu, drawable);
