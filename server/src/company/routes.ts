import { companyPatchSchema, type Company, type CompanyPatch } from '@jobcard/domain';
import type { FastifyInstance } from 'fastify';
import { loadCompany } from '../accounts/company';
import { writeCompany, type CompanyWrite } from '../db/write';
import { readBody, readId } from '../http/input';
import { readFileForm } from '../multipart';
import { readLogo, removeLogo, replaceLogo } from './logo';

async function editCompany(write: CompanyWrite, patch: CompanyPatch): Promise<Company> {
  const { db, companyId, changedAt } = write;
  const { hourlyRateCents, ...fields } = patch;
  if (Object.keys(fields).length > 0) {
    await db.updateTable('companies').set(fields).where('id', '=', companyId).execute();
  }
  if (hourlyRateCents !== undefined) {
    await db
      .updateTable('products')
      .set({ unitPriceCents: hourlyRateCents, changedAt })
      .where('companyId', '=', companyId)
      .where('id', '=', db.selectFrom('companies').select('labourProductId').where('id', '=', companyId))
      .execute();
  }
  return loadCompany(db, companyId, write.now);
}

export async function companyRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  const admin = { config: { access: 'admin' } } as const;

  app.get('/company', { config: { access: 'manager' } }, async ({ user }) =>
    loadCompany(context.db, user.companyId, context.now()),
  );

  app.patch('/company', admin, async (request) => {
    const patch = readBody(request, companyPatchSchema);
    return writeCompany(context, request.user.companyId, (write) => editCompany(write, patch));
  });

  app.put('/company/logo', { config: { access: 'admin', heavy: true } }, async (request) => {
    const { bytes } = await readFileForm(request);
    return replaceLogo(context, request.user.companyId, bytes);
  });

  app.delete('/company/logo', admin, async ({ user }) => removeLogo(context, user.companyId));

  // Public, since an image tag sends no token. The file's name cannot be guessed.
  app.get('/logos/:id/:file', { config: { access: 'public' } }, async (request, reply) => {
    const { file } = request.params as { file: string };
    const bytes = await readLogo(context, readId(request, 'logo'), file);
    return reply.type('image/png').header('cache-control', 'public, max-age=31536000, immutable').send(bytes);
  });
}
