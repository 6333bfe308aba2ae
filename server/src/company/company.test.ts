import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { ok } from '../testing/caller';
import { fileForm } from '../testing/office';
import { startServer } from '../testing/server';

let server, admin;
beforeEach(async () => {
  server = await startServer();
  admin = await server.signUp();
});

test('settings are stored as cleaned, and a patch leaves the others alone', async () => {
  await ok(
    admin.patch('/company', { primaryColor: '0a7f3f', vatNumber: '412 345 6789', hourlyRateCents: 45_000 }),
  );
  await ok(admin.patch('/company', { vatRate: 0 }));
  await ok(admin.patch('/company', {}));
  const employee = await server.addUser(admin);
  expect(employee.company).toEqual({
    ...admin.company,
    primaryColor: '#0A7F3F',
    vatNumber: '4123456789',
    hourlyRateCents: 45_000,
    vatRate: 0,
  });
});

test("a patch reaches neither the subscription nor another company's rate", async () => {
  const other = await server.signUp();
  const company = await ok(
    admin.patch('/company', { subscriptionStatus: 'active', logoUrl: 'x', hourlyRateCents: 100 }),
  );
  expect(company).toEqual({ ...admin.company, hourlyRateCents: 100 });
  expect(await ok(other.get('/company'))).toEqual(other.company);
});

test('one wrong field saves nothing, and is named', async () => {
  const { status, body } = await admin.patch('/company', { name: 'Renamed', vatRate: 15 });
  expect([status, Object.keys(body.error.fields)]).toEqual([400, ['vatRate']]);
  expect(await ok(admin.get('/company'))).toEqual(admin.company);
});

describe('the logo', () => {
  const GREEN = [10, 127, 63];
  const picture = (width = 800, height = 400, alpha = 1) =>
    sharp({ create: { width, height, channels: 4, background: { r: 10, g: 127, b: 63, alpha } } });
  const upload = (bytes) => admin.put('/company/logo', fileForm(bytes));

  async function served(bytes) {
    const { logoUrl } = await ok(upload(bytes));
    const reply = await server.anonymous.get(logoUrl);
    expect(reply.headers['content-type']).toBe('image/png');
    const pixels = await sharp(reply.bytes).ensureAlpha().raw().toBuffer();
    return { ...(await sharp(reply.bytes).metadata()), pixel: [...pixels.subarray(0, 4)] };
  }

  test.each([
    ['a PNG', () => picture().png()],
    ['a 16-bit interlaced PNG', () => picture().toColourspace('rgb16').png({ progressive: true })],
    ['a progressive JPEG', () => picture().jpeg({ progressive: true })],
    ["a printer's CMYK JPEG", () => picture().removeAlpha().withIccProfile('cmyk').jpeg({ quality: 100 })],
    ['a wide-gamut JPEG', () => picture().withIccProfile('p3').jpeg()],
    ['a WebP', () => picture().webp()],
    ['a GIF', () => picture().gif()],
  ])('from %s is a small PNG of the same colour, whatever the file is called', async (_name, make) => {
    const logo = await served(await make().toBuffer());
    expect(logo).toMatchObject({ format: 'png', width: 256, height: 128 });
    GREEN.forEach((channel, at) => expect(Math.abs(logo.pixel[at] - channel)).toBeLessThan(16));
  });

  test("is turned upright, and loses the camera's metadata", async () => {
    const logo = await served(await picture().withMetadata({ orientation: 6 }).jpeg().toBuffer());
    expect([logo.width, logo.height, logo.exif]).toEqual([128, 256, undefined]);
  });

  test('keeps its transparency, and is not enlarged', async () => {
    const logo = await served(await picture(40, 20, 0).png().toBuffer());
    expect([logo.width, logo.pixel[3]]).toEqual([40, 0]);
  });

  test.each([
    ['an empty file', async () => Buffer.alloc(0), 400, /must be a PNG/],
    ['a PDF', async () => Buffer.from('%PDF-1.7'), 400, /must be a PNG/],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      400,
      /must be a PNG/,
    ],
    ['half a JPEG', async () => (await picture().jpeg().toBuffer()).subarray(0, 1_000), 400, /cut short/],
    [
      'too many pixels',
      () => picture(6_000, 5_000).png({ compressionLevel: 1 }).toBuffer(),
      400,
      /6000 × 5000/,
    ],
    ['too many bytes', async () => Buffer.alloc(10 * 1024 * 1024 + 1), 413, /10 MB/],
  ])('stays as it was after %s is refused', async (_name, make, status, message) => {
    const { logoUrl } = await ok(upload(await picture().png().toBuffer()));
    expect(await upload(await make())).toMatchObject({
      status,
      body: { error: { message: expect.stringMatching(message) } },
    });
    expect((await ok(admin.get('/company'))).logoUrl).toBe(logoUrl);
  });

  test('needs a whole form with a file in it', async () => {
    const headers = { 'content-type': 'multipart/form-data; boundary=x' };
    const cutShort = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\nabc';
    expect((await admin.put('/company/logo', { file: 'logo.png' })).status).toBe(400);
    expect((await admin.put('/company/logo', '--x--\r\n', headers)).status).toBe(400);
    expect((await admin.put('/company/logo', cutShort, headers)).status).toBe(400);
    expect((await admin.put('/company/logo', 'abc', { 'content-type': 'multipart/form-data' })).status).toBe(
      400,
    );
  });

  test('has a new address each time, and an old or removed one is gone', async () => {
    const png = await picture().png().toBuffer();
    const [first, second] = [await ok(upload(png)), await ok(upload(png))];
    expect((await server.anonymous.get(first.logoUrl)).status).toBe(404);
    expect((await ok(admin.delete('/company/logo'))).logoUrl).toBeNull();
    expect((await server.anonymous.get(second.logoUrl)).status).toBe(404);
  });
});
