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

export const quickbooks: Layout = {
  limit: { lines: 1_000, invoices: 100 },
  ...namedColumns(COLUMNS, (invoice, settings) => {
    const [date, due] = datesOf(invoice, settings);
    const client = importedText(invoice.client.name) || UNNAMED_CLIENT;
    return invoice.items.map((item) => {
      const name = importedText(item.name) || UNNAMED_ITEM;
      return {
        '*InvoiceNo': invoice.number,
        '*Customer': client,
        '*InvoiceDate': date,
        '*DueDate': due,
        'Item(Product/Service)': name,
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
