import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import config from '../../mobile/app.json';
import { setUpCompany } from '../support/company';
import { openPhone } from '../support/phone';
import { useProduct } from '../support/product';

const product = useProduct({ pages: ['app'] });

async function startedJob() {
  const company = await setUpCompany(product.url);
  const job = await company.addJob();
  const geolocation = { latitude: -33.9249, longitude: 18.4241, accuracy: 3_000 };
  const phone = await openPhone(product, company.technician, { geolocation });
  await phone.openJob(job.number);
  await phone.start();
  return { company, job, phone };
}

describe('the browser build', () => {
  it('has a manifest that installs it to the home screen, also offline', async () => {
    const phone = await openPhone(product, (await setUpCompany(product.url)).technician);
    await phone.setOffline(true);
    await phone.reload();
    const devTools = await phone.page.context().newCDPSession(phone.page);
    const { errors, manifest } = await devTools.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    expect(manifest).toMatchObject({
      name: 'Job Card',
      display: 'kStandalone',
      startUrl: `${product.url}/app/`,
    });
    const widths = manifest.icons.map(({ url }) =>
      phone.page.evaluate(
        async (icon) => (await createImageBitmap(await (await fetch(icon)).blob())).width,
        url,
      ),
    );
    expect(await Promise.all(widths)).toEqual([192, 512, 512]);
  });

  it('tells the office its version', async () => {
    const { admin, technician } = await setUpCompany(product.url);
    await openPhone(product, technician);
    expect((await admin.api.get('/phones')).items).toMatchObject([{ version: config.expo.version }]);
  });

  it("names HEIC when it cannot read such a photo, even under a JPEG's name", async () => {
    const { phone } = await startedJob();
    await phone.tab('Photos');
    await phone.choosePhotos('Gallery', [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')]);
    await phone.sees('This browser cannot read HEIC photos. Use the camera, or choose a JPEG or PNG.');
    expect(await phone.button(/^Photo \d/).count()).toBe(0);
  });

  it("sends a fix's accuracy, a photo's source and a signature of a few kB", async () => {
    const { company, job, phone } = await startedJob();
    await phone.tap('Start timer');
    await phone.addPhoto();
    await phone.complete();
    await phone.outboxEmpties();
    const card = await company.job(job.id);
    expect(card).toMatchObject({
      startAccuracy: 3_000,
      photos: [{ source: 'gallery', remoteKey: expect.any(String) }],
    });
    const signature = await company.admin.api.bytes(`/media/${card.signature.imageKey}`);
    expect(signature.length).toBeLessThan(3_000);
    expect((await sharp(signature).stats()).channels[0]).toMatchObject({ min: 0, max: 255 });
  });
});
