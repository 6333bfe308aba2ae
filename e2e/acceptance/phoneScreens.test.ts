import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { setUpCompany } from '../support/company';
import { imageForm, sampleLogo, samplePhoto } from '../support/images';
import { openPhone } from '../support/phone';
import { useProduct } from '../support/product';

const product = useProduct({ pages: ['app'] });

async function startedJob({ withForm = false, browser = {} } = {}) {
  const company = await setUpCompany(product.url);
  const job = await company.addJob({ templateIds: withForm ? [(await company.addTemplate()).id] : [] });
  const phone = await openPhone(product, company.technician, browser);
  await phone.openJob(job.number);
  await phone.start();
  return { company, job, phone };
}

describe('the phone app', () => {
  it("wears the company's logo and colour on My jobs, also offline (check 1)", async () => {
    const company = await setUpCompany(product.url);
    await company.admin.api.put('/company/logo', imageForm(await sampleLogo()));
    await company.admin.api.patch('/company', { primaryColor: '#0A7F3F' });
    const phone = await openPhone(product, company.technician);
    expect(await phone.imageWidth('Sample Plumbing logo')).toBeGreaterThan(0);

    await phone.setOffline(true);
    await phone.reload();
    await phone.sees('No jobs assigned yet');
    await phone.sees('Sample Plumbing');
    expect(await phone.imageWidth('Sample Plumbing logo')).toBeGreaterThan(0);
    const colours = [
      await phone.page.getByRole('banner').evaluate((bar) => getComputedStyle(bar).borderBottomColor),
      await phone.text('My jobs').evaluate((heading) => getComputedStyle(heading).color),
    ];
    expect(colours).toEqual(['rgb(10, 127, 63)', 'rgb(10, 127, 63)']);
  });

  it('blocks completion on an unticked required item, and highlights it (check 6)', async () => {
    const { company, job, phone } = await startedJob({ withForm: true });
    await phone.addTime('8', '9');
    await phone.tab('Forms');
    await phone.tap(/^Geyser check/);
    await phone.page.getByRole('radio', { name: 'No' }).click();
    await phone.page.getByRole('radio', { name: 'Worn' }).click();
    await phone.fill({
      'Pressure in kPa, required': '0',
      'Serial number, required': 'KW-150',
      'Next service': '6.1.2028',
    });
    await phone.tap('Done');

    await phone.tap('Complete');
    await phone.sees('This job cannot be completed yet');
    expect(await phone.button('Confirm').isDisabled()).toBe(true);
    await phone.tap('Tick "Power isolated" in Geyser check.');
    await phone.sees('Tick this to complete the job.');
    const highlighted = phone.page.locator('[aria-invalid=true]').filter({ visible: true });
    expect(await highlighted.allInnerTexts()).toEqual([expect.stringContaining('Power isolated')]);

    await highlighted.click();
    await phone.tap('Done');
    await phone.fill({ "Signer's name": 'Sample Signer' });
    await phone.scribble();
    await phone.tap('Confirm');
    await expect.poll(async () => (await company.job(job.id)).status).toBe('completed');
    expect((await company.job(job.id)).formResponses[0]?.answers).toEqual({
      isolated: true,
      leaks: false,
      pressure: 0,
      serial: 'KW-150',
      condition: 'Worn',
      nextService: '2028-01-06',
    });
  });

  it('rejects a time entry that ends before it starts, unless it ended after midnight (check 7)', async () => {
    const { company, job, phone } = await startedJob();
    await phone.tap('Add time');
    await phone.fill({ Day: '5/1/2027', Start: '22h30', End: '1' });
    await phone.tap('Save');
    await phone.sees('The end must be after the start.');
    expect(await phone.field('End').getAttribute('aria-invalid')).toBe('true');
    expect(await phone.field('Start').inputValue()).toBe('22h30');
    expect((await company.job(job.id)).timeEntries).toEqual([]);

    await phone.page.getByRole('checkbox', { name: 'Ended after midnight' }).click();
    await phone.tap('Save');
    await expect
      .poll(async () => (await company.job(job.id)).timeEntries)
      .toMatchObject([{ start: '2027-01-05T20:30:00.000Z', end: '2027-01-05T23:00:00.000Z' }]);
  });

  it('offers the gallery when the camera is denied, and starts without location (check 10)', async () => {
    const { phone } = await startedJob({ browser: { permissions: ['notifications'] } });
    await phone.sees('location not captured');
    await phone.tab('Photos');
    await phone.tap('Camera');
    await phone.sees('The camera is not allowed');
    await phone.choosePhotos('Choose from gallery', [await samplePhoto()]);
    expect(await phone.imageWidth('Photo 1')).toBe(1200);
    await phone.sees('Uploaded');
  });

  it('keeps a photo upright at 1600 px, never enlarges one, and says when a file is no photo', async () => {
    const { company, job, phone } = await startedJob();
    const sized = async (width: number) => sharp(await samplePhoto()).resize(width);
    const turned = await (await sized(4000)).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    await phone.tab('Photos');
    await phone.choosePhotos('Camera', [turned]);
    await phone.sees('1 of 20 photos');
    await phone.choosePhotos('Gallery', [Buffer.from('no image'), await (await sized(400)).png().toBuffer()]);
    await phone.sees('A photo could not be read. Take or choose it again.');
    await phone.sees('2 of 20 photos');

    await phone.outboxEmpties();
    const kept = (await company.job(job.id)).photos.map(async ({ remoteKey }) =>
      sharp(await company.admin.api.bytes(`/media/${remoteKey}`)).metadata(),
    );
    expect(await Promise.all(kept)).toMatchObject([
      { format: 'jpeg', width: 1200, height: 1600 },
      { format: 'jpeg', width: 400, height: 300 },
    ]);
  });

  it('keeps the page still under a signing finger, and the strokes when the keyboard opens', async () => {
    const { phone } = await startedJob();
    await phone.addTime('8', '9');
    await phone.page.setViewportSize({ width: 360, height: 480 });
    await phone.tap('Complete');
    await phone.pad.scrollIntoViewIfNeeded();
    const before = await phone.pad.boundingBox();

    const touch = await phone.page.context().newCDPSession(phone.page);
    const at = (step: number) => [{ x: 100 + step * 4, y: before!.y + 20 + step * 10 }];
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
    for (let step = 1; step <= 12; step++) {
      await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step) });
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    expect(await phone.pad.boundingBox()).toEqual(before);

    await phone.page.setViewportSize({ width: 340, height: 400 });
    await phone.fill({ "Signer's name": 'Sample Signer' });
    const { channels } = await sharp(await phone.pad.locator('canvas').screenshot()).stats();
    expect(channels[0]?.min).toBeLessThan(60);
    await phone.tap('Confirm');
    await phone.onScreen('My jobs');
  });

  it('reaches the last product of a long list by scrolling', async () => {
    const { company, phone } = await startedJob();
    for (let number = 100; number < 220; number++) await company.addProduct({ name: `Part ${number}` });
    await phone.tap('Sync');
    await phone.tab('Products');
    await phone.tap('Add product');
    await phone.button(/^Part 102 /).hover();
    const scrolledToLast = () =>
      phone.page.mouse.wheel(0, 6_000).then(() => phone.button(/^Part 219 /).count());
    // The list draws its next rows while the browser is idle.
    await expect.poll(scrolledToLast, { interval: 1_000, timeout: 120_000 }).toBe(1);
  });

  it('lets the contact be corrected before Start, as it is typed', async () => {
    const company = await setUpCompany(product.url);
    const job = await company.addJob();
    const phone = await openPhone(product, company.technician);
    await phone.openJob(job.number);
    await phone.tap('Edit contact');
    await phone.fill({ 'Contact name': ' Sample Contact ', Phone: '082 123' });
    await phone.tap('Save');
    await phone.sees('Enter a phone number, such as 082 123 4567.');
    await phone.fill({ Phone: '(082) 123-4567' });
    await phone.tap('Save');
    await expect
      .poll(() => company.admin.api.get(`/clients/${job.clientId}`))
      .toMatchObject({ contactName: 'Sample Contact', phone: '+27821234567' });
  });

  it('asks nothing of any server but its own', async () => {
    const company = await setUpCompany(product.url);
    const phone = await openPhone(product);
    const origins = new Set<string>();
    phone.page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
    await phone.page.reload();
    await phone.signIn(company.technician);
    await phone.readyForOffline();
    expect([...origins]).toEqual([product.url]);
  });
});
