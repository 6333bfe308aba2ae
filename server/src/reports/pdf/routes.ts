import type { FastifyInstance } from 'fastify';
import { loadCompany } from '../../accounts/company';
import { readTogether } from '../../db/write';
import type { Context } from '../../http/context';
import { readId } from '../../http/input';
import { sendFile } from '../../http/sendFile';
import { loadJobDetail } from '../../jobs/detail';
import { readJobImage } from '../../media/files';
import { jobCardPdf } from './jobCardPdf';

const OFFICE = { config: { access: 'manager', worksWhenExpired: true, heavy: true } } as const;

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
    const now = context.now();
    const { job, company } = await readTogether(db, async (snapshot) => ({
      job: await loadJobDetail(snapshot, companyId, id),
      company: await loadCompany(snapshot, companyId, now),
    }));
    const pdf = await jobCardPdf({
      job,
      company,
      now,
      readLogo: () => readLogo(context, companyId),
      readFile: async (key) => (await readJobImage(context, companyId, key))?.bytes,
    });
    return sendFile(reply, 'application/pdf', `${job.number}.pdf`, pdf);
  });
}
