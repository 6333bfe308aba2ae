import { randomUUID } from 'node:crypto';
import { HOUR } from '@jobcard/domain';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { ok } from '../testing/caller';
import { startBilling } from './testing/billing';
import { pdfText } from './testing/readBack';

const EDITED = 'The office edited this card after it was signed, last on 6 Jan 2027, 09:00.';

let server, office, admin, job;
beforeEach(async () => {
  office = await startBilling();
  ({ server, admin } = office);
  job = await office.complete();
});

const download = (caller = admin, id = job.id) => caller.get(`/jobs/${id}/pdf`);
const downloadSigned = (id = job.id) => admin.get(`/jobs/${id}/pdf?as=signed`);
const textNow = async () => (await pdfText((await download()).bytes)).replaceAll('\n', ' ');

async function pngForm(width, fields = {}) {
  const png = await sharp({ create: { width, height: 40, channels: 3, background: '#333' } })
    .png()
    .toBuffer();
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([png]), 'image.png');
  return form;
}

describe('GET /jobs/:id/pdf', () => {
  it("sends the job card under the job's number", async () => {
    const { headers, bytes } = await download();
    expect(headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment; filename="JC-00002.pdf"',
    });
    const text = await pdfText(bytes);
    expect(text).toContain('Subtotal R1,200.00\nVAT at 15% R180.00\nTotal R1,380.00');
    expect(text).not.toContain('edited');
  });

  it('shows the logo, and the signature once its file has arrived', async () => {
    expect(await textNow()).toContain('Signature awaited');
    await ok(admin.put('/company/logo', await pngForm(111)));
    await ok(office.technician.post(`/jobs/${job.id}/photos`, await pngForm(222, { id: job.signature.id })));
    expect(await textNow()).not.toContain('awaited');
    expect((await download()).bytes.toString('latin1').match(/\/Width \d+/g)).toEqual([
      '/Width 111',
      '/Width 222',
    ]);
  });

  it.each([
    ['a correction', () => ok(admin.post(`/jobs/${job.id}/corrections`, { changes: [office.line(job.id)] }))],
    ['new notes', () => ok(admin.patch(`/jobs/${job.id}`, { notes: 'Added by the office' }))],
    ['accepted late work', () => review('accept')],
  ])('notes %s after signing', async (_, edit) => {
    await server.advance(HOUR);
    await edit();
    expect(await textNow()).toContain(EDITED);
  });

  it('does not count dismissed work or invoicing as an edit', async () => {
    await review('dismiss');
    await ok(
      admin.post('/exports', { from: '2027-01-01', to: '2027-01-31', format: 'xero', markInvoiced: true }),
    );
    expect(await textNow()).toContain('Status Invoiced');
    expect(await textNow()).not.toContain('edited');
  });

  it('says what changed beside the signature, and still prints the card as it was signed', async () => {
    await ok(admin.post(`/jobs/${job.id}/corrections`, { changes: [office.line(job.id, { quantity: 1 })] }));
    await ok(admin.patch(`/jobs/${job.id}`, { notes: 'Added by the office' }));
    expect(await textNow()).toContain(
      'Changed since it was signed Added: 1 × Ball valve at R150.00 Signed for R1,380.00, now R1,552.50',
    );
    const { headers, bytes } = await downloadSigned();
    const signed = await pdfText(bytes);
    expect(headers['content-disposition']).toBe('attachment; filename="JC-00002-as-signed.pdf"');
    expect(signed).toContain('JC-00002, as signed');
    expect(signed).toContain('Total R1,380.00');
    expect(signed).not.toMatch(/Changed|edited|Added by the office/);
  });

  it('keeps the names of the day that it was signed', async () => {
    await ok(admin.patch(`/products/${job.jobProducts[0].productId}`, { name: 'Renamed', sku: 'Renamed' }));
    await ok(admin.patch(`/clients/${job.clientId}`, { name: 'Renamed', address: '2 Renamed Road' }));
    for (const text of [await textNow(), await pdfText((await downloadSigned()).bytes)]) {
      expect(text).toContain('Ball valve');
      expect(text).not.toMatch(/Renamed|Changed/);
    }
  });

  it('has no signed copy of a job that is not signed, and knows no other kind of copy', async () => {
    const unsigned = await downloadSigned((await office.addJob()).id);
    expect([unsigned.status, unsigned.body.error.message]).toEqual([
      404,
      expect.stringContaining('no signed copy'),
    ]);
    expect((await admin.get(`/jobs/${job.id}/pdf?as=billed`)).status).toBe(400);
  });

  it("is for the company's managers alone", async () => {
    const replies = [
      download(await server.signUp()),
      download(office.technician),
      download(server.anonymous),
      download(admin, randomUUID()),
    ];
    expect((await Promise.all(replies)).map((reply) => reply.status)).toEqual([404, 403, 401, 404]);
  });
});

async function review(decision) {
  await office.send(office.line(job.id));
  await ok(admin.post(`/jobs/${job.id}/review`, { decision }));
}
