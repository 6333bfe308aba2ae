import { LIMITS } from '@jobcard/domain';
import { sampleClient, sampleTemplate } from '@jobcard/domain/samples';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { pdfPages, pdfText } from '../testing/readBack';
import { photoLikeJpeg, sampleCompany, sampleDetail } from '../testing/samples';
import { jobCardPdf } from './jobCardPdf';

const AT = '2027-01-05T22:30:00.000Z';

const pdfOf = (fields = {}, files = {}) =>
  jobCardPdf({
    job: sampleDetail(fields),
    company: sampleCompany(),
    readLogo: async () => files.logo,
    readFile: async (key) => files[key],
    now: 0,
  });
const textOf = async (fields, files) => pdfText(await pdfOf(fields, files));
const photo = (remoteKey, caption = null) => ({ id: remoteKey, remoteKey, caption, takenAt: AT });
const signature = (imageKey) => ({ signerName: 'Sample Signer', signedAt: AT, imageKey });
const plain = (width, height) => sharp({ create: { width, height, channels: 3, background: '#888' } });

const imageSizes = (pdf) =>
  [...pdf.toString('latin1').matchAll(/\/Width (\d+)\n\/Height (\d+)/g)].map(([, w, h]) => `${w}x${h}`);

describe('the job card PDF', () => {
  it('fits a bare job on one A4 page, and says what it is and what it lacks', async () => {
    const pdf = await pdfOf();
    const pages = await pdfPages(pdf);
    expect(pages).toHaveLength(1);
    for (const words of [
      'Job card',
      'not a tax invoice',
      'Sample Plumbing',
      'VAT number 4000000001',
      'JC-00001',
      'Sample Client',
      'Sample Technician',
      'Replace the geyser valve',
      'location not captured',
      'Not signed',
      'Total R0.00',
    ]) {
      expect(pages[0]).toContain(words);
    }
    expect(pdf.toString('latin1')).toContain('/MediaBox [0 0 595.28 841.89]');
    expect(pdf.toString('latin1')).toContain('/FontFile2');
    expect(pdf.toString('latin1')).not.toContain('Helvetica');
  });

  it('shows times in South African time, GPS stamps and form answers', async () => {
    const template = sampleTemplate();
    const text = await textOf({
      completedAt: AT,
      startLat: -33.92487,
      startLng: 18.42406,
      templates: [template],
      templateIds: [template.id],
      formResponses: [{ templateId: template.id, answers: { isolated: true, leaks: false, pressure: 0 } }],
    });
    for (const words of [
      'Completed 6 Jan 2027, 00:30',
      '-33.92487, 18.42406',
      'Geyser check',
      'Power isolated Ticked',
      'Any leaks No',
      'Pressure in kPa 0',
      'Serial number Not answered',
    ]) {
      expect(text).toContain(words);
    }
  });

  it('claims no more than it knows of a rough fix, a gallery photo, an empty form and an unpriced part', async () => {
    const template = sampleTemplate();
    const text = await textOf({
      startLat: -33.92487,
      startLng: 18.42406,
      startAccuracy: 3_000,
      photos: [{ ...photo(null), source: 'gallery' }],
      templates: [template],
      templateIds: [template.id],
      jobProducts: [{ productId: null, description: 'Brass elbow', quantity: 3, unitPriceCents: null }],
    });
    for (const words of [
      '-33.92, 18.42 (within 3 km)',
      'From the gallery, added 6 Jan 2027, 00:30',
      'Geyser check\nEmpty: no answers were given.',
      'Brass elbow 3 No price',
      'Parts with no price are not in this total.',
    ]) {
      expect(text).toContain(words);
    }
    expect(text).not.toContain('Taken');
  });

  it.each(['NFC', 'NFD'])('prints the letters of every South African language, typed as %s', async (form) => {
    const letters = 'ḓṱṅḽṋšêëôûïḒṰṄḼṊŠǀǁǂǃ';
    const template = sampleTemplate({ name: `Bold ${letters}`.normalize(form) });
    const text = await textOf({
      client: sampleClient({ name: letters.normalize(form) }),
      templates: [template],
      templateIds: [template.id],
    });
    expect(text).toContain(`Client ${letters}`);
    expect(text).toContain(`Bold ${letters}`);
  });

  it('prints text as typed, with a box for an emoji', async () => {
    const text = await textOf({ notes: 'ŉ klep\t-> 1x2 (a) \\n <b>\u0000 👍🏽 done\r\nnext' });
    expect(text).toContain('ʼn klep -> 1x2 (a) \\n <b> □ done\nnext');
  });

  it('wraps long notes over pages without losing a letter, even as one word', async () => {
    const pages = await pdfPages(await pdfOf({ notes: `${'ж'.repeat(15_000)} ${'щ '.repeat(2_000)}` }));
    expect(pages.length).toBeGreaterThan(2);
    expect(pages.join().match(/ж/g)).toHaveLength(15_000);
    expect(pages.join().match(/щ/g)).toHaveLength(2_000);
  });

  it("runs a table over pages, with its column names and the page's number on each", async () => {
    const jobProducts = Array.from({ length: 100 }, (_, index) => ({
      productId: `p${index}`,
      name: `Part ${index}`,
      sku: 'S',
      unit: 'each',
      quantity: 1,
      unitPriceCents: 100,
    }));
    const pages = await pdfPages(await pdfOf({ jobProducts }));
    expect(pages.join().match(/Part \d+/g)).toEqual(jobProducts.map((line) => line.name));
    for (const [index, page] of pages.entries()) {
      expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
      expect(page.includes('Unit price')).toBe(page.includes('Part '));
    }
  });

  it('refuses a card that would run to thousands of pages, and names the limit', async () => {
    const fields = Array.from({ length: LIMITS.fieldsPerForm }, (_, at) => ({
      key: `k${at}`,
      label: 'Note',
      type: 'text',
    }));
    const template = sampleTemplate({ fields });
    const answers = Object.fromEntries(fields.map(({ key }) => [key, 'x\n'.repeat(LIMITS.answerLength / 2)]));
    await expect(
      pdfOf({ templates: [template], formResponses: [{ templateId: template.id, answers }] }),
    ).rejects.toMatchObject({ statusCode: 413, message: expect.stringContaining('at most 500 pages') });
  });

  it('does not keep a small PDF waiting for all the photos of a large one', async () => {
    const reads = [];
    const files = new Proxy({}, { get: (_files, key) => void reads.push(key) });
    const many = Array.from({ length: 60 }, (_, at) => photo(`large${at}`));
    await Promise.all([pdfOf({ photos: many }, files), pdfOf({ photos: [photo('small')] }, files)]);
    expect(reads.slice(0, 15)).toContain('small');
  });

  it('shows the logo, the signature, and a photo the right way up with its caption', async () => {
    const pdf = await pdfOf(
      { signature: signature('signature'), photos: [photo('turned', 'Before the repair')] },
      {
        logo: await plain(64, 32).png().toBuffer(),
        signature: await plain(300, 100).ensureAlpha(0.5).png().toBuffer(),
        turned: await plain(1600, 1200).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
      },
    );
    const pages = await pdfPages(pdf);
    expect(pages.join()).toContain('Before the repair');
    expect(pages.join()).toContain('Sample Signer\nSigned 6 Jan 2027, 00:30');
    expect(imageSizes(pdf)).toEqual(['64x32', '300x100', '600x800']);
  });

  it('shows a file that is still on the phone as awaited', async () => {
    const text = await textOf({ signature: signature(null), photos: [photo(null)] });
    expect(text).toContain('Signature awaited from the phone');
    expect(text).toContain('Photo awaited from the phone');
  });

  it('carries on past images that are damaged, huge or missing', async () => {
    const whole = await photoLikeJpeg(1);
    const files = {
      logo: Buffer.from('not an image'),
      whole,
      cutShort: whole.subarray(0, 9_000),
      headerOnly: Buffer.from([0xff, 0xd8, 0xff, 0xe0]),
      brokenPng: (await plain(50, 50).png().toBuffer()).fill(7, 40),
      huge: await plain(6_000, 5_000).toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer(),
    };
    const photos = ['whole', 'cutShort', 'headerOnly', 'huge', 'missing'].map((key) => photo(key));
    const text = await textOf({ photos, signature: signature('brokenPng') }, files);
    expect(text.match(/Photo could not be shown/g)).toHaveLength(4);
    expect(text).toContain('Signature could not be shown');
  });

  it('fails as a whole when a file cannot be read just now, and works again afterwards', async () => {
    const files = {
      get failing() {
        throw new Error('The disk is away');
      },
    };
    await expect(pdfOf({ photos: [photo('failing'), photo('failing')] }, files)).rejects.toThrow('disk');
    expect(await textOf({ photos: [photo('missing')] })).toContain('Photo could not be shown');
  });
});
