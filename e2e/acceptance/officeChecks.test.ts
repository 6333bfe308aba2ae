import { randomUUID } from 'node:crypto';
import { DAY, HOUR, toTimestamp } from '@jobcard/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { setSubscriptionStatus } from '../../server/src/billing/service';
import { setUpCompany } from '../support/company';
import { doJob } from '../support/fieldWork';
import { sampleLogo } from '../support/images';
import { openOffice } from '../support/office';
import { openPhone } from '../support/phone';
import { useProduct } from '../support/product';

const product = useProduct();
const styleOf = (locator, property) =>
  locator.evaluate((element, name) => getComputedStyle(element)[name], property);

let company;
beforeEach(async () => {
  company = await setUpCompany(product.url);
});

const setStatus = (status) =>
  setSubscriptionStatus(
    { db: product.database, now: Date.now, newId: randomUUID },
    company.company.id,
    status,
  );

async function upload(office, name, buffer) {
  const [chooser] = await Promise.all([office.page.waitForEvent('filechooser'), office.press('Upload logo')]);
  await chooser.setFiles({ name, mimeType: 'image/png', buffer });
}

describe("the spec's checks for the office", () => {
  it('check 1: an employee sees the logo and colour that the admin set', async () => {
    const office = await openOffice(product, company.admin);
    await office.menuItem('Company').click();
    await upload(office, 'notes.png', Buffer.from('not an image'));
    await office.sees('The logo must be a PNG');
    await upload(office, 'logo.png', await sampleLogo());
    expect(await office.imageWidth('Your logo')).toBe(256);
    await office.fill({ 'Primary colour': '#0A7F3F' });
    await office.press('Save changes');
    await office.sees('Company saved');
    await office.menuItem('Jobs').click();
    await expect.poll(() => styleOf(office.button('New job'), 'backgroundColor')).toBe('rgb(10, 127, 63)');

    const phone = await openPhone(product, company.technician);
    await phone.sees('No jobs assigned yet');
    expect(await phone.imageWidth('Sample Plumbing logo')).toBe(256);
    expect(await styleOf(phone.page.getByRole('banner'), 'borderBottomColor')).toBe('rgb(10, 127, 63)');
  });

  it('check 2: a deleted client leaves the list, and no job can select it', async () => {
    const office = await openOffice(product, await company.addUser({ role: 'manager' }));
    await office.menuItem('Clients').click();
    await office.sees('No clients yet');
    await office.press('New client');
    await office.fill({ 'Client name': 'Karoo Plumbing Supplies', Address: '1 Sample Street' });
    await office.finish();
    await office.press('Delete Karoo Plumbing Supplies');
    await office.finish('Delete');
    await office.sees('No clients yet');

    await office.menuItem('Jobs').click();
    await office.press('New job');
    await office.fill({ Client: 'Karoo' });
    await office.sees('No client matches');
    expect(await office.page.getByRole('option').count()).toBe(0);
  });

  it('check 5: a job that takes stock to its threshold raises an alert and highlights the product', async () => {
    const office = await openOffice(product, await company.addUser({ role: 'manager' }));
    await office.menuItem('Products').click();
    await office.press('New product');
    await office.fill({ 'Product name': 'Ball valve', SKU: 'BV-15', Price: '150' });
    await office.finish();
    await office.press('Adjust stock of Ball valve');
    await office.fill({ 'Quantity to add': '6' });
    await office.finish();
    await office.press('Set threshold for Ball valve');
    await office.fill({ 'Alert at or below': '5' });
    await office.finish();
    const row = office.row('Ball valve');
    await office.sees('alert at 5', row);
    const plain = await styleOf(row, 'backgroundColor');
    expect(await row.innerText()).not.toContain('Low');

    const [valve] = (await company.admin.api.get('/products')).items;
    const lines = [{ product: valve, storeId: company.store.id, quantity: 2 }];
    await doJob(company.technician.api, (await company.addJob()).id, { lines });
    await office.refocus();
    await office.sees('4 each', row);
    await office.sees('Low', row);
    expect(await styleOf(row, 'backgroundColor')).not.toBe(plain);

    await office.menuItem('Alerts 1').click();
    await office.press('Acknowledge', row);
    await office.sees('Acknowledged', row);
    await expect.poll(() => office.menuItem('Alerts').innerText()).toBe('Alerts');
  });

  it('check 11: once the trial has ended, a new job is blocked and leads to billing', async () => {
    const manager = await company.addUser({ role: 'manager' });
    const ended = { trialEndsAt: toTimestamp(Date.now() - DAY) };
    await product.database.updateTable('companies').set(ended).where('id', '=', company.company.id).execute();
    const office = await openOffice(product, manager);
    await office.press('New job');
    await office.sees('Expired', office.section('Subscription'));
    await office.sees('Ask an admin');
    expect([new URL(office.page.url()).pathname, await office.dialogs.count()]).toEqual([
      '/office/billing',
      0,
    ]);
  });
});

describe('the subscription', () => {
  it('counts the trial down, and only warns when past due', async () => {
    const office = await openOffice(product, company.admin);
    await office.page.clock.setSystemTime(Date.now() - HOUR);
    await office.page.reload();
    await office.sees('Trial: 30 days left');
    await setStatus('past_due');
    await office.refocus();
    await office.sees('Your subscription is past due');
    await office.press('Add a client');
    await office.fill({ 'Client name': 'Sample Bakery', Address: '1 Sample Street' });
    await office.finish();
    expect((await company.admin.api.get('/clients')).items).toHaveLength(1);
  });

  it('keeps a form that expiry interrupts, so that it can be saved after paying', async () => {
    const office = await openOffice(product, company.admin);
    await office.press('Add a client');
    await office.fill({ 'Client name': 'Sample Bakery', Address: '1 Sample Street' });
    await setStatus('expired');
    await office.press('Save');
    const billing = await office.inNewTab(() =>
      office.front.getByRole('link', { name: 'Go to billing' }).click(),
    );
    await billing.press('Pay or renew');
    await billing.sees('No card is charged', billing.front);
    await billing.select('Plan', 'Yearly');
    await billing.finish('Extend subscription');
    await billing.sees('Active', billing.section('Subscription'));
    await billing.sees('Yearly', billing.section('Purchases'));

    await office.finish();
    expect((await company.admin.api.get('/clients')).items).toMatchObject([{ name: 'Sample Bakery' }]);
  });
});
