import {
  formatLocation,
  formatMoment,
  localPhone,
  readableInk,
  STATUS_LABELS,
  type JobDetail,
} from '@jobcard/domain';
import { facts, heading, MUTED, type Pen } from './blocks';
import type { Picture } from './pictures';
import { CONTENT_WIDTH, MARGIN } from './sheet';

const LOGO = { width: 110, height: 56 };
const TITLE_WIDTH = 150;
const HALF = CONTENT_WIDTH / 2;

export async function letterhead({ sheet, company }: Pen, jobTitle: string, logo: Picture): Promise<void> {
  const top = sheet.y;
  sheet.paint((doc) => doc.rect(0, 0, doc.page.width, 10).fill(company.primaryColor));

  const title = { width: TITLE_WIDTH, align: 'right' } as const;
  const right = { left: MARGIN + CONTENT_WIDTH - TITLE_WIDTH };
  const colour = readableInk(company.primaryColor);
  await sheet.row([{ ...title, text: 'Job card', size: 20, bold: true, colour }], right);
  await sheet.row([{ ...title, text: jobTitle, size: 12, bold: true }], right);
  await sheet.row([{ ...title, ...MUTED, text: 'This is not a tax invoice.' }], right);
  const titleFoot = sheet.y;

  sheet.y = top;
  if (typeof logo !== 'string') {
    sheet.paint((doc) => doc.image(logo, MARGIN, top, { fit: [LOGO.width, LOGO.height], valign: 'bottom' }));
    sheet.y += LOGO.height + 6;
  }
  const width = CONTENT_WIDTH - TITLE_WIDTH;
  await sheet.row([{ text: company.name, size: 14, bold: true, width }]);
  if (company.vatNumber) await sheet.row([{ ...MUTED, text: `VAT number ${company.vatNumber}`, width }]);
  sheet.y = Math.max(sheet.y, titleFoot) + 14;
}

// Keeps the two columns short, however many line breaks an address has.
const oneLine = (text: string | null): string | null => text && text.replace(/,?\s*[\r\n]\s*/g, ', ');

export async function particulars(pen: Pen, job: JobDetail): Promise<void> {
  const { sheet } = pen;
  const { client } = job;
  const top = sheet.y;
  await facts(
    pen,
    [
      ['Status', STATUS_LABELS[job.status]],
      ['Technician', oneLine(job.assigneeName)],
      ['Scheduled', formatMoment(job.scheduledAt)],
      ['Started', job.startedAt && formatMoment(job.startedAt)],
      ['GPS at start', formatLocation(job.startLat, job.startLng, job.startAccuracy)],
      ['Completed', job.completedAt && formatMoment(job.completedAt)],
      ['GPS at end', formatLocation(job.completeLat, job.completeLng, job.completeAccuracy)],
    ],
    { left: MARGIN + HALF + 10, width: HALF - 10 },
  );
  await sheet.beside(top, () =>
    facts(
      pen,
      [
        ['Client', oneLine(client.name)],
        ['Address', oneLine(client.address)],
        ['Contact', oneLine(client.contactName)],
        ['Phone', localPhone(client.phone)],
        ['E-mail', client.email],
      ],
      { left: MARGIN, width: HALF - 10 },
    ),
  );
}

export async function descriptionAndNotes(pen: Pen, job: JobDetail): Promise<void> {
  await heading(pen, 'Description');
  await pen.sheet.paragraph(job.description);
  if (job.notes.trim() === '') return;
  await heading(pen, 'Notes');
  await pen.sheet.paragraph(job.notes);
}
