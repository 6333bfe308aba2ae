import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpCompany } from '../support/company';
import { openOffice } from '../support/office';
import { useProduct } from '../support/product';

const product = useProduct({ pages: ['office'] });

let company, office;
beforeEach(async () => {
  company = await setUpCompany(product.url);
  office = await openOffice(product, company.admin);
});

const listed = async (path) => (await company.admin.api.get(path)).items;

describe('the form builder', () => {
  const field = (number) => office.page.getByRole('group', { name: `Field ${number}` });

  it('builds a form, saves an edit as the next version, and archives it', async () => {
    await office.menuItem('Forms').click();
    await office.press('New form');
    await office.fill({ 'Form name': 'Site safety', Label: 'Power isolated' });
    await office.field('Required').check();
    await office.press('Add field');
    await office.fill({ Label: 'Ladder' }, field(2));
    await office.select('Type', 'Single choice', field(2));
    await office.fill({ Options: 'Good\nGood' });
    await office.press('Add field');
    await office.press('Save form');
    expect(await office.problemWith('Options')).toBe('Each option must be different.');
    expect(await office.problemWith('Label', field(3))).toBe('Enter a label.');
    await office.fill({ Options: ' Good \n\nWorn\n' });
    await office.press('Delete field 3');
    await office.press('Save form');
    await office.page.getByRole('link', { name: 'Site safety' }).click();
    const [first] = await listed('/templates');
    expect(first.fields).toMatchObject([
      { label: 'Power isolated', type: 'check', required: true },
      { label: 'Ladder', type: 'choice', options: ['Good', 'Worn'], required: false },
    ]);

    await office.press('Move up field 2');
    await office.press('Save as a new version');
    await office.sees('Saved as version 2');
    expect((await listed('/templates'))[0].fields).toEqual(first.fields.toReversed());

    await office.press('Archive Site safety');
    await office.sees('No forms yet');
    await office.field('Include archived').click();
    await office.press('Restore Site safety');
    await office.menuItem('Jobs').click();
    await office.press('New job');
    await office.pick('Forms', 'Site safety');
    await office.sees('Site safety', office.front);
  });

  it('saves all of a long form, also the fields that were never scrolled to', async () => {
    const fields = Array.from({ length: 200 }, (_, at) => ({
      key: `k${at}`,
      label: `Question ${at}`,
      type: 'yesno',
      required: at % 2 === 0,
    }));
    const { id } = await company.addTemplate({ fields });
    await office.visit(`/forms/${id}`);
    await office.press('Delete field 2');
    await field(120).scrollIntoViewIfNeeded();
    await office.fill({ Label: 'Changed' }, field(120));
    await office.press('Save as a new version');
    await office.sees('Saved as version 2');
    const expected = fields.with(120, { ...fields[120], label: 'Changed' }).toSpliced(1, 1);
    expect((await listed('/templates'))[0].fields).toEqual(expected);
  });

  it('asks before unsaved work is left behind', async () => {
    await office.visit('/forms/new');
    await office.fill({ 'Form name': 'Half done' });
    await office.menuItem('Jobs').click();
    await office.finish('Keep editing');
    expect(await office.field('Form name').inputValue()).toBe('Half done');
    await office.menuItem('Jobs').click();
    await office.finish('Discard');
    await office.button('New job').waitFor();
  });

  it('asks before signing out leaves unsaved work behind', async () => {
    const signOut = async () => {
      await office.press('Sample Admin', office.page.getByRole('banner'));
      await office.page.getByRole('menuitem', { name: 'Sign out' }).click();
    };
    await office.visit('/forms/new');
    await office.fill({ 'Form name': 'Half done' });
    await signOut();
    await office.finish('Keep editing');
    expect(await office.field('Form name').inputValue()).toBe('Half done');
    await signOut();
    await office.finish('Discard');
    await office.sees('Sign in to the office');
  });
});

describe('signing out', () => {
  it('is not done by a link', async () => {
    await office.visit('/sign-out');
    await office.button('New job').waitFor();
    expect(office.page.url()).toBe(`${product.url}/office/jobs`);
  });
});

describe('clients', () => {
  it("keeps a technician's edit that arrives while the form is open", async () => {
    const client = await company.addClient({ phone: '082 111 1111' });
    const job = await company.addJob({ clientId: client.id });
    await office.menuItem('Clients').click();
    await office.press('Edit Sample Client');
    const payload = { jobId: job.id, updatedAt: new Date().toISOString(), phone: '+27822222222' };
    await company.technician.api.post('/sync/outbox', {
      ops: [{ id: randomUUID(), entity: 'client', entityId: client.id, op: 'upsert', payload }],
    });
    await office.fill({ Address: '2 Sample Street' });
    await office.refocus();
    await office.sees('082 222 2222');
    await office.finish();
    expect(await listed('/clients')).toMatchObject([{ address: '2 Sample Street', phone: '+27822222222' }]);
  });

  it('creates one client, as last typed, when the first reply is lost', async () => {
    await office.press('Add a client');
    await office.fill({ 'Client name': 'Sample Bakkery', Address: '1 Sample Street' });
    product.faults.dropReply({ path: '/clients', times: 1 });
    await office.press('Save');
    await office.sees('The server did not answer', office.front);
    await office.fill({ 'Client name': 'Sample Bakery' });
    await office.finish();
    expect(await listed('/clients')).toMatchObject([{ name: 'Sample Bakery' }]);
  });

  it('pages and searches on the server, and keeps the search in the address', async () => {
    for (let number = 10; number < 65; number++) await company.addClient({ name: `Client ${number}` });
    await company.addClient({ name: 'Zoë se Winkel' });
    await office.menuItem('Clients').click();
    await office.press('Next page');
    await office.row('Client 64').waitFor();
    await office.fill({ 'Search clients': 'zoe' });
    await office.row('Client 64').waitFor({ state: 'detached' });
    await office.page.reload();
    await office.row('Zoë se Winkel').waitFor();
    expect(await office.page.getByRole('row').count()).toBe(2);
  });

  it('says when the list cannot be loaded, and loads it on a second try', async () => {
    await company.addClient();
    product.faults.refuse(502, { path: '/clients', html: '<h1>Bad gateway</h1>' });
    await office.menuItem('Clients').click();
    await office.sees('The server did not answer');
    product.faults.lift();
    await office.press('Try again');
    await office.row('Sample Client').waitFor();
  });
});

describe('products and stores', () => {
  it('keeps what was typed when a save is refused, with the reason beside the field', async () => {
    await company.addProduct({ sku: 'BV-15' });
    await office.menuItem('Products').click();
    await office.press('New product');
    await office.fill({ 'Product name': 'Brass valve', SKU: 'BV-15', Price: '1,200' });
    await office.press('Save');
    expect(await office.problemWith('Price')).toContain('could be read two ways');
    await office.fill({ Price: '1 200' });
    await office.press('Save');
    expect(await office.problemWith('SKU')).toBe('Ball valve already has this SKU.');
    await office.page.keyboard.press('Escape');
    await office.finish('Keep editing');
    await office.fill({ SKU: 'BV-22' });
    await office.finish();
    await office.sees('R1,200.00', office.row('Brass valve'));
  });

  it('adjusts the chosen store once, though the reply is lost, and marks a negative level', async () => {
    const valve = await company.addProduct({ stock: 3 });
    await office.visit('/products/stores');
    await office.press('New store');
    await office.fill({ 'Store name': 'Bakkie 1' });
    await office.finish();
    await office.page.getByRole('tab', { name: 'Products' }).click();
    await office.press('Adjust stock of Ball valve');
    await office.pick('Store', 'Bakkie 1');
    await office.fill({ 'Quantity to add': '-1,5' });
    product.faults.dropReply({ path: '/stock/adjustments', times: 1 });
    await office.press('Save');
    await office.sees('The server did not answer', office.front);
    await office.finish();
    await office.sees('Negative', office.row('Ball valve'));
    const levels = await listed(`/stock?productId=${valve.id}`);
    expect(levels.map((level) => level.quantity).sort()).toEqual([-1.5, 3]);
  });
});

describe('the keyboard', () => {
  it('is enough to create a job, for a client beyond the first page of the picker', async () => {
    for (let number = 10; number < 35; number++) await company.addClient({ name: `Client ${number}` });
    const client = await company.addClient({ name: 'Zoë se Winkel' });
    const { keyboard } = office.page;
    async function tabTo(locator) {
      await locator.waitFor();
      for (let presses = 0; presses < 20; presses++) {
        if (await locator.evaluate((element) => element === document.activeElement)) return;
        await keyboard.press('Tab');
      }
      throw new Error('Tab does not reach it.');
    }
    async function choose(text, option) {
      await keyboard.type(text);
      await office.page.getByRole('option', { name: option }).waitFor();
      await keyboard.press('Enter');
    }

    await tabTo(office.button('New job'));
    await keyboard.press('Enter');
    await tabTo(office.field('Client'));
    await choose('winkel', 'Zoë se Winkel');
    await tabTo(office.field('Description'));
    await keyboard.type('Fix the tap');
    await tabTo(office.field('Assign to'));
    await choose('techn', 'Sample Technician');
    await keyboard.press('Enter');
    await office.sees('JC-00001 is assigned to Sample Technician');
    expect(await listed('/jobs')).toMatchObject([{ clientId: client.id, description: 'Fix the tap' }]);
  });
});
