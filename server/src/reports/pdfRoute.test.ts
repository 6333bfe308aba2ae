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
const textNow = async () => pdfText((await download()).bytes);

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
