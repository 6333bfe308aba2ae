import { editedAfterSigning, formatMoment, formatRand, type JobDetail } from '@jobcard/domain';
import { frame, heading, MUTED, type Pen } from './blocks';
import type { Picture } from './pictures';
import { CONTENT_WIDTH, MARGIN } from './sheet';

const GAP = 12;
const COLUMN = (CONTENT_WIDTH - GAP) / 2;
const SIGNATURE = { width: COLUMN, height: 90 };
const CHANGES_LISTED = 50;

/** Each way in which the card is not what its signature was given for. */
function changesSinceSigning(job: JobDetail): string[] {
  const { signed, totals } = job;
  const differences = signed?.differences ?? [];
  const changes = differences.slice(0, CHANGES_LISTED).map(({ message }) => message);
  if (differences.length > CHANGES_LISTED) changes.push(`And ${differences.length - CHANGES_LISTED} more`);
  if (signed && signed.totals.totalCents !== totals.totalCents)
    changes.push(`Signed for ${formatRand(signed.totals.totalCents)}, now ${formatRand(totals.totalCents)}`);
  const editedAt = editedAfterSigning(job);
  if (editedAt)
    changes.push(`The office edited this card after it was signed, last on ${formatMoment(editedAt)}.`);
  return changes;
}

export async function signOff(pen: Pen, job: JobDetail, picture: Picture): Promise<void> {
  const { sheet } = pen;
  if (!job.signature) {
    await heading(pen, 'Signature', 14);
    return sheet.paragraph('Not signed.', MUTED);
  }
  const { signerName, signedAt } = job.signature;
  const name = await sheet.measure([{ text: signerName.replace(/\s+/g, ' '), bold: true, width: COLUMN }]);
  await heading(pen, 'Signature', SIGNATURE.height + name.height + 20);
  const top = sheet.y;
  await frame(pen, 'Signature', picture, SIGNATURE);
  sheet.y += SIGNATURE.height + 4;
  await sheet.draw(name);
  await sheet.paragraph(`Signed ${formatMoment(signedAt)}`, MUTED);

  const changes = changesSinceSigning(job);
  if (changes.length === 0) return;
  await sheet.beside(top, async () => {
    const style = { left: MARGIN + COLUMN + GAP, padding: 2 };
    await sheet.row([{ text: 'Changed since it was signed', bold: true, width: COLUMN }], style);
    for (const text of changes) await sheet.row([{ text, width: COLUMN }], style);
  });
}
