import { expect, it } from 'vitest';
import { setUpCompany } from '../support/company';
import { openPhone } from '../support/phone';
import { useProduct } from '../support/product';

const product = useProduct({ pages: ['app'] });

it('a signed card outlasts the loss of the whole database, and Sign-in says that it is there', async () => {
  const company = await setUpCompany(product.url);
  const job = await company.addJob();
  const phone = await openPhone(product, company.technician);
  await phone.setOffline(true);
  await phone.openJob(job.number);
  await phone.start();
  for (const name of ['Add time', 'Took 60 minutes', 'Save']) await phone.tap(name);
  await phone.complete('Sample Signer');
  await phone.sees('Completed-pending-sync');

  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('Storage.clearDataForOrigin', { origin: product.url, storageTypes: 'indexeddb' });
  await phone.page.reload();
  await phone.sees(/\d+ changes .* on this phone/);

  await phone.setOffline(false);
  await phone.signIn(company.technician);
  await expect
    .poll(() => company.job(job.id))
    .toMatchObject({
      status: 'completed',
      totals: { billableHours: 1 },
      signature: { imageKey: expect.any(String) },
    });
});
