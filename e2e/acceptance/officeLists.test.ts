import { DAY, toTimestamp } from '@jobcard/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpCompany } from '../support/company';
import { doJob } from '../support/fieldWork';
import { openOffice } from '../support/office';
import { useProduct } from '../support/product';

const product = useProduct({ pages: ['office'] });

let company, office;
beforeEach(async () => {
  company = await setUpCompany(product.url);
  office = await openOffice(product, company.admin);
});

const listed = async (path) => (await company.admin.api.get(path)).items;

async function chooseFile(text, encoding = 'utf8') {
  const file = { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(text, encoding) };
  await office.front.locator('input[type=file]').setInputFiles(file);
}

describe('an import', () => {
  it('of products asks for the price, shows what it will do, and survives a lost reply', async () => {
    const file =
      'Code;Name;Trade price;Retail price\nBV-15;Ball valve;100;R 160,50\nT;Röhr tee;8;12\nX;Cap;1;POA';
    await company.addProduct({ sku: 'BV-15' });
    await office.visit('/products');
    await office.press('Import');
    await chooseFile(file, 'latin1');
    await office.sees('CSV UTF-8', office.front);
    await chooseFile(file);
    await office.select('Selling price', 'Retail price');
    await office.sees('1 to add, 1 to change, 1 skipped');
    await office.sees('POA', office.row('Row 4'));
    await office.page.getByRole('tab', { name: 'Changed' }).click();
    await office.sees('R150.00 → R160.50');
    expect(await listed('/products')).toMatchObject([{ unitPriceCents: 15_000 }]);

    product.faults.dropReply({ path: '/imports/products', times: 1 });
    await office.press('Confirm import');
    await office.sees('The server did not answer', office.front);
    await office.finish('Confirm import');
    await office.sees('R12.00', office.row('Röhr tee'));
    expect(await listed('/products')).toMatchObject([{ unitPriceCents: 16_050 }, { sku: 'T' }]);
  });

  it('of clients asks about a partial match', async () => {
    const { id } = await company.addClient();
    await office.visit('/clients');
    await office.press('Import');
    await chooseFile('Name,Address\nSample Client,9 Example Road');
    await office.sees('0 to add, 0 to change, 1 skipped');
    await office.select('What to do with row 2', 'Update Sample Client, 1 Sample Street, Cape Town');
    await office.sees('0 to add, 1 to change, 0 skipped');
    await office.finish('Confirm import');
    expect(await listed('/clients')).toMatchObject([{ id, address: '9 Example Road' }]);
  });
});

it('asks before two clients share an account code', async () => {
  await company.addClient({ accountCode: 'SAM001' });
  await office.visit('/clients');
  await office.press('New client');
  await office.fill({ 'Client name': 'Second Site', Address: '2 Road', 'Account code (optional)': 'sam001' });
  await office.press('Save');
  await office.sees('Share this account code?');
  await office.finish('Change it');
  expect(await office.problemWith('Account code (optional)')).toBe('Sample Client already has this code.');
  expect(await listed('/clients')).toHaveLength(1);
  await office.press('Save');
  await office.press('Share the code');
  await office.row('Second Site').waitFor();
});

it("tells the later of two managers who edit a form, and keeps both people's fields", async () => {
  const { id, name, fields } = await company.addTemplate();
  await office.visit(`/forms/${id}`);
  await office.fill({ Label: 'Mine' }, office.page.getByRole('group', { name: 'Field 1' }));
  const theirs = { key: 'theirs', label: 'Theirs', type: 'text', required: false };
  await company.admin.api.put(`/templates/${id}`, { name, fields: [...fields, theirs] });
  await office.press('Save as a new version');
  await office.sees('It added “Theirs”');
  await office.press('Combine both');
  await office.press('Save as a new version');
  await office.sees('Saved as version 3');
  expect((await listed('/templates'))[0].fields).toEqual([
    { ...fields[0], label: 'Mine' },
    ...fields.slice(1),
    theirs,
  ]);
});

describe('stock', () => {
  it('says what was saved when an adjustment is corrected after a lost reply', async () => {
    const valve = await company.addProduct();
    await office.visit('/products');
    await office.press('Adjust stock of Ball valve');
    await office.fill({ 'Quantity to add': '5' });
    product.faults.dropReply({ path: '/stock/adjustments', times: 1 });
    await office.press('Save');
    await office.sees('The server did not answer', office.front);
    await office.fill({ 'Quantity to add': '50' });
    await office.press('Save');
    await office.sees('5 added to Main store', office.front);
    expect(await company.stockOf(valve.id)).toBe(5);
  });

  it('is shown for one store, and moves to it in one step', async () => {
    const valve = await company.addProduct({ stock: 10 });
    await company.admin.api.post('/stores', { name: 'Bakkie 1' });
    await office.visit('/products');
    await office.pick('Store', 'Bakkie 1');
    await office.sees('Not stocked', office.row('Ball valve'));
    await office.press('Move stock of Ball valve');
    await office.pick('From', 'Main store');
    await office.pick('To', 'Bakkie 1');
    await office.fill({ Quantity: '4' });
    await office.finish('Move');
    await office.sees('4 each', office.row('Ball valve'));
    expect(await company.stockOf(valve.id)).toBe(6);
  });
});

it('narrows the board to today or to overdue jobs, by the South African day', async () => {
  const times = {
    Yesterday: '05T21:59',
    Earlier: '05T22:00',
    Started: '06T06:00',
    Later: '06T21:59',
    Tomorrow: '06T22:00',
  };
  for (const [description, time] of Object.entries(times)) {
    const { id } = await company.addJob({ description, scheduledAt: `2027-01-${time}:00Z` });
    if (description === 'Started') await doJob(company.technician.api, id, { complete: false });
  }
  await office.page.clock.setFixedTime('2027-01-06T10:00:00Z');
  await office.visit('/jobs');
  const shown = async () =>
    (await office.front.innerText()).match(new RegExp(Object.keys(times).join('|'), 'g'));
  await office.press('Today');
  await expect.poll(shown, { timeout: 20_000 }).toEqual(['Earlier', 'Later', 'Started']);
  await office.press('Overdue');
  await expect.poll(shown, { timeout: 20_000 }).toEqual(['Yesterday', 'Earlier']);
});

it('keeps an unticked job out of an export, also after a look at the job', async () => {
  const [agreed, disputed] = [await company.addJob(), await company.addJob()];
  await doJob(company.technician.api, agreed.id, { endedAt: Date.now() - DAY });
  await doJob(company.technician.api, disputed.id);
  await office.visit(`/reports?days=${toTimestamp(Date.now() - 3 * DAY).slice(0, 10)}`);
  await office.field(`Include ${disputed.number}`).uncheck();
  await office.page.getByRole('link', { name: disputed.number }).click();
  await office.section('History').waitFor();
  await office.page.goBack();
  await office.sees('1 job, R1,035.00 with VAT');
  await office.press('Export and mark as invoiced');
  await office.finish('Export and mark');
  expect(await listed('/jobs')).toMatchObject([
    { id: disputed.id, status: 'completed' },
    { status: 'invoiced' },
  ]);
});

it('fits every page on a screen 390 px wide', async () => {
  const name = 'Sample Body Corporate of the Long-Named Heights, Second Phase';
  const client = await company.addClient({ name, email: 'accounts.department.of.the.heights@example.co.za' });
  const valve = await company.addProduct({ name, stock: 2, lowThreshold: 5 });
  const template = await company.addTemplate();
  const job = await company.addJob({ clientId: client.id });
  await doJob(company.technician.api, job.id, {
    lines: [{ product: valve, storeId: company.store.id, quantity: 1 }],
  });
  await office.page.setViewportSize({ width: 390, height: 844 });
  const pages = `jobs jobs?q=sample jobs/${job.id} clients products products/stores forms forms/${template.id}
    alerts reports company users billing`;
  for (const path of pages.split(/\s+/)) {
    await office.visit(`/${path}`);
    await office.page.getByRole('heading', { level: 1 }).waitFor();
    await office.page.getByRole('progressbar').first().waitFor({ state: 'detached' });
    const tooWide = await office.page
      .locator('nav a, main :is(table, button, input:not([type=date]), h1, section)')
      .evaluateAll((all) => all.filter((each) => each.getBoundingClientRect().right > innerWidth).length);
    expect([path, tooWide]).toEqual([path, 0]);
  }
});
