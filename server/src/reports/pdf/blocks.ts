import { PALETTE, readableInk, textOn, type Company } from '@jobcard/domain';
import type { Picture } from './pictures';
import { lineOf, MARGIN, type Cell, type Sheet } from './sheet';
import type { TextStyle } from './text';

/** A sheet, and the company whose colours it wears. */
export interface Pen {
  sheet: Sheet;
  company: Company;
}

export const MUTED: TextStyle = { colour: PALETTE.mutedText };
export const TABLE_ROW = { padding: 3.5, inset: 6, ruled: true };

/** `following` is the height of what must stay on the same page as the heading. */
export async function heading({ sheet, company }: Pen, text: string, following = 84): Promise<void> {
  sheet.y += 16;
  await sheet.reserve(20 + following);
  await sheet.paragraph(text, { size: 12, bold: true, colour: readableInk(company.primaryColor) });
  sheet.y += 3;
}

export type Column = Omit<Cell, 'text'> & { title: string };

export async function table({ sheet, company }: Pen, columns: Column[], rows: string[][]): Promise<void> {
  const fill = company.secondaryColor;
  const head = await sheet.measure(
    columns.map((column) => ({ ...column, text: column.title, size: 8.5, bold: true, colour: textOn(fill) })),
    { ...TABLE_ROW, ruled: false, fill },
  );
  await sheet.draw(head);
  sheet.runningHead = head;
  for (const row of rows) {
    await sheet.row(
      columns.map((column, index) => ({ ...column, text: row[index] ?? '' })),
      TABLE_ROW,
    );
  }
  sheet.runningHead = null;
}

/** A label and its value on each row. A fact with no value is left out. */
export async function facts(
  { sheet }: Pen,
  list: [label: string, value: string | null][],
  { left, width }: { left: number; width: number },
): Promise<void> {
  const labelWidth = 72;
  for (const [label, value] of list) {
    if (!value) continue;
    await sheet.row(
      [
        { ...MUTED, text: label, width: labelWidth },
        { text: value, width: width - labelWidth },
      ],
      { left, padding: 1 },
    );
  }
}

const ABSENCES = {
  awaited: 'awaited from the phone',
  unreadable: 'could not be shown',
};

/** A framed picture at the present height, or the reason why there is none. */
export async function frame(
  { sheet }: Pen,
  noun: string,
  picture: Picture,
  { left = MARGIN, width, height }: { left?: number; width: number; height: number },
): Promise<void> {
  const { y } = sheet;
  if (typeof picture === 'string') {
    sheet.paint((doc) => doc.rect(left, y, width, height).fill(PALETTE.ground));
    const text = `${noun} ${ABSENCES[picture]}`;
    sheet.paint(lineOf(await sheet.measure([{ ...MUTED, text, width }], { left, inset: 10 }), 0, y + 8));
  } else {
    sheet.paint((doc) =>
      doc.image(picture, left, y, { fit: [width, height], align: 'center', valign: 'center' }),
    );
  }
  sheet.paint((doc) => doc.rect(left, y, width, height).lineWidth(0.5).stroke(PALETTE.hairline));
}
