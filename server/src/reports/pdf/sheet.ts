import { buffer } from 'node:stream/consumers';
import { PALETTE } from '@jobcard/domain';
import PDFDocument from 'pdfkit';
import { errors } from '../../http/errors';
import { pacer } from '../pace';
import { FONTS } from './fonts';
import { BODY_SIZE, weightOf, widthOf, wrap, type TextStyle } from './text';

const A4 = { width: 595.28, height: 841.89 };
export const MARGIN = 42;
export const CONTENT_WIDTH = A4.width - 2 * MARGIN;
const BOTTOM = A4.height - 56;
const LEADING = 1.4;
const GUTTER = 10;
/** A card of 5,000 lines fits. Text that is mostly line breaks could otherwise fill many thousands. */
const MAX_PAGES = 500;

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

type Paint = (doc: PDFKit.PDFDocument) => unknown;

/** Paints one line of a row at a fixed height. */
export const lineOf =
  (row: Row, index: number, top: number): Paint =>
  (doc) => {
    for (const { style, x, width, lines } of row.columns) {
      const line = lines[index];
      if (!line) continue;
      const indent = style.align === 'right' ? width - widthOf(line, style) : 0;
      doc
        .font(weightOf(style), style.size ?? BODY_SIZE)
        .fillColor(style.colour ?? PALETTE.text)
        .text(line, x + indent, top + row.lineHeight * 0.76, { lineBreak: false, baseline: 'alphabetic' });
    }
  };

function openDocument(info: PDFKit.DocumentInfo): PDFKit.PDFDocument {
  const doc = new PDFDocument({
    autoFirstPage: false,
    // An empty name stops pdfkit from loading Helvetica.
    font: '',
    // It keeps every different word, which can come to most of a gigabyte.
    fontLayoutCache: false,
    lang: 'en-ZA',
    info,
  });
  // pdfkit takes an opened font, which its published types leave out.
  for (const [name, { font }] of Object.entries(FONTS)) doc.registerFont(name, font as unknown as Buffer);
  return doc;
}

/**
 * A4 pages, filled from the top with rows of text. It wraps text itself, because pdfkit takes
 * minutes over one very long word, cannot pause, and cannot carry a table's row over a page.
 * All pages are laid out before any is painted, so that too many are refused cheaply.
 */
export class Sheet {
  y = MARGIN;
  /** Drawn again at the top of each new page. */
  runningHead: Row | null = null;
  private readonly pages: Paint[][] = [[]];
  private readonly pause = pacer();

  /** Adds to the present page. It runs later, so it must not read `y`. */
  paint(paint: Paint): void {
    this.pages.at(-1)?.push(paint);
  }

  async measure(cells: Cell[], style: RowStyle = {}): Promise<Row> {
    const { left = MARGIN, padding = 0, inset = 0 } = style;
    const columns: Row['columns'] = [];
    let edge = left;
    for (const [index, cell] of cells.entries()) {
      const before = index === 0 ? inset : GUTTER / 2;
      const width = cell.width - before - (index === cells.length - 1 ? inset : GUTTER / 2);
      columns.push({ style: cell, x: edge + before, width, lines: wrap(cell, width) });
      edge += cell.width;
    }
    const lineCount = Math.max(...columns.map((column) => column.lines.length));
    const lineHeight = Math.max(...cells.map((cell) => cell.size ?? BODY_SIZE)) * LEADING;
    return { ...style, columns, lineCount, lineHeight, height: lineCount * lineHeight + 2 * padding };
  }

  /** Starts a new page unless this much fits on the present one. */
  async reserve(height: number): Promise<void> {
    if (this.y + height <= BOTTOM) return;
    if (this.pages.length === MAX_PAGES)
      throw errors.tooLarge(`This card is too long to print: a PDF has at most ${MAX_PAGES} pages.`);
    this.pages.push([]);
    this.y = MARGIN;
    if (this.runningHead) await this.draw(this.runningHead);
  }

  /** A short row stays on one page, and a long one runs over. */
  async draw(row: Row): Promise<void> {
    const { left = MARGIN, padding = 0, lineHeight } = row;
    const band = (top: number, height: number, colour: string): void =>
      this.paint((doc) => doc.rect(left, top, MARGIN + CONTENT_WIDTH - left, height).fill(colour));
    await this.reserve(Math.min(row.lineCount, 6) * lineHeight + 2 * padding);
    if (row.fill) band(this.y, row.height, row.fill);
    this.y += padding;
    for (let index = 0; index < row.lineCount; index++) {
      await this.reserve(lineHeight);
      this.paint(lineOf(row, index, this.y));
      this.y += lineHeight;
      await this.pause();
    }
    this.y += padding;
    if (row.ruled) band(this.y - 0.5, 0.5, PALETTE.hairline);
  }

  async row(cells: Cell[], style?: RowStyle): Promise<void> {
    await this.draw(await this.measure(cells, style));
  }

  paragraph(text: string, style: TextStyle = {}): Promise<void> {
    return this.row([{ ...style, text, width: CONTENT_WIDTH }]);
  }

  /** Draws a second column from `top`, beside what was drawn last, and carries on below the longer of the two. */
  async beside(top: number, drawColumn: () => Promise<void>): Promise<void> {
    const [foot, pageCount] = [this.y, this.pages.length];
    this.y = top;
    await drawColumn();
    if (this.pages.length === pageCount) this.y = Math.max(this.y, foot);
  }

  async finish(info: PDFKit.DocumentInfo, footer: (page: number, pages: number) => Cell[]): Promise<Buffer> {
    const doc = openDocument(info);
    for (const [index, paints] of this.pages.entries()) {
      const foot = await this.measure(footer(index + 1, this.pages.length));
      doc.addPage({ size: 'A4', margin: 0 });
      for (const paint of [...paints, lineOf(foot, 0, BOTTOM + 18)]) {
        paint(doc);
        await this.pause();
      }
    }
    doc.end();
    return buffer(doc);
  }
}
