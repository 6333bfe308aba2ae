import { createHash } from 'node:crypto';
import {
  datesOf,
  importedText,
  money,
  namedColumns,
  UNNAMED_CLIENT,
  UNNAMED_ITEM,
  type Layout,
} from './layout';

// prettier-ignore
const COLUMNS = [
  '*InvoiceNo', '*Customer', '*InvoiceDate', '*DueDate', 'Terms', 'Location', 'Memo',
  'Item(Product/Service)', 'ItemDescription', 'ItemQuantity', 'ItemRate', '*ItemAmount', '*ItemTaxCode',
  'ItemTaxAmount', 'Service Date',
] as const;

const NAME_LENGTH = 100;

/**
 * A name for QuickBooks' lists of customers and items, where a colon would mean parent and child.
 * QuickBooks matches by name, so one that is cut ends in a mark made from all of it, and stays distinct.
 */
function listName(fullName: string, blank: string): string {
  const name = importedText(fullName.replace(/ *: +/g, ' - ').replaceAll(':', '-')) || blank;
  if (name.length <= NAME_LENGTH) return name;
  const mark = ` ~${createHash('sha256').update(fullName).digest('hex').slice(0, 8)}`;
  const start = name.slice(0, NAME_LENGTH - mark.length).replace(/\p{Surrogate}$/u, '');
  return start.trimEnd() + mark;
}

export const quickbooks: Layout = {
  limit: { lines: 1_000, invoices: 100 },
  ...namedColumns(COLUMNS, (invoice, settings) => {
    const [date, due] = datesOf(invoice, settings);
    // A customer's name cannot hold a double quote either.
    const client = listName(importedText(invoice.client.name).replaceAll('"', "'"), UNNAMED_CLIENT);
    return invoice.items.map((item) => {
      const name = importedText(item.name) || UNNAMED_ITEM;
      return {
        '*InvoiceNo': invoice.number,
        '*Customer': client,
        '*InvoiceDate': date,
        '*DueDate': due,
        'Item(Product/Service)': listName(name, UNNAMED_ITEM),
        ItemDescription: name,
        ItemQuantity: item.quantity,
        ItemRate: money(item.unitPriceCents),
        '*ItemAmount': money(item.amountCents),
        '*ItemTaxCode': invoice.vatRate === 0 ? 'No VAT' : settings.taxCode,
        ItemTaxAmount: money(item.vatCents),
        'Service Date': date,
      };
    });
  }),
};
