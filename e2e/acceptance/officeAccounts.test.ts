import { DAY, toTimestamp } from '@jobcard/domain';
import { describe, expect, it } from 'vitest';
import { SAMPLE_PASSWORD, setUpCompany, signIn } from '../support/company';
import { doJob } from '../support/fieldWork';
import { openOffice } from '../support/office';
import { useProduct } from '../support/product';

const product = useProduct({ pages: ['office'] });

async function choosePassword(link, password) {
  const visitor = await openOffice(product);
  await visitor.page.goto(link);
  await visitor.fill({ Password: password });
  await visitor.press('Set password');
  return visitor;
}

describe('a new company', () => {
  it("gets from sign-up to a job on its technician's list by following the first page", async () => {
    const office = await openOffice(product);
    await office.page.getByRole('link', { name: 'Start a free 30-day trial' }).click();
    await office.fill({
      'Company name': 'Sample Electrical',
      'Your name': 'Sample Owner',
      'E-mail': ' Owner@Example.com ',
      Password: SAMPLE_PASSWORD,
    });
    await office.press('Start free trial');

    await office.press('Open Company');
    await office.fill({ 'Hourly rate': 'R 1 200,50', 'VAT rate': '0' });
    await office.press('Save changes');
    await office.sees('Company saved');
    await office.menuItem('Jobs').click();

    await office.press('Invite a user');
    await office.fill({ 'Full name': 'Sample Technician', 'E-mail': 'first@example.com' });
    await office.press('Create invitation');
    const link = await office.field('Link').inputValue();
    await office.finish('Done');

    await office.press('Create a job');
    await office.fill({ Description: 'Rewire the pump', Date: '3/2/2027', Time: '8h30' });
    await office.press('New client');
    await office.fill({ 'Client name': 'Sample Farm', Address: '1 Sample Road' });
    await office.finish();
    await office.pick('Assign to', 'Sample Technician');
    await office.finish('Create job');
    await office.sees(/3 Feb( 2027)?, 08:30/, office.section('Scheduled'));

    const employee = await choosePassword(link, SAMPLE_PASSWORD);
    expect(await employee.page.getByRole('link', { name: 'Open the phone app' }).getAttribute('href')).toBe(
      '/app/',
    );
    expect(await (await signIn(product.url, 'first@example.com')).api.get('/sync')).toMatchObject({
      company: { hourlyRateCents: 120_050, vatRate: 0 },
      jobs: [{ description: 'Rewire the pump', scheduledAt: '2027-02-03T06:30:00.000Z' }],
      clients: [{ name: 'Sample Farm' }],
    });
  });
});

describe('signing in', () => {
  it('says why it failed, then leads to the page that was asked for', async () => {
    const company = await setUpCompany(product.url);
    const job = await company.addJob();
    const office = await openOffice(product);
    await office.visit(`/jobs/${job.id}`);
    await office.signIn({ ...company.admin, password: 'not-the-password' });
    await office.sees('The e-mail address or the password is wrong.');
    await office.signIn(company.admin);
    expect(await office.textOf('Work')).toContain(job.description);
  });

  it("shows the next user nothing of the last one's company, in any tab", async () => {
    const [first, second] = [
      await setUpCompany(product.url),
      await setUpCompany(product.url, { companyName: 'Sample Roofing' }),
    ];
    const job = await first.addJob();
    const office = await openOffice(product, first.admin);
    const otherTab = await office.inNewTab(() =>
      office.page.evaluate(() => void window.open('/office/jobs')),
    );
    await otherTab.sees('JC-00001');
    await office.openJob(job.id);
    await office.press('Sample Admin', office.page.getByRole('banner'));
    await office.page.getByRole('menuitem', { name: 'Sign out' }).click();
    await otherTab.sees('Sign in to the office');

    product.faults.refuse(503, { path: /^\/jobs/ });
    await office.signIn(second.admin);
    for (const tab of [office, otherTab]) {
      await tab.button('Try again').waitFor();
      await tab.sees('Sample Roofing');
      expect(tab.page.url()).toBe(`${product.url}/office/jobs`);
      expect(await tab.page.getByText('JC-00001').count()).toBe(0);
    }
  });

  it('points an employee to the phone app', async () => {
    const { technician } = await setUpCompany(product.url);
    const office = await openOffice(product);
    await office.signIn(technician);
    await office.sees('Your jobs are in the phone app');
    expect(await office.page.getByRole('navigation').count()).toBe(0);
  });
});

describe('users', () => {
  it("invites a manager, whose link works once and who cannot open the admin's pages", async () => {
    const company = await setUpCompany(product.url);
    const office = await openOffice(product, company.admin);
    await office.visit('/users');
    await office.press('Invite a user');
    await office.fill({ 'Full name': 'Sample Manager', 'E-mail': company.technician.email.toUpperCase() });
    await office.select('Role', 'Manager');
    await office.press('Create invitation');
    expect(await office.problemWith('E-mail')).toBe('This e-mail address already has an account.');
    await office.fill({ 'E-mail': 'manager@example.com' });
    await office.press('Create invitation');
    const link = await office.field('Link').inputValue();
    await office.finish('Done');
    await office.sees('Invited', office.row('Sample Manager'));

    const manager = await choosePassword(link, SAMPLE_PASSWORD);
    await manager.menuItem('Jobs').waitFor();
    expect(await manager.menuItem('Users').count()).toBe(0);
    await manager.visit('/users');
    await manager.sees('This page is for admins');
    await (await choosePassword(link, 'another-password')).sees('This link has been used or has expired.');
  });

  it('deactivates, reactivates and resets a user, but keeps the last admin', async () => {
    const company = await setUpCompany(product.url);
    const manager = await company.addUser({ fullName: 'Sample Manager', role: 'manager' });
    await company.technician.api.get('/sync');
    const [office, theirs] = [await openOffice(product, company.admin), await openOffice(product, manager)];
    await office.menuItem('Users').click();
    expect(await office.row(company.technician.email).locator('time').innerText()).toMatch(
      /just now|min ago/,
    );

    await office.press('Deactivate Sample Admin');
    await office.press('Deactivate');
    await office.sees('This is the last admin');
    await office.finish('Cancel');

    await office.press('Deactivate Sample Manager');
    await office.finish('Deactivate');
    await theirs.refocus();
    await theirs.sees('Your account has been deactivated');

    await office.press('Reactivate Sample Manager');
    await office.press('Edit Sample Manager');
    await office.select('Role', 'Admin');
    await office.finish();
    await office.press('Password reset link for Sample Manager');
    const again = await choosePassword(await office.field('Link').inputValue(), 'a-new-password');
    await again.menuItem('Users').waitFor();
  });

  it('corrects a mistyped invitation, even one whose reply was lost, and withdraws it', async () => {
    const office = await openOffice(product, (await setUpCompany(product.url)).admin);
    await office.visit('/users');
    await office.press('Invite a user');
    await office.fill({ 'Full name': 'Sample Invitee', 'E-mail': 'ivnitee@example.com' });
    await office.page.route('**/users', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await office.press('Create invitation');
    await office.sees('The server did not answer');
    await office.fill({ 'E-mail': 'invitee@example.con' });
    await office.press('Create invitation');
    const oldLink = await office.field('Link').inputValue();
    await office.finish('Done');
    await office.sees('invitee@example.con', office.row('Sample Invitee'));

    await office.press('Edit Sample Invitee');
    await office.fill({ 'E-mail': 'invitee@example.com' });
    await office.press('Save');
    await office.sees('a password for invitee@example.com');
    const newLink = await office.field('Link').inputValue();
    await office.finish('Done');
    await (await choosePassword(oldLink, SAMPLE_PASSWORD)).sees('This link has been used or has expired.');

    await office.press('Withdraw Sample Invitee');
    await office.finish('Withdraw');
    await office.row('Sample Invitee').waitFor({ state: 'detached' });
    await (await choosePassword(newLink, SAMPLE_PASSWORD)).sees('This link has been used or has expired.');
  });
});

describe('phones', () => {
  it('warns of a quiet one before an export and a deactivation, and signs it out', async () => {
    const company = await setUpCompany(product.url);
    const { api, id } = company.technician;
    await doJob(api, (await company.addJob()).id);
    await company.addJob();
    await api.get('/sync?version=0.2.0&waiting=8&failed=1');
    const lastHeardAt = toTimestamp(Date.now() - 2 * DAY);
    await product.database.updateTable('sessions').set({ lastHeardAt }).where('userId', '=', id).execute();

    const office = await openOffice(product, company.admin);
    await office.menuItem('Reports').click();
    await office.sees('Phones that have been silent for over a day');
    await office.sees(/Sample Technician, 1 open job: .*8 changes waiting and 1 change failed/);

    await office.menuItem('Users').click();
    await office.sees('Quiet', office.row('App version 0.2.0'));
    await office.press('Deactivate Sample Technician');
    await office.sees('Their phone has been silent for over a day', office.front);
    await office.finish('Cancel');

    await office.press('Sign out the phone of Sample Technician');
    await office.finish('Sign out');
    await office.sees('No phones yet');
    expect((await api.send('GET', '/sync')).status).toBe(401);
  });
});
