import { expect, it } from 'vitest';
import { setUpCompany } from '../support/company';
import { signInAgain } from './support/backups';
import { expectWholeCard } from './support/cards';
import { DATABASES, jobcard, newInstallation, serve, serveAgain, temporaryFolder } from './support/jobcard';
import { signedInPhone } from './support/phone';

it.each(DATABASES)(
  'on %s, a phone sends its work again, photos too, to a server rebuilt from a backup',
  async (kind) => {
    const settings = await newInstallation(kind);
    const server = await serve(settings);
    const company = await setUpCompany(server.url);
    const product = await company.addProduct({ stock: 10 });
    const [yesterdays, todays] = [await company.addJob(), await company.addJob()];
    const phone = await signedInPhone(company.technician);
    const synced = async () => (await phone.syncNow(), phone.view().sync);
    const backup = temporaryFolder();

    const cards = [await phone.doJob(yesterdays.id)];
    await expect.poll(synced).toMatchObject({ waiting: 0 });
    expect((await jobcard(settings, 'backup', backup)).code).toBe(0);
    const lostJob = await company.addJob();
    await synced();
    cards.push(await phone.doJob(todays.id));
    const lostCard = await phone.doJob(lostJob.id);
    await expect.poll(synced).toMatchObject({ waiting: 0 });
    await server.stop('SIGKILL');

    const newMachine = await newInstallation(kind);
    expect((await jobcard(newMachine, 'restore', backup)).code).toBe(0);
    await serveAgain(newMachine, server);
    const office = await signInAgain(company);
    expect(await office.stockOf(product.id)).toBe(8);

    await expect.poll(async () => (await synced(), office.stockOf(product.id))).toBe(4);
    await expect.poll(synced).toMatchObject({ waiting: 0, failed: 0 });
    for (const card of cards) await expectWholeCard(office.admin.api, card, ['recovered']);
    await expectWholeCard(office.admin.api, lostCard, ['call_out', 'recovered']);
  },
);
