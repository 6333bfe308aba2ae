import { Readable } from 'node:stream';
import { billFor, DEFAULT_EXPORT_SETTINGS, EXPORT_FORMATS } from '@jobcard/domain';
import { sampleClient } from '@jobcard/domain/samples';
import { describe, expect, it } from 'vitest';
import { itemsOn } from '../items';
import { csvRows } from '../testing/readBack';
import { csvFiles } from './files';

function invoice({
  prices = [15_000],
  quantity = 2,
  hours = 0,
  vatRate = 0.15,
  name = 'Ball valve',
  ...rest
} = {}) {
  const end = new Date(hours * 3_600_000).toISOString();
  const bill = billFor(
    {
      rates: null,
      timeEntries: [{ userId: 'u', start: new Date(0).toISOString(), end, billable: true }],
      jobProducts: prices.map((unitPriceCents) => ({ productId: 'p', quantity, unitPriceCents })),
    },
    { hourlyRateCents: 45_000, vatRate },
  );
  return {
    number: 'JC-00042',
    date: '2027-01-06',
    client: sampleClient({ accountCode: 'SAM001' }),
    technician: 'Sample Technician',
    vatRate,
    items: itemsOn(bill, new Map([['p', { sku: 'BV-15', name, unit: 'each' }]])),
    ...rest,
  };
}

const filesOf = (format, invoices, settings = {}) =>
  Readable.from(csvFiles(invoices, format, { ...DEFAULT_EXPORT_SETTINGS[format], ...settings })).toArray();
const textOf = async (...given) => (await filesOf(...given))[0].toString();
const rowsOf = async (...given) => csvRows((await filesOf(...given))[0]);
const many = (count, items) =>
  Array.from({ length: count }, (_, index) =>
    invoice({ number: `JC-${index}`, prices: Array(items).fill(1) }),
  );
const lines = (...rows) => rows.map((row) => `${row}\r\n`).join('');

describe('each layout, byte for byte', () => {
  it('writes Xero', async () => {
    expect(await textOf('xero', [invoice({ hours: 2.5 })])).toBe(
      lines(
        '*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,POCity,PORegion,POPostalCode,POCountry,*InvoiceNumber,Reference,*InvoiceDate,*DueDate,Total,InventoryItemCode,*Description,*Quantity,*UnitAmount,Discount,*AccountCode,*TaxType,TaxAmount,TrackingName1,TrackingOption1,TrackingName2,TrackingOption2,Currency,BrandingTheme',
        'Sample Client,,,,,,,,,,JC-00042,,06/01/2027,05/02/2027,,,Labour,2.5,450.00,,200,Standard Rate Sales,168.75,,,,,,',
        'Sample Client,,,,,,,,,,JC-00042,,06/01/2027,05/02/2027,,,Ball valve,2,150.00,,200,Standard Rate Sales,45.00,,,,,,',
      ),
    );
  });

  it('writes QuickBooks Online', async () => {
    expect(await textOf('quickbooks', [invoice({ hours: 2.5 })], { dueDays: 0 })).toBe(
      lines(
        '*InvoiceNo,*Customer,*InvoiceDate,*DueDate,Terms,Location,Memo,Item(Product/Service),ItemDescription,ItemQuantity,ItemRate,*ItemAmount,*ItemTaxCode,ItemTaxAmount,Service Date',
        'JC-00042,Sample Client,06/01/2027,06/01/2027,,,,Labour,Labour,2.5,450.00,1125.00,Standard,168.75,06/01/2027',
        'JC-00042,Sample Client,06/01/2027,06/01/2027,,,,Ball valve,Ball valve,2,150.00,300.00,Standard,45.00,06/01/2027',
      ),
    );
  });

  it('writes Pastel, with 29 fields in a Header and 14 in a Detail', async () => {
    const client = sampleClient({
      accountCode: 'SAM001',
      address: '1 Sample Street\nSample Park, 7700',
      phone: '+27821234567',
      contactName: 'Sample Contact',
    });
    const invoices = [invoice({ hours: 2.5, client })];
    expect(await textOf('pastel', invoices)).toBe(
      lines(
        '"Header",""," "," ","SAM001",11,"06/01/2027","JC-00042","N",0,"","","","1 Sample Street","Sample Park","7700","","","",0,"05/02/2027","0821234567","","Sample Contact",1,"","","N"," "',
        '"Detail",0,2.5,450.00,517.50,"h",15,0,0,"1000000","Labour",6,"",""',
        '"Detail",0,2,150.00,172.50,"each",15,0,0,"1000000","Ball valve",6,"",""',
      ),
    );
    expect((await rowsOf('pastel', invoices)).map((row) => row.length)).toEqual([29, 14, 14]);
  });

  it('writes the spreadsheet, with one BOM', async () => {
    const row =
      'JC-00042,06/01/2027,Sample Client,SAM001,Sample Technician,BV-15,Ball valve,2,each,150.00,300.00,45.00,345.00';
    expect(await textOf('generic', [invoice(), invoice()])).toBe(
      lines(
        '\ufeffJob number,Date,Client,Account code,Technician,SKU,Description,Quantity,Unit,Unit price,Amount,VAT,Total',
        row,
        row,
      ),
    );
  });
});

describe('VAT', () => {
  it("is shared over the lines so that they add up to the job's figure", async () => {
    const rows = await rowsOf('xero', [invoice({ prices: [2_506, 2_561, 2_563], quantity: 1 })]);
    expect(rows.slice(1).map((row) => row[22])).toEqual(['3.76', '3.84', '3.85']);
  });

  it.each([
    ['xero', 21, 'No VAT'],
    ['quickbooks', 12, 'No VAT'],
    ['pastel', 6, '0'],
  ])('has the code for none in %s at 0%%', async (format, column, code) => {
    expect((await rowsOf(format, [invoice({ vatRate: 0 })]))[1][column]).toBe(code);
  });
});

describe("a package's limit on a file", () => {
  it.each([
    ['xero', many(500, 1), [500, 2]],
    ['xero', many(3, 200), [401, 201]],
    ['quickbooks', many(201, 1), [101, 101, 2]],
    ['quickbooks', many(4, 333), [1_000, 334]],
    ['pastel', many(600, 1), [1_200]],
    ['generic', many(1_200, 1), [1_201]],
  ])('splits %s between invoices (%#)', async (format, invoices, lineCounts) => {
    expect((await filesOf(format, invoices)).map((file) => csvRows(file).length)).toEqual(lineCounts);
  });

  it.each(EXPORT_FORMATS)('writes nothing in %s for a job with nothing to bill', async (format) => {
    const empty = invoice({ prices: [] });
    expect(await filesOf(format, [empty])).toEqual([]);
    expect(await filesOf(format, [empty, invoice()])).toEqual(await filesOf(format, [invoice()]));
  });
});

describe('text', () => {
  const awkward = [
    '=1+1',
    ' +27',
    '-5 mm',
    '@home',
    '\t=A1',
    '\r\n=A1',
    "'=A1",
    '"=A1',
    '- = x',
    '＝A1',
    '+++',
    'a\n\nb',
  ];

  it.each(EXPORT_FORMATS)('never starts a formula or breaks a line in %s', async (format) => {
    const invoices = awkward.map((name) =>
      invoice({
        name,
        technician: name,
        client: sampleClient({ name, contactName: name, address: `a,${name}` }),
      }),
    );
    const cells = (await rowsOf(format, invoices)).flat();
    expect(cells.filter((cell) => /^[=+\-@\t＝]|[\r\n]/.test(cell))).toEqual([]);
  });

  it('loses those first characters for a package, and gains an apostrophe for a spreadsheet', async () => {
    const invoices = [invoice({ name: ' =Valve, 15" - brass ', client: sampleClient({ name: '+++' }) })];
    const [, row] = await rowsOf('xero', invoices);
    expect([row[0], row[16]]).toEqual(['Unnamed client', 'Valve, 15" - brass']);
    expect((await rowsOf('generic', invoices))[1][6]).toBe(`'=Valve, 15" - brass`);
  });

  it("is plain ASCII for Pastel, without quotes and within each field's length", async () => {
    const client = sampleClient({
      contactName: "Ḽivhuwani D'Ṋemaṅozwi",
      phone: '+264611234567',
      address: 'Unit 4 of the Môrester Industrial Park North, Thohoyanḓou',
    });
    const name = '1½" × 2 m pyp – vir ŉ geiser 👍 met koppelstukke ingesluit';
    const [header, detail] = await rowsOf('pastel', [invoice({ name, client })]);
    expect(header.slice(13, 18)).toEqual([
      'Unit 4 of the Morester',
      'Industrial Park North',
      'Thohoyandou',
      '',
      '',
    ]);
    expect([header[21], header[23]]).toEqual(['00264611234567', 'Livhuwani DNeman']);
    expect(detail[10]).toBe('1 1/2 x 2 m pyp - vir n geiser met koppe');
  });
});

it.each([
  ['2027-03-01', 2, '1'],
  ['2027-02-28', 2, '12'],
  ['2027-01-06', 12, '1'],
  ['2027-12-06', 12, '12'],
  ['2027-01-06', 6, '7'],
])("counts Pastel's period for %s from a year end in month %i", async (date, yearEndMonth, period) => {
  expect((await rowsOf('pastel', [invoice({ date })], { yearEndMonth }))[0][5]).toBe(period);
});

describe("QuickBooks' names", () => {
  const namesIn = async (name) => {
    const [, row] = await rowsOf('quickbooks', [invoice({ name, client: sampleClient({ name }) })]);
    return { customer: row[1], item: row[7], description: row[8] };
  };

  it('have no colon, and a customer no double quote', async () => {
    expect(await namesIn('Mix: 3:1 "fine"')).toEqual({
      customer: "Mix - 3-1 'fine'",
      item: 'Mix - 3-1 "fine"',
      description: 'Mix: 3:1 "fine"',
    });
  });

  it('are cut to 100 characters, the same way each time, and never into one name', async () => {
    const start = `${'x'.repeat(89)}🔧 and so on to `;
    const [north, south] = [await namesIn(`${start}North`), await namesIn(`${start}South`)];
    expect(north).toEqual({
      customer: expect.stringMatching(/^x{89} ~\w{8}$/),
      item: north.customer,
      description: `${start}North`,
    });
    expect(south.customer).not.toBe(north.customer);
    expect(await namesIn(`${start}North`)).toEqual(north);
    expect((await namesIn('x'.repeat(100))).customer).toBe('x'.repeat(100));
  });
});
