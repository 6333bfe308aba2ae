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

describe("a day's calendar", () => {
  it('opens on the typed day, and writes the chosen one day first', async () => {
    await office.visit('/reports');
    await office.fill({ 'Completed from': '02/03/2026' });
    await office.button('Open the calendar').first().click();
    // The pop-up is the browser's own, and takes its keys from the page.
    await office.page.locator('input[type=date]:open').waitFor({ state: 'attached' });
    for (const key of ['ArrowRight', 'Enter']) await office.page.keyboard.press(key);
    await expect.poll(() => office.field('Completed from').inputValue()).toBe('03/03/2026');
  });
});

describe("a colour's swatch", () => {
  it('fills in the code, which counts as unsaved until it is saved', async () => {
    await office.visit('/company');
    await office.fill({ 'Pick the primary colour': '#0a7f3f' });
    expect(await office.field('Primary colour').inputValue()).toBe('#0A7F3F');
    await office.menuItem('Jobs').click();
    await office.sees('Discard your changes?');
    await office.finish('Keep editing');
    await office.press('Save changes');
    await expect.poll(async () => (await company.admin.api.get('/company')).primaryColor).toBe('#0A7F3F');
  });
});

describe('the assignee filter', () => {
  it("shows one person's jobs on the board and in a search, also after a reload", async () => {
    const other = await company.addUser({ fullName: 'Sample Apprentice' });
    await company.addJob();
    await company.addJob({ assigneeId: other.id });
    const shown = async () => (await office.front.innerText()).match(/JC-\d+/g);
    await office.visit('/jobs');
    await expect.poll(shown).toEqual(['JC-00001', 'JC-00002']);
    await office.pick('Assigned to', 'Sample Apprentice');
    await expect.poll(shown).toEqual(['JC-00002']);

    await office.page.reload();
    await office.fill({ 'Search by number, client or work': 'JC' });
    await office.row('JC-00002').waitFor();
    expect(await shown()).toEqual(['JC-00002']);
    await office.field('Assigned to').hover();
    await office.press('Clear');
    await expect.poll(shown).toEqual(['JC-00002', 'JC-00001']);
  });
});
