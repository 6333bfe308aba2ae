import { DAY, formatDayNumeric, localDate, toTimestamp } from '@jobcard/domain';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { build } from '../../scripts/build/index';
import { launchChromium } from '../support/chromium';
import { setUpCompany } from '../support/company';
import { doJob } from '../support/fieldWork';
import { openOffice } from '../support/office';
import { openPhone } from '../support/phone';
import { signInAgain } from './support/backups';
import { DATABASES, jobcard, newInstallation, serve, serveAgain, temporaryFolder } from './support/jobcard';

let browser;
beforeAll(async () => {
  await build(['office', 'app']);
  browser = await launchChromium();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser?.close());

const REPORTS = '/reports?days=2020-01-01_2099-01-01';

async function exportAll(office, jobs, total) {
  await office.visit(REPORTS);
  await office.press('Export and mark as invoiced');
  await office.sees(`Mark ${jobs} as invoiced?`);
  await office.sees(`comes to ${total} with VAT`);
  await office.finish('Export and mark');
}

/** An hour at R450 and two of a R150 product: R862.50 with VAT. */
async function work(phone, job, hour, product) {
  await phone.openJob(job.number);
  await phone.start();
  await phone.tab('Time');
  await phone.tap('Add time');
  const yesterday = formatDayNumeric(localDate(toTimestamp(Date.now() - DAY)));
  await phone.fill({ Day: yesterday, Start: `0${hour}:00`, End: `0${hour + 1}:00` });
  await phone.tap('Save');
  await phone.addProduct(product.name, '2');
  await phone.complete();
  await phone.outboxEmpties();
  await phone.goTo('My jobs');
}

/**
 * After the backup: `earlier` is invoiced; `added` is made for a new client and product, done and invoiced;
 * `plain` is done; `corrected` is done and loses its products; and a manager is deactivated.
 */
async function dayEndingInRestore(kind, { diskLost }) {
  const settings = await newInstallation(kind);
  const server = await serve(settings);
  const site = { browser, url: server.url };
  const company = await setUpCompany(server.url);
  const { api } = company.admin;
  const leaver = await company.addUser({ fullName: 'Sample Leaver', role: 'manager' });
  const valve = await company.addProduct({ stock: 10 });
  const [earlier, plain, corrected] = [
    await company.addJob(),
    await company.addJob(),
    await company.addJob(),
  ];
  await doJob(company.technician.api, earlier.id, { hours: 1, endedAt: Date.now() - 3 * DAY });
  const phone = await openPhone(site, company.technician);
  const office = await openOffice(site, company.admin);
  const backup = temporaryFolder();
  expect((await jobcard(settings, 'backup', backup)).code).toBe(0);

  const element = await company.addProduct({ name: 'Geyser element' });
  const added = await company.addJob({ clientId: (await company.addClient({ name: 'Sample Newcomer' })).id });
  await phone.reload();
  await work(phone, added, 1, element);
  await exportAll(office, '2 jobs', 'R1,380.00');
  await work(phone, plain, 3, valve);
  await work(phone, corrected, 5, valve);
  const [line] = (await company.job(corrected.id)).jobProducts;
  const removal = { entity: 'jobProduct', entityId: line.id, op: 'delete', payload: { jobId: corrected.id } };
  await api.post(`/jobs/${corrected.id}/corrections`, { changes: [removal] });
  await api.patch(`/users/${leaver.id}`, { active: false });
  await server.stop('SIGKILL');

  const target = diskLost ? await newInstallation(kind) : settings;
  const { stdout } = await jobcard(target, 'restore', backup);
  await serveAgain(target, server);
  await phone.reload();
  const books = await signInAgain(company);
  const unfinished = async () => {
    const { items } = await books.admin.api.get('/jobs');
    return 4 - items.filter(({ status }) => status === 'completed' || status === 'invoiced').length;
  };
  await expect.poll(unfinished).toBe(0);
  await phone.outboxEmpties();
  return { site, office, books, stdout, leaver, valve, element, earlier, plain, corrected, added };
}

describe.each(DATABASES)('on %s, from the backup to the next export', (kind) => {
  it('with the old database present, only the corrected job needs a manager', async () => {
    const { site, office, books, stdout, ...day } = await dayEndingInRestore(kind, { diskLost: false });
    expect(stdout).toContain('invoiced jobs (2) were carried over');

    await exportAll(office, '1 job', 'R862.50');
    await office.openJob(day.corrected.id);
    await office.sees('Recovered after a restore', office.section('Needs review'));
    await office.section('Needs review').getByRole('checkbox', { name: 'Ball valve' }).uncheck();
    await office.review('Mark as reviewed');
    await exportAll(office, '1 job', 'R517.50');

    expect((await books.admin.api.get('/exports')).items).toHaveLength(3);
    expect([await books.stockOf(day.valve.id), await books.stockOf(day.element.id)]).toEqual([8, -2]);
    const visitor = await openOffice(site);
    await visitor.signIn(day.leaver);
    await visitor.sees('Your account has been deactivated');
  });

  it('with the disk lost, every job waits for a manager, and the admin checks who is active', async () => {
    const { office, books, stdout, ...day } = await dayEndingInRestore(kind, { diskLost: true });
    expect(stdout).toContain('Completed jobs now need review');

    await office.visit('/jobs');
    await office.signIn(books.admin);
    await office.page.getByRole('link', { name: 'Go to Users' }).click();
    await office.press('Deactivate Sample Leaver');
    await office.finish('Deactivate');
    await office.press('I have checked');
    await office.page.getByText('Check who is active').waitFor({ state: 'detached' });

    await office.openJob(day.added.id);
    await office.sees(`which was ${day.added.number}`);
    await office.review('Already invoiced');
    await office.openJob(day.corrected.id);
    await office.section('Needs review').getByRole('checkbox', { name: 'Ball valve' }).uncheck();
    await office.review('Mark as reviewed');

    await office.visit(REPORTS);
    await office.sees('2 completed jobs may already have been invoiced');
    await office.press('Check them');
    for (const [{ number }, answer] of [
      [day.earlier, 'Already invoiced'],
      [day.plain, 'Not yet invoiced'],
    ]) {
      await office.front.getByRole('checkbox', { name: number }).check();
      await office.press(answer);
      await office.finish(answer);
    }
    await exportAll(office, '2 jobs', 'R1,380.00');

    expect(await books.job(day.added.id)).toMatchObject({
      status: 'invoiced',
      client: { name: 'Sample Newcomer' },
      jobProducts: [{ name: 'Geyser element', quantity: 2 }],
      signature: { imageKey: expect.any(String) },
    });
    expect([await books.stockOf(day.valve.id), await books.stockOf(day.element.id)]).toEqual([8, -2]);
  });
});
