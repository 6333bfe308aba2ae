import { formatDayNumeric } from '@jobcard/domain';
import { money, plainText, type Layout } from './layout';

export const generic: Layout = {
  // prettier-ignore
  columns: [
    'Job number', 'Date', 'Client', 'Account code', 'Technician', 'SKU', 'Description', 'Quantity', 'Unit',
    'Unit price', 'Amount', 'VAT', 'Total',
  ],
  csvOptions: { bom: true, escape_formulas: true },
  records: ({ number, date, client, technician, items }) => {
    const job = [number, formatDayNumeric(date), client.name, client.accountCode, technician].map(plainText);
    return items.map((item) => [
      ...job,
      plainText(item.sku),
      plainText(item.name),
      item.quantity,
      plainText(item.unit),
      money(item.unitPriceCents),
      money(item.amountCents),
      money(item.vatCents),
      money(item.amountCents + item.vatCents),
    ]);
  },
};
