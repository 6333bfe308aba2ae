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
  '*ContactName', 'EmailAddress', 'POAddressLine1', 'POAddressLine2', 'POAddressLine3', 'POAddressLine4',
  'POCity', 'PORegion', 'POPostalCode', 'POCountry', '*InvoiceNumber', 'Reference', '*InvoiceDate',
  '*DueDate', 'Total', 'InventoryItemCode', '*Description', '*Quantity', '*UnitAmount', 'Discount',
  '*AccountCode', '*TaxType', 'TaxAmount', 'TrackingName1', 'TrackingOption1', 'TrackingName2',
  'TrackingOption2', 'Currency', 'BrandingTheme',
] as const;

export const xero: Layout = {
  limit: { lines: 500 },
  // InventoryItemCode stays empty, because Xero creates an item for a code that it does not know.
  ...namedColumns(COLUMNS, (invoice, settings) => {
    const [date, due] = datesOf(invoice, settings);
    const client = importedText(invoice.client.name) || UNNAMED_CLIENT;
    return invoice.items.map((item) => ({
      '*ContactName': client,
      '*InvoiceNumber': invoice.number,
      '*InvoiceDate': date,
      '*DueDate': due,
      '*Description': importedText(item.name) || UNNAMED_ITEM,
      '*Quantity': item.quantity,
      '*UnitAmount': money(item.unitPriceCents),
      '*AccountCode': settings.salesAccount,
      '*TaxType': invoice.vatRate === 0 ? 'No VAT' : settings.taxCode,
      TaxAmount: money(item.vatCents),
    }));
  }),
};
