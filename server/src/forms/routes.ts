import { templateSchema, templateVersionSchema } from '@jobcard/domain';
import type { FastifyInstance } from 'fastify';
import { boolean, object } from 'yup';
import { writeCompany } from '../db/write';
import { readBody, readId, readQuery } from '../http/input';
import { switchParam } from '../http/listQuery';
import { pageQuery } from '../http/paging';
import { addVersion, archiveTemplate, createTemplate, listTemplates, loadTemplate } from './templates';

const templateQuery = pageQuery.shape({ archived: switchParam() });
const archiveSchema = object({ archived: boolean().strict().required('archived must be true or false.') });

export async function formRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  const manager = { config: { access: 'manager' } } as const;

  app.get('/templates', manager, async (request) => {
    const { archived, ...page } = readQuery(request, templateQuery);
    return listTemplates(context.db, request.user.companyId, { ...page, withArchived: archived === 'true' });
  });

  app.get('/templates/:id', manager, async (request) =>
    loadTemplate(context.db, request.user.companyId, readId(request, 'form')),
  );

  app.post('/templates', manager, async (request) => {
    const input = readBody(request, templateSchema);
    return writeCompany(context, request.user.companyId, (write) => createTemplate(write, input));
  });

  app.put('/templates/:id', manager, async (request) => {
    const id = readId(request, 'form');
    const input = readBody(request, templateVersionSchema);
    return writeCompany(context, request.user.companyId, (write) => addVersion(write, id, input));
  });

  app.patch('/templates/:id', manager, async (request) => {
    const id = readId(request, 'form');
    const { archived } = readBody(request, archiveSchema);
    return writeCompany(context, request.user.companyId, (write) => archiveTemplate(write, id, archived));
  });
}
