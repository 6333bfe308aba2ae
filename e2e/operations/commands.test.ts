import { existsSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { apiAt } from '../support/api';
import { setUpCompany, signIn } from '../support/company';
import { DATABASES, jobcard, newInstallation, serve } from './support/jobcard';

describe.each(DATABASES)('beside a running server on %s', (kind) => {
  async function running() {
    const settings = await newInstallation(kind);
    const { url } = await serve(settings);
    return { settings: { ...settings, PUBLIC_URL: url }, url, company: await setUpCompany(url) };
  }

  it('reset-link lets a locked-out admin choose a password, once', async () => {
    const { settings, url, company } = await running();
    const { stdout } = await jobcard(settings, 'reset-link', ` ${company.admin.email.toUpperCase()} `);
    const [page, token] = stdout.trim().split('#');
    expect(page).toBe(`${url}/office/welcome`);

    const choice = { token, password: 'a new password' };
    await apiAt(url).post('/auth/password', choice);
    expect((await signIn(url, company.admin.email, choice.password)).id).toBe(company.admin.id);
    await expect(apiAt(url).post('/auth/password', choice)).rejects.toMatchObject({ status: 400 });
  });

  it("subscription sets one company's status, for the office and for phones", async () => {
    const { settings, url, company } = await running();
    const other = await setUpCompany(url);
    let { since } = await company.technician.api.get('/sync');
    for (const status of ['active', 'past_due', 'trial', 'expired']) {
      expect((await jobcard(settings, 'subscription', company.admin.email, status)).code).toBe(0);
      const pull = await company.technician.api.get(`/sync?since=${encodeURIComponent(since)}`);
      expect(pull.company.subscriptionStatus).toBe(status);
      since = pull.since;
    }
    await expect(company.addClient()).rejects.toMatchObject({ status: 402 });
    expect((await other.admin.api.get('/company')).subscriptionStatus).toBe('trial');
  });

  it('says when an address, a user or a status will not do', async () => {
    const { settings, company } = await running();
    const { email, id } = company.technician;
    await company.admin.api.patch(`/users/${id}`, { active: false });
    for (const [message, ...args] of [
      ['No user has the e-mail address nobody@example.com.', 'reset-link', 'nobody@example.com'],
      [`${email} is deactivated`, 'reset-link', email],
      ['trial, active, past_due, expired', 'subscription', company.admin.email, 'paid'],
    ]) {
      expect(await jobcard(settings, ...args)).toMatchObject({
        code: 1,
        stdout: '',
        stderr: expect.stringContaining(message),
      });
    }
  });
});

it.each(DATABASES)('makes no empty backup of a %s installation that is not there', async (kind) => {
  const settings = await newInstallation(kind);
  const backup = `${settings.DATA_DIR}-backup`;
  expect(await jobcard(settings, 'backup', backup)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('There is no data in'),
  });
  expect([existsSync(settings.DATA_DIR), existsSync(backup)]).toEqual([false, false]);
});
