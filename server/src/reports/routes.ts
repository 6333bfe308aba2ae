import { EXPORT_FORMATS, exportRangeSchema, exportSchema, PACKAGE_SETTINGS_SCHEMAS } from '@jobcard/domain';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import { errors } from '../http/errors';
import { readBody, readId, readQuery } from '../http/input';
import { pageQuery, readAfter } from '../http/paging';
import { sendFile } from '../http/sendFile';
import { createExport } from './createExport';
import { previewExport } from './preview';
import { listExports, readExportFile } from './saved';
import { loadSettings, saveSettings } from './settings';

const OFFICE = { config: { access: 'manager', worksWhenExpired: true } } as const;
const HEAVY = { config: { ...OFFICE.config, heavy: true } } as const;

export async function reportRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;

  app.get('/exports/preview', HEAVY, async (request) =>
    previewExport(context, request.user.companyId, readQuery(request, exportRangeSchema)),
  );

  app.post('/exports', HEAVY, async (request) =>
    createExport(context, request.user, readBody(request, exportSchema)),
  );

  app.get('/exports', OFFICE, async (request) => {
    const { after, limit } = readQuery(request, pageQuery);
    return listExports(context.db, request.user.companyId, limit, readAfter(after, [0])?.[0]);
  });

  // A file goes out as it is stored, and is unzipped only for a caller that does not take gzip.
  const stillZipped: RouteShorthandOptions = {
    ...OFFICE,
    compress: { encodings: ['gzip'], inflateIfDeflated: true, threshold: 0 },
  };
  app.get<{ Params: { name: string } }>('/exports/:id/files/:name', stillZipped, async (request, reply) => {
    const { name } = request.params;
    const bytes = await readExportFile(context.db, request.user.companyId, readId(request, 'file'), name);
    return sendFile(reply, 'text/csv; charset=utf-8', name, bytes);
  });

  app.get('/exports/settings', OFFICE, async (request) => loadSettings(context.db, request.user.companyId));

  app.put<{ Params: { format: string } }>('/exports/settings/:format', OFFICE, async (request) => {
    const format = EXPORT_FORMATS.find((known) => known === request.params.format);
    if (!format) throw errors.notFound('format');
    return saveSettings(
      context.db,
      request.user.companyId,
      format,
      readBody(request, PACKAGE_SETTINGS_SCHEMAS[format]),
    );
  });
}
