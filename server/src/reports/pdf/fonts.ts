import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font, type Glyph, type GlyphRun } from 'fontkit';

/**
 * One glyph for each character. Shaping would turn a typed "->" into an arrow, and even with its
 * features turned off it takes most of a long card's time.
 */
function unshapedRun(glyphs: Glyph[]): Pick<GlyphRun, 'glyphs' | 'positions' | 'advanceWidth'> {
  const positions = glyphs.map((glyph) => ({
    xAdvance: glyph.advanceWidth,
    yAdvance: 0,
    xOffset: 0,
    yOffset: 0,
  }));
  return {
    glyphs,
    positions,
    // pdfkit scales the positions in place before it reads this.
    get advanceWidth() {
      return positions.reduce((width, { xAdvance }) => width + xAdvance, 0);
    },
  };
}

interface Typeface {
  font: Font;
  /** At a size of 1. */
  widthOf(text: string): number;
}

function openInter(weight: string): Typeface {
  const file = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
  const font = create(readFileSync(createRequire(import.meta.url).resolve(file))) as Font;
  const glyphs = new Map<string, Glyph>();
  const glyphOf = (character: string): Glyph => {
    let glyph = glyphs.get(character);
    if (!glyph) glyphs.set(character, (glyph = font.glyphForCodePoint(character.codePointAt(0) ?? 0)));
    return glyph;
  };
  font.layout = (text: string) => unshapedRun([...text].map(glyphOf)) as GlyphRun;
  const widthOf = (text: string): number =>
    [...text].reduce((width, character) => width + glyphOf(character).advanceWidth, 0) / font.unitsPerEm;
  return { font, widthOf };
}

export const FONTS = { regular: openInter('400Regular'), bold: openInter('600SemiBold') };

const NO_GLYPH = '□';

const canDraw = (text: string): boolean =>
  [...text].every((character) => FONTS.regular.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));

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
