import {
  formatAnswer,
  formatMoment,
  formsOn,
  ownValue,
  templateFinder,
  type JobDetail,
  type Photo,
} from '@jobcard/domain';
import { frame, heading, MUTED, notice, table, type Pen } from './blocks';
import type { Picture } from './pictures';
import { CONTENT_WIDTH, MARGIN } from './sheet';

const GAP = 12;
const PHOTO = { width: (CONTENT_WIDTH - GAP) / 2, height: 187 };
const SIGNATURE = { width: PHOTO.width, height: 90 };

export async function forms(pen: Pen, job: JobDetail): Promise<void> {
  for (const { template, answers } of formsOn(job, templateFinder(job.templates))) {
    await heading(pen, template.name);
    await table(
      pen,
      [
        { title: 'Question', width: CONTENT_WIDTH / 2 },
        { title: 'Answer', width: CONTENT_WIDTH / 2 },
      ],
      template.fields.map((field) => [field.label, formatAnswer(field, ownValue(answers, field.key))]),
    );
  }
}

export interface PhotoToShow extends Photo {
  picture: Promise<Picture>;
}

export async function photos(pen: Pen, all: PhotoToShow[]): Promise<void> {
  const { sheet } = pen;
  for (let first = 0; first < all.length; first += 2) {
    const pair = all.slice(first, first + 2);
    const beneath = (textOf: (photo: Photo) => string, style = {}): ReturnType<typeof sheet.measure> =>
      sheet.measure(
        [0, 1].map((side) => {
          const photo = pair[side];
          return { ...style, text: photo ? textOf(photo) : '', size: 8.5, width: CONTENT_WIDTH / 2 };
        }),
      );
    const times = await beneath((photo) => formatMoment(photo.takenAt), MUTED);
    const captions = await beneath((photo) => photo.caption?.replace(/\s+/g, ' ') ?? '');
    const height = PHOTO.height + 4 + times.height + captions.height;

    if (first === 0) await heading(pen, 'Photos', height);
    else sheet.y += 8;
    await sheet.reserve(height);
    for (const [side, photo] of pair.entries()) {
      await frame(pen, 'Photo', await photo.picture, { ...PHOTO, left: MARGIN + side * (PHOTO.width + GAP) });
    }
    sheet.y += PHOTO.height + 4;
    await sheet.draw(times);
    await sheet.draw(captions);
  }
}

/** When the office last changed the card after its completion. */
function editedAfterSigning({ history }: JobDetail): string | undefined {
  const completion = history.findIndex((entry) => entry.kind === 'completed');
  if (completion === -1) return undefined;
  return history
    .slice(completion + 1)
    .findLast((entry) => entry.kind === 'corrected' || entry.kind === 'edited' || entry.kind === 'accepted')
    ?.at;
}

export async function signOff(pen: Pen, job: JobDetail, picture: Picture): Promise<void> {
  const { sheet } = pen;
  if (!job.signature) {
    await heading(pen, 'Signature', 14);
    return sheet.paragraph('Not signed.', MUTED);
  }
  const editedAt = editedAfterSigning(job);
  await heading(pen, 'Signature', SIGNATURE.height + (editedAt ? 66 : 32));
  await frame(pen, 'Signature', picture, SIGNATURE);
  sheet.y += SIGNATURE.height + 4;
  await sheet.paragraph(job.signature.signerName, { bold: true });
  await sheet.paragraph(`Signed ${formatMoment(job.signature.signedAt)}`, MUTED);
  if (editedAt) {
    await notice(pen, `The office edited this card after it was signed, last on ${formatMoment(editedAt)}.`);
  }
}
