import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { ok } from '../testing/caller';
import { pullPage, startField } from '../testing/field';
import { addProduct, fileForm } from '../testing/office';
import { startServer } from '../testing/server';
import { planProducts } from './planProducts';
import { xlsxOf } from './testing';

// Planning is the last step before the lock is taken, so a test can make things happen just then.
vi.mock('./planProducts', { spy: true });

let server, admin;
beforeEach(async () => {
  server = await startServer();
  admin = await server.signUp();
});

const send = (file, query = {}) =>
  admin.post(`/imports/products?${new URLSearchParams(query)}`, fileForm(Buffer.from(file)));
const preview = (file, query) => ok(send(file, { dryRun: true, ...query }));
const products = async () => (await ok(admin.get('/products?inactive=true'))).items;
const prices = async () =>
  (await products()).map(({ sku, name, unitPriceCents }) => [sku, name, unitPriceCents]);
const causes = (rows) => rows.map(({ row, message }) => [row, message]);
const saying = (words) => expect.stringContaining(words);

const LIST = [
  ['VAL-15', 'Ball valve 1/2"', 15_000],
  ['00742', 'Copper pipe, 15 mm', 8_950],
  ['GEY-150', 'Geyser 150 ℓ (Röhr)', 459_995],
];

test.each(['plain-products', 'xero-items', 'quickbooks-items', 'sage-accounting-items', 'sage-50-items'])(
  '%s.csv gives the selling prices, and nothing more the second time',
  async (name) => {
    const file = readFileSync(new URL(`samples/${name}.csv`, import.meta.url));
    await ok(send(file));
    expect(await ok(send(file))).toMatchObject({ added: [], changed: [], unchanged: 3 });
    expect(await prices()).toEqual(LIST);
  },
);

// prettier-ignore
test.each([
  ['semicolons, decimal commas and rand signs', '\uFEFFsku;NAME;price\r\nVAL-15;Ball valve 1/2";R150,00\r\n00742;Copper pipe, 15 mm;89,5\r\nGEY-150;Geyser 150 ℓ (Röhr);R\u00a04\u00a0599,95\r\n'],
  ['a title, empty rows, tabs and a repeated header', 'Price list, January\n\nCode\tDescription\tPrice (R)\nVAL-15\t Ball valve 1/2" \t150\n\t\t\nCode\tDescription\tPrice (R)\n="00742"\tCopper pipe, 15 mm\t89.50\n\nGEY-150\tGeyser 150 ℓ (Ro\u0308hr)\t4,599.95'],
  ['an empty cell after every row', 'Item,Description,Price\rVAL-15,Ball valve 1/2",150,\r\'00742, "Copper pipe, 15 mm",89.5,\rGEY-150,Geyser 150 ℓ (Röhr),4599.95,\r'],
])('a file with %s reads as a clean one', async (_name, file) => {
  expect(await ok(send(file))).toMatchObject({ skipped: [], notes: [] });
  expect(await prices()).toEqual(LIST);
});

test('an xlsx is read from the sheet that has the list, with its numbers as numbers', async () => {
  const rows = [
    ['Price list'],
    [],
    ['SKU', 'Name', 'Price'],
    [6001234567890, 'Anode', 0.1 + 0.2],
    ['B', 'Bolt', 12.345],
    [new Date('2027-02-01'), 'Cap', 1],
  ];
  const report = await ok(send(await xlsxOf([['Read me']], rows)));
  expect(await prices()).toEqual([
    ['6001234567890', 'Anode', 30],
    ['B', 'Bolt', 1_235],
  ]);
  expect(causes(report.notes)).toEqual([[5, 'Its price is rounded to R12.35.']]);
  expect(causes(report.skipped)).toEqual([[6, saying('turned the code into 2027-02-01')]]);
  expect(report.source[0]).toContain('Sheet 2');
});

describe('the price column', () => {
  const fileWith = (headings) => `SKU,Name,${headings}\nA,Valve,115,230`;

  test.each([
    ['Cost price,Price', 23_000],
    ['Selling price,Purchase price', 11_500],
    ['VAT rate,Unit price', 23_000],
    ['Price incl. VAT,Price excl. VAT', 23_000],
    ['Price (VAT inclusive),Cost', 10_000],
    ['Retail inc VAT,Qty', 10_000],
    ['Price incl 15% VAT,Qty', 10_000],
    ['Price not including VAT,Qty', 11_500],
    ['Price without VAT,Qty', 11_500],
    ['Flow rate,Price', 23_000],
  ])('under %s comes to %i cents', async (headings, cents) => {
    await ok(send(fileWith(headings)));
    expect(await products()).toMatchObject([{ unitPriceCents: cents, unit: 'each' }]);
  });

  test('is never the cost', async () => {
    expect((await send(fileWith('Cost price,Qty'))).body.error.message).toContain(
      '“Cost price” is what you pay',
    );
  });

  test('is asked for when two could be it', async () => {
    const file = fileWith('Trade price,Retail price');
    expect(await preview(file)).toMatchObject({
      question: saying('Trade price or Retail price'),
      priceColumns: ['Trade price', 'Retail price'],
      added: [],
    });
    expect([(await send(file)).status, (await send(file, { priceColumn: 'Name' })).status]).toEqual([
      400, 400,
    ]);
    await ok(send(file, { priceColumn: 'Retail price' }));
    expect(await prices()).toEqual([['A', 'Valve', 23_000]]);
  });
});

test('a preview gives the row and cause of each problem, and stores nothing', async () => {
  // prettier-ignore
  const file = [
    'SKU,Name,Price', 'A,Good,1', '', ',No code,1', 'C,,1', 'D,No price,', 'E,Ask,POA', 'F,Unclear,"1,200"', 'G,Split,12,50',
    '6.00123E+12,Barcode,1', 'labour,Labour,450', 'H,Twice,1', 'h,Twice,2', 'A,Good,1', 'I,Refund,-5', `J,${'x'.repeat(201)},1`,
    'K,#N/A,1',
  ];
  const report = await preview(file.join('\n'));
  expect(report.added).toEqual([{ row: 2, name: 'Good', message: 'A · R1.00 · each' }]);
  expect(causes(report.skipped)).toEqual([
    [4, 'It has no SKU.'],
    [5, 'A new product needs a name.'],
    [6, 'A new product needs a selling price.'],
    [7, saying('“POA”')],
    [8, saying('could be read two ways')],
    [9, saying('more cells than there are headings')],
    [10, saying('6.00123E+12')],
    [11, saying('kept for labour')],
    [12, saying('Row 13 has the same SKU')],
    [13, saying('Row 12 has the same SKU')],
    [14, 'It repeats row 2.'],
    [15, 'Price: The price cannot be negative.'],
    [16, 'Name: Use at most 200 characters.'],
    [17, saying('#N/A')],
  ]);
  expect(await products()).toEqual([]);
});

describe('importing again', () => {
  test('matches by SKU in any case, and a blank cell erases nothing', async () => {
    const pipe = await addProduct(admin, { sku: 'COP-15', name: 'Pipe', unit: 'm' });
    const valve = await addProduct(admin, { active: false });
    const report = await ok(
      send('SKU,Name,Description,Unit,Price\ncop-15,,Long words,,99\nBV-15,Brass valve,,,'),
    );
    expect(causes(report.changed)).toEqual([
      [2, 'Price: R150.00 → R99.00'],
      [3, 'Name: Ball valve → Brass valve'],
    ]);
    expect(await products()).toMatchObject([
      { ...valve, name: 'Brass valve' },
      { ...pipe, unitPriceCents: 9_900 },
    ]);
  });

  test('finds a SKU whose zeros a spreadsheet dropped, unless its name differs too', async () => {
    await ok(send('SKU,Name,Price\n007,Anode,1\n008,Bolt,1\n009,Cap,1'));
    const report = await ok(send('SKU,Name,Price\n7,Anode,2\n8,Drain,2\n009,Cap,1\n9,Elbow,2'));
    expect(causes(report.skipped)).toEqual([[3, saying('8 may be 008 (Bolt)')]]);
    expect(await prices()).toEqual([
      ['007', 'Anode', 200],
      ['008', 'Bolt', 100],
      ['009', 'Cap', 100],
      ['9', 'Elbow', 200],
    ]);
  });

  test('finds a QuickBooks item that has no SKU by its name', async () => {
    for (const price of [1, 2]) await ok(send(`Product/Service Name,SKU,Price\nCall-out fee,,${price}`));
    expect(await prices()).toEqual([['Call-out fee', 'Call-out fee', 200]]);
  });
});

describe('confirming', () => {
  const file = 'SKU,Name,Price\nBV-15,Ball valve,1\nB,Bolt,2';

  test('is refused if it would no longer do what the preview showed, and is safe to repeat', async () => {
    const stale = await preview(file);
    await addProduct(admin);
    expect((await send(file, { fingerprint: stale.fingerprint })).status).toBe(409);
    expect(await prices()).toEqual([['BV-15', 'Ball valve', 15_000]]);
    const { fingerprint } = await preview(file);
    await Promise.all([ok(send(file, { fingerprint })), ok(send(file, { fingerprint }))]);
    expect(await prices()).toEqual([
      ['BV-15', 'Ball valve', 100],
      ['B', 'Bolt', 200],
    ]);
  });

  test("keeps a colleague's edit that is made while it plans", async () => {
    const { id } = await addProduct(admin);
    vi.mocked(planProducts).mockImplementationOnce(async (...given) => {
      await ok(admin.patch(`/products/${id}`, { unit: 'box' }));
      return planProducts(...given);
    });
    await ok(send(file));
    expect((await products())[0]).toMatchObject({ unit: 'box', unitPriceCents: 100 });
  });

  test('stores nothing when a late row cannot be written', async () => {
    const { context } = server.app;
    const { newId } = context;
    let count = 0;
    context.newId = () => (++count === 1_200 ? null : newId());
    const rows = Array.from({ length: 1_200 }, (_, at) => `S${at},Part,1`);
    expect((await send(`SKU,Name,Price\n${rows.join('\n')}`)).status).toBe(500);
    expect(await products()).toEqual([]);
  });

  test("reaches a phone's next pull, and no other company", async () => {
    const field = await startField(server);
    const { since } = await pullPage(field.technician);
    await ok(field.admin.post('/imports/products', fileForm(Buffer.from('SKU,Name,Price\nB,Bolt,2'))));
    expect((await pullPage(field.technician, since)).products).toMatchObject([
      { sku: 'B', unitPriceCents: 200 },
    ]);
    expect(await products()).toEqual([]);
  });
});
