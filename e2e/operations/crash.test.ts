import { describe, expect, it } from 'vitest';
import { setUpCompany } from '../support/company';
import { sendWork } from '../support/fieldWork';
import { expectWholeCard, waitingCard } from './support/cards';
import { DATABASES, newInstallation, serve, serveAgain } from './support/jobcard';

describe.each(DATABASES)('a server on %s', (kind) => {
  it('has the card on restart when it is killed just after it answers a push, and then an upload', async () => {
    const settings = await newInstallation(kind);
    let server = await serve(settings);
    const company = await setUpCompany(server.url);
    const product = await company.addProduct({ stock: 10 });
    const card = await waitingCard(company, product);

    await sendWork(company.technician.api, { ...card, files: [] });
    await server.stop('SIGKILL');
    server = await serveAgain(settings, server);
    expect(await company.job(card.jobId)).toMatchObject({
      status: 'completed',
      jobProducts: [{ quantity: 2 }],
    });
    expect(await company.stockOf(product.id)).toBe(8);

    // The ops go again too, as they would from a phone that missed the reply.
    await sendWork(company.technician.api, card);
    await server.stop('SIGKILL');
    await serveAgain(settings, server);
    await expectWholeCard(company.admin.api, card);
    expect(await company.stockOf(product.id)).toBe(8);
  });
});
