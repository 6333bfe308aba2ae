import type { Company, JobDetail } from '@jobcard/domain';
import { MUTED } from './blocks';
import { charges, timeEntries } from './charges';
import { descriptionAndNotes, letterhead, particulars } from './opening';
import { PictureQueue, type Picture, type ReadImage } from './pictures';
import { forms, photos } from './proof';
import { CONTENT_WIDTH, Sheet } from './sheet';
import { signOff } from './signOff';

export interface PdfSource {
  job: JobDetail;
  /** The job is the copy that the client signed. */
  asSigned?: boolean;
  company: Company;
  readLogo: ReadImage;
  readFile: (key: string) => ReturnType<ReadImage>;
  now: number;
}

export async function jobCardPdf({
  job,
  asSigned,
  company,
  readLogo,
  readFile,
  now,
}: PdfSource): Promise<Buffer> {
  const title = asSigned ? `${job.number}, as signed` : job.number;
  const pictures = new PictureQueue();
  const pictureOf = async (key: string | null | undefined, format: 'jpeg' | 'png'): Promise<Picture> =>
    key ? pictures.add(() => readFile(key), format) : 'awaited';
  const logo = pictures.add(readLogo, 'png');
  const signature = pictureOf(job.signature?.imageKey, 'png');
  const shown = job.photos.map((photo) => ({ ...photo, picture: pictureOf(photo.remoteKey, 'jpeg') }));

  const draw = async (): Promise<Buffer> => {
    const sheet = new Sheet();
    const pen = { sheet, company };
    await letterhead(pen, title, await logo);
    await particulars(pen, job);
    await descriptionAndNotes(pen, job);
    await timeEntries(pen, job);
    await charges(pen, job);
    await forms(pen, job);
    await signOff(pen, job, await signature);
    await photos(pen, shown);
    const info = { Title: `Job card ${title}`, Author: company.name, CreationDate: new Date(now) };
    return sheet.finish(info, (page, pages) => [
      { ...MUTED, size: 8, width: CONTENT_WIDTH - 100, text: `Job card ${title}. Not a tax invoice.` },
      { ...MUTED, size: 8, width: 100, align: 'right', text: `Page ${page} of ${pages}` },
    ]);
  };
  // The pictures are prepared while the text is laid out. Awaiting them here too catches an early failure.
  const [pdf] = await Promise.all([draw(), signature, ...shown.map((photo) => photo.picture)]).finally(() =>
    pictures.clear(),
  );
  return pdf;
}
