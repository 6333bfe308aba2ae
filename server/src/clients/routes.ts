import { accountCodeText, clientPatchSchema, clientSchema } from '@jobcard/domain';
import type { FastifyInstance } from 'fastify';
import { refuseIfExpired } from '../accounts/guard';
import { writeCompany } from '../db/write';
import { readBody, readId, readQuery } from '../http/input';
import { pageQuery } from '../http/paging';
import { createClient, deleteClient, editClient, isOnlyForExports, listClients, loadClient } from './clients';

const clientQuery = pageQuery.shape({ accountCode: accountCodeText });

export async function clientRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  const manager = { config: { access: 'manager' } } as const;

  app.get('/clients', manager, async (request) =>
    listClients(context.db, request.user.companyId, readQuery(request, clientQuery)),
  );

  app.get('/clients/:id', manager, async (request) =>
    loadClient(context.db, request.user.companyId, readId(request, 'client')),
  );

  app.post('/clients', manager, async (request) => {
    const input = readBody(request, clientSchema);
    return writeCompany(context, request.user.companyId, (write) => createClient(write, input));
  });

  app.patch('/clients/:id', { config: { access: 'manager', worksWhenExpired: true } }, async (request) => {
    const id = readId(request, 'client');
    const patch = readBody(request, clientPatchSchema);
    if (!isOnlyForExports(patch)) await refuseIfExpired(request);
    return writeCompany(context, request.user.companyId, (write) => editClient(write, id, patch));
  });

  app.delete('/clients/:id', manager, async (request, reply) => {
    const id = readId(request, 'client');
    await writeCompany(context, request.user.companyId, (write) => deleteClient(write, id));
    return reply.status(204).send();
  });
}
