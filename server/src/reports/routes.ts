import { EXPORT_FORMATS, exportRangeSchema, exportSchema, PACKAGE_SETTINGS_SCHEMAS } from '@jobcard/domain';
import type { FastifyInstance, FastifyReply, RouteShorthandOptions } from 'fastify';
import { loadCompany } from '../accounts/company';
import { readTogether } from '../db/write';
import type { Context } from '../http/context';
import { errors } from '../http/errors';
import { readBody, readId, readQuery } from '../http/input';
import { pageQuery, readAfter } from '../http/paging';
import { loadJobDetail } from '../jobs/detail';
import { readJobImage } from '../media/files';
import { createExport } from './createExport';
import { jobCardPdf } from './pdf/jobCardPdf';
import { previewExport } from './preview';
import { listExports, readExportFile } from './saved';
import { loadSettings, saveSettings } from './settings';

const OFFICE = { config: { access: 'manager', worksWhenExpired: true } } as const;

/** The server makes every `name`, so it needs no escaping. */
const sendFile = (reply: FastifyReply, type: string, name: string, bytes: Buffer): FastifyReply =>
  reply.type(type).header('content-disposition', `attachment; filename="${name}"`).send(bytes);

async function readLogo({ db, media }: Context, companyId: string): Promise<Buffer | undefined> {
  const { logoKey } = await db
    .selectFrom('companies')
    .select('logoKey')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  return logoKey === null ? undefined : media.get(logoKey);
}

export async function reportRoutes(app: FastifyInstance): Promise<void> {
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

  app.get('/exports/preview', OFFICE, async (request) =>
    previewExport(context, request.user.companyId, readQuery(request, exportRangeSchema)),
  );

  app.post('/exports', OFFICE, async (request) =>
    createExport(context, request.user, readBody(request, exportSchema)),
  );

  app.get('/exports', OFFICE, async (request) => {
    const { after, limit } = readQuery(request, pageQuery);
    return listExports(db, request.user.companyId, limit, readAfter(after, [0])?.[0]);
  });

  // A file goes out as it is stored, and is unzipped only for a caller that does not take gzip.
  const stillZipped: RouteShorthandOptions = {
    ...OFFICE,
    compress: { encodings: ['gzip'], inflateIfDeflated: true, threshold: 0 },
  };
  app.get<{ Params: { name: string } }>('/exports/:id/files/:name', stillZipped, async (request, reply) => {
    const { name } = request.params;
    const bytes = await readExportFile(db, request.user.companyId, readId(request, 'file'), name);
    return sendFile(reply, 'text/csv; charset=utf-8', name, bytes);
  });

  app.get('/exports/settings', OFFICE, async (request) => loadSettings(db, request.user.companyId));

  app.put<{ Params: { format: string } }>('/exports/settings/:format', OFFICE, async (request) => {
    const format = EXPORT_FORMATS.find((known) => known === request.params.format);
    if (!format) throw errors.notFound('format');
    return saveSettings(
      db,
      request.user.companyId,
      format,
      readBody(request, PACKAGE_SETTINGS_SCHEMAS[format]),
    );
  });
}
