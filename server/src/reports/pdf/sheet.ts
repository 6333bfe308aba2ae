import { buffer } from 'node:stream/consumers';
import { PALETTE } from '@jobcard/domain';
import PDFDocument from 'pdfkit';
import { errors } from '../../http/errors';
import { pacer } from '../pace';
import { FONTS, printable } from './fonts';

const A4 = { width: 595.28, height: 841.89 };
export const MARGIN = 42;
export const CONTENT_WIDTH = A4.width - 2 * MARGIN;
const BOTTOM = A4.height - 56;
const BODY_SIZE = 9.5;
const LEADING = 1.4;
const GUTTER = 10;
/** A card of 5,000 ordinary lines fits. Text that is mostly line breaks could otherwise fill thousands. */
const MAX_PAGES = 200;

export interface TextStyle {
  size?: number;
  bold?: boolean;
  colour?: string;
  align?: 'right';
}

export interface Cell extends TextStyle {
  text: string;
  /** Includes half a gutter on each side that has a neighbour. */
  width: number;
}

export interface RowStyle {
  left?: number;
  /** Above and below the text. */
  padding?: number;
  /** At the row's two ends. */
  inset?: number;
  fill?: string;
  ruled?: boolean;
}

/** A row whose text has been broken into lines. */
export interface Row extends RowStyle {
  columns: { style: TextStyle; x: number; width: number; lines: string[] }[];
  lineCount: number;
  lineHeight: number;
  height: number;
}

/**
 * A4 pages, filled from the top with rows of text. It wraps text itself, because pdfkit takes
 * minutes over one very long word, cannot pause, and cannot carry a table's row over a page.
 */
export class Sheet {
  readonly doc: PDFKit.PDFDocument;
  y = MARGIN;
  /** Drawn again at the top of each new page. */
  runningHead: Row | null = null;
  private readonly pause = pacer();

  constructor(info: PDFKit.DocumentInfo) {
    this.doc = new PDFDocument({
      size: 'A4',
      margin: 0,
      bufferPages: true,
      // An empty name stops pdfkit from loading Helvetica.
      font: '',
      // It keeps every different word, which can come to most of a gigabyte.
      fontLayoutCache: false,
      lang: 'en-ZA',
      info,
    });
    // pdfkit takes an opened font, which its published types leave out.
    for (const [name, font] of Object.entries(FONTS)) this.doc.registerFont(name, font as unknown as Buffer);
  }

  async measure(cells: Cell[], style: RowStyle = {}): Promise<Row> {
    const { left = MARGIN, padding = 0, inset = 0 } = style;
    const columns: Row['columns'] = [];
    let edge = left;
    for (const [index, cell] of cells.entries()) {
      const before = index === 0 ? inset : GUTTER / 2;
      const width = cell.width - before - (index === cells.length - 1 ? inset : GUTTER / 2);
      columns.push({ style: cell, x: edge + before, width, lines: await this.wrap(cell, width) });
      edge += cell.width;
    }
    const lineCount = Math.max(...columns.map((column) => column.lines.length));
    const lineHeight = Math.max(...cells.map((cell) => cell.size ?? BODY_SIZE)) * LEADING;
    return { ...style, columns, lineCount, lineHeight, height: lineCount * lineHeight + 2 * padding };
  }

  /** Starts a new page unless this much fits on the present one. */
  async reserve(height: number): Promise<void> {
    if (this.y + height <= BOTTOM) return;
    if (this.doc.bufferedPageRange().count === MAX_PAGES)
      throw errors.tooLarge(`This card is too long to print: a PDF has at most ${MAX_PAGES} pages.`);
    this.doc.addPage();
    this.y = MARGIN;
    if (this.runningHead) await this.draw(this.runningHead);
  }

  /** A short row stays on one page, and a long one runs over. */
  async draw(row: Row): Promise<void> {
    const { left = MARGIN, padding = 0, lineHeight } = row;
    const width = MARGIN + CONTENT_WIDTH - left;
    await this.reserve(Math.min(row.lineCount, 6) * lineHeight + 2 * padding);
    if (row.fill) this.doc.rect(left, this.y, width, row.height).fill(row.fill);
    this.y += padding;
    for (let index = 0; index < row.lineCount; index++) {
      await this.reserve(lineHeight);
      this.drawLine(row, index, this.y);
      this.y += lineHeight;
      await this.pause();
    }
    this.y += padding;
    if (row.ruled) this.doc.rect(left, this.y - 0.5, width, 0.5).fill(PALETTE.hairline);
  }

  async row(cells: Cell[], style?: RowStyle): Promise<void> {
    await this.draw(await this.measure(cells, style));
  }

  paragraph(text: string, style: TextStyle = {}): Promise<void> {
    return this.row([{ ...style, text, width: CONTENT_WIDTH }]);
  }

  /** Draws a second column from `top`, beside what was drawn last, and carries on below the longer of the two. */
  async beside(top: number, drawColumn: () => Promise<void>): Promise<void> {
    const { y: foot, doc } = this;
    const { page } = doc;
    this.y = top;
    await drawColumn();
    if (doc.page === page) this.y = Math.max(this.y, foot);
  }

  /** Draws one line of a row at a fixed height, without moving down the page. */
  drawLine(row: Row, index: number, top: number): void {
    for (const { style, x, width, lines } of row.columns) {
      const line = lines[index];
      if (!line) continue;
      const indent = style.align === 'right' ? width - this.widthOf(line, style) : 0;
      this.use(style)
        .fillColor(style.colour ?? PALETTE.text)
        .text(line, x + indent, top + row.lineHeight * 0.76, { lineBreak: false, baseline: 'alphabetic' });
    }
  }

  async finish(footer: (page: number, pages: number) => Cell[]): Promise<Buffer> {
    const { count } = this.doc.bufferedPageRange();
    for (let page = 1; page <= count; page++) {
      this.doc.switchToPage(page - 1);
      this.drawLine(await this.measure(footer(page, count)), 0, BOTTOM + 18);
    }
    this.doc.end();
    return buffer(this.doc);
  }

  private use({ bold, size = BODY_SIZE }: TextStyle): PDFKit.PDFDocument {
    return this.doc.font(bold ? 'bold' : 'regular').fontSize(size);
  }

  private widthOf(text: string, style: TextStyle): number {
    return this.use(style).widthOfString(text);
  }

  private async wrap(cell: Cell, width: number): Promise<string[]> {
    const lines: string[] = [];
    const space = this.widthOf(' ', cell);
    for (const paragraph of printable(cell.text).trim().split('\n')) {
      let line = '';
      let used = 0;
      for (const word of paragraph.match(/[^ ]+ ?| /g) ?? []) {
        // A word that is wider than the column breaks between any two letters.
        const whole = word.length <= 200 && this.widthOf(word, cell) - space <= width;
        for (const piece of whole ? [word] : word) {
          const advance = this.widthOf(piece, cell);
          if (line && used + advance - (piece.endsWith(' ') ? space : 0) > width) {
            lines.push(line.trimEnd());
            [line, used] = ['', 0];
          }
          line += piece;
          used += advance;
        }
        await this.pause();
      }
      lines.push(line.trimEnd());
    }
    return lines;
  }
}
