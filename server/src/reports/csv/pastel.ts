import { vatOnCents, type PackageSettings } from '@jobcard/domain';
import type { Item } from '../items';
import {
  datesOf,
  importedText,
  money,
  plainText,
  UNNAMED_ITEM,
  type Field,
  type Invoice,
  type Layout,
} from './layout';

const ADDRESS = { lines: 5, width: 30 };

// What taking off the accents leaves outside ASCII, where dropping it would change a word or a size.
const LOOKALIKES: Record<string, string> = {
  '×': 'x',
  '⁄': '/',
  '–': '-',
  '—': '-',
  '−': '-',
  ß: 'ss',
  æ: 'ae',
  Æ: 'AE',
  ø: 'o',
  Ø: 'O',
  μ: 'u',
};

/** Plain ASCII with no quote or apostrophe, cut to the field's length. */
function ascii(text: string | null, length: number): string {
  const letters = plainText(text)
    .replace(/(?<=\d)(?=[¼-¾⅐-⅞])/g, ' ')
    .normalize('NFKD')
    .replace(/[^ -~]|["']/gu, (character) => LOOKALIKES[character] ?? '');
  return importedText(letters.replace(/ +/g, ' ')).slice(0, length).trimEnd();
}

function addressLines(address: string): string[] {
  const wrapped = new RegExp(`\\S.{0,${ADDRESS.width - 1}}(?= |$)|\\S{${ADDRESS.width}}`, 'g');
  const lines = address
    .split(/[,\r\n]/)
    .flatMap((part) => ascii(part, Infinity).match(wrapped) ?? [])
    .map(importedText);
  return Array.from({ length: ADDRESS.lines }, (_, index) => lines[index] ?? '');
}

/** As dialled from South Africa, since a field may not start with +. */
const dialled = (phone: string | null): string => (phone ?? '').replace(/^\+27/, '0').replace(/^\+/, '00');

function header(invoice: Invoice, settings: PackageSettings): Field[] {
  const { client } = invoice;
  const [date, due] = datesOf(invoice, settings);
  const period = ((Number(invoice.date.slice(5, 7)) - settings.yearEndMonth + 11) % 12) + 1;
  // prettier-ignore
  return [
    'Header', '', ' ', ' ', client.accountCode ?? '', period, date, invoice.number, 'N', 0,
    '', '', '', ...addressLines(client.address),
    '', 0, due, ascii(dialled(client.phone), 16), '', ascii(client.contactName, 16), 1, '', '', 'N', ' ',
  ];
}

function detail(item: Item, vatRate: number, settings: PackageSettings): Field[] {
  const price = item.unitPriceCents;
  const taxType = vatRate === 0 ? 0 : Number(settings.taxCode);
  // prettier-ignore
  return [
    'Detail', 0, item.quantity, money(price), money(price + vatOnCents(price, vatRate)), ascii(item.unit, 4),
    taxType, 0, 0, settings.salesAccount, ascii(item.name, 40) || UNNAMED_ITEM, 6, '', '',
  ];
}

export const pastel: Layout = {
  columns: null,
  csvOptions: { quoted_string: true },
  records: (invoice, settings) => [
    header(invoice, settings),
    ...invoice.items.map((item) => detail(item, invoice.vatRate, settings)),
  ],
};
