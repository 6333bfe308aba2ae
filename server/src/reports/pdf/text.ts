import { FONTS, printable } from './fonts';

export const BODY_SIZE = 9.5;

export interface TextStyle {
  size?: number;
  bold?: boolean;
  colour?: string;
  align?: 'right';
}

export const weightOf = ({ bold }: TextStyle): keyof typeof FONTS => (bold ? 'bold' : 'regular');

export const widthOf = (text: string, style: TextStyle): number =>
  FONTS[weightOf(style)].widthOf(text) * (style.size ?? BODY_SIZE);

export function wrap(cell: TextStyle & { text: string }, width: number): string[] {
  const lines: string[] = [];
  const space = widthOf(' ', cell);
  for (const paragraph of printable(cell.text).trim().split('\n')) {
    let line = '';
    let used = 0;
    for (const word of paragraph.match(/[^ ]+ ?| /g) ?? []) {
      // A word that is wider than the column breaks between any two letters.
      const whole = word.length <= 200 && widthOf(word, cell) - space <= width;
      for (const piece of whole ? [word] : word) {
        const advance = widthOf(piece, cell);
        if (line && used + advance - (piece.endsWith(' ') ? space : 0) > width) {
          lines.push(line.trimEnd());
          [line, used] = ['', 0];
        }
        line += piece;
        used += advance;
      }
    }
    lines.push(line.trimEnd());
  }
  return lines;
}
