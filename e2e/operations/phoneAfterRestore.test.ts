import { expect, it } from 'vitest';
import { setUpCompany } from '../support/company';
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
    await phone.doJob(lostJob.id);
    await expect.poll(synced).toMatchObject({ waiting: 0 });
    await server.stop('SIGKILL');

    const newMachine = await newInstallation(kind);
    expect((await jobcard(newMachine, 'restore', backup)).code).toBe(0);
    await serveAgain(newMachine, server);
    expect(await company.stockOf(product.id)).toBe(8);

    const outboxOf = ({ id }) => phone.view().jobs.find((job) => job.id === id).outbox;
    await expect.poll(async () => (await synced()).failed).toBeGreaterThan(0);
    await expect.poll(() => [...outboxOf(yesterdays), ...outboxOf(todays)]).toEqual([]);
    for (const card of cards) await expectWholeCard(company.admin.api, card);
    expect(await company.stockOf(product.id)).toBe(6);
    expect(outboxOf(lostJob)[0].lastError).toEqual(expect.any(String));
  },
);
