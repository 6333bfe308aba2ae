import type { Company } from '@jobcard/domain';
import sharp from 'sharp';
import { loadCompany } from '../accounts/company';
import { writeCompany } from '../db/write';
import type { Context } from '../http/context';
import { errors } from '../http/errors';

const FORMATS = ['png', 'jpeg', 'webp', 'gif'];
const MOST_PIXELS = 25_000_000;
/** Every phone downloads the logo, most of them on prepaid data. */
const LONG_EDGE = 256;

/** An upright sRGB PNG with none of the upload's metadata. The bytes alone say what the upload is. */
async function smallPng(upload: Buffer): Promise<Buffer> {
  const header = await Promise.resolve()
    .then(() => sharp(upload, { limitInputPixels: false }).metadata())
    .catch(() => undefined);
  if (!header || !FORMATS.includes(header.format)) {
    throw errors.invalidField('file', 'The logo must be a PNG, JPEG, WebP or GIF image.');
  }
  if (header.width * header.height > MOST_PIXELS) {
    const size = `${header.width} × ${header.height}`;
    throw errors.invalidField(
      'file',
      `The image is ${size}. Use one of at most ${MOST_PIXELS / 1e6} megapixels.`,
    );
  }
  try {
    // Cameras write files that draw harmless warnings, on which sharp would fail by default.
    return await sharp(upload, { failOn: 'error', autoOrient: true })
      .resize(LONG_EDGE, LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
      .png({ palette: true })
      .toBuffer();
  } catch {
    throw errors.invalidField('file', 'The image is damaged or cut short. Save it again, then upload it.');
  }
}

const logoPath = (companyId: string, file: string): string => `/logos/${companyId}/${file}`;

async function storeLogo(
  context: Context,
  companyId: string,
  logo: { logoUrl: string | null; logoKey: string | null },
): Promise<Company> {
  const { company, oldKey } = await writeCompany(context, companyId, async ({ db, now }) => {
    const old = await db
      .selectFrom('companies')
      .select('logoKey')
      .where('id', '=', companyId)
      .executeTakeFirstOrThrow();
    await db.updateTable('companies').set(logo).where('id', '=', companyId).execute();
    return { company: await loadCompany(db, companyId, now), oldKey: old.logoKey };
  });
  if (oldKey) await context.media.remove(oldKey);
  return company;
}

export async function replaceLogo(context: Context, companyId: string, upload: Buffer): Promise<Company> {
  const png = await smallPng(upload);
  const file = `${context.newId()}.png`;
  const logoKey = `${companyId}/logo-${file}`;
  await context.media.put(logoKey, png);
  return storeLogo(context, companyId, { logoUrl: logoPath(companyId, file), logoKey });
}

export const removeLogo = (context: Context, companyId: string): Promise<Company> =>
  storeLogo(context, companyId, { logoUrl: null, logoKey: null });

/** Only the present logo is served. */
export async function readLogo({ db, media }: Context, companyId: string, file: string): Promise<Buffer> {
  const company = await db
    .selectFrom('companies')
    .select(['logoUrl', 'logoKey'])
    .where('id', '=', companyId)
    .executeTakeFirst();
  const key = company?.logoUrl === logoPath(companyId, file) ? company.logoKey : null;
  const bytes = key && (await media.get(key));
  if (!bytes) throw errors.notFound('logo');
  return bytes;
}
