import {
  formatAnswer,
  formatPhotoDate,
  formsOn,
  isBlankForm,
  ownValue,
  templateFinder,
  type JobDetail,
  type Photo,
} from '@jobcard/domain';
import { frame, heading, MUTED, table, type Pen } from './blocks';
import type { Picture } from './pictures';
import { CONTENT_WIDTH, MARGIN } from './sheet';

const GAP = 12;
const PHOTO = { width: (CONTENT_WIDTH - GAP) / 2, height: 187 };

export async function forms(pen: Pen, job: JobDetail): Promise<void> {
  for (const { template, answers } of formsOn(job, templateFinder(job.templates))) {
    if (isBlankForm({ template, answers })) {
      await heading(pen, template.name, 14);
      await pen.sheet.paragraph('Empty: no answers were given.', MUTED);
      continue;
    }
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
    const times = await beneath(formatPhotoDate, MUTED);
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
