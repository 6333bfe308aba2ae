import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';
import { loadCompany } from '../../accounts/company';
import { readTogether } from '../../db/write';
import type { Context } from '../../http/context';
import { HttpError } from '../../http/errors';
import { readId, readQuery } from '../../http/input';
import { sendFile } from '../../http/sendFile';
import { loadJobDetail, loadSignedDetail } from '../../jobs/detail';
import { readJobImage } from '../../media/files';
import { jobCardPdf } from './jobCardPdf';

const OFFICE = { config: { access: 'manager', worksWhenExpired: true, heavy: true } } as const;

const pdfQuery = object({ as: string().oneOf(['signed'], 'as must be signed, or be left out.') });

const NO_SIGNED_COPY =
  'This job has no signed copy. Either it is not signed yet, or what was signed was not recorded.';

async function readLogo({ db, media }: Context, companyId: string): Promise<Buffer | undefined> {
  const { logoKey } = await db
    .selectFrom('companies')
    .select('logoKey')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  return logoKey === null ? undefined : media.get(logoKey);
}

export async function pdfRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  const { db } = context;

  app.get('/jobs/:id/pdf', OFFICE, async (request, reply) => {
    const { companyId } = request.user;
    const id = readId(request, 'job');
    const asSigned = readQuery(request, pdfQuery).as === 'signed';
    const now = context.now();
    const { job, company } = await readTogether(db, async (snapshot) => ({
      job: await (asSigned ? loadSignedDetail : loadJobDetail)(snapshot, companyId, id),
      company: await loadCompany(snapshot, companyId, now),
    }));
    if (!job) throw new HttpError(404, 'not_found', NO_SIGNED_COPY);
    const pdf = await jobCardPdf({
      job,
      asSigned,
      company,
      now,
      readLogo: () => readLogo(context, companyId),
      readFile: async (key) => (await readJobImage(context, companyId, key))?.bytes,
    });
    return sendFile(reply, 'application/pdf', `${job.number}${asSigned ? '-as-signed' : ''}.pdf`, pdf);
  });
}
