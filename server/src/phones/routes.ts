import { uuidText } from '@jobcard/domain';
import type { FastifyInstance } from 'fastify';
import { readId, readQuery } from '../http/input';
import { switchParam } from '../http/listQuery';
import { pageQuery } from '../http/paging';
import { listPhones, signOutPhone } from './phones';

const phoneQuery = pageQuery.shape({ userId: uuidText(), quiet: switchParam() });

export async function phoneRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;

  app.get('/phones', { config: { access: 'manager' } }, async (request) =>
    listPhones(context.db, request.user.companyId, readQuery(request, phoneQuery), context.now()),
  );

  app.delete(
    '/phones/:id',
    { config: { access: 'admin', worksWhenExpired: true } },
    async (request, reply) => {
      await signOutPhone(context.db, request.user.companyId, readId(request, 'phone'));
      return reply.status(204).send();
    },
  );
}
