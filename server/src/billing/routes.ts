import { purchaseSchema } from '@jobcard/domain';
import type { FastifyInstance } from 'fastify';
import { readBody } from '../http/input';
import { billingFor, loadBilling } from './service';

export async function billingRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;

  app.get('/billing', { config: { access: 'manager' } }, async ({ user }) =>
    loadBilling(context, user.companyId),
  );

  app.post('/billing/purchase', { config: { access: 'admin', worksWhenExpired: true } }, async (request) => {
    const { id, plan } = readBody(request, purchaseSchema);
    await billingFor(context, request.user, id).purchase(plan);
    return loadBilling(context, request.user.companyId);
  });
}
