import { adjustmentSchema, thresholdSchema, transferSchema, uuidText } from '@jobcard/domain';
import type { FastifyInstance } from 'fastify';
import { readTogether, writeCompany } from '../db/write';
import { readBody, readId, readQuery } from '../http/input';
import { pageQuery } from '../http/paging';
import { acknowledgeAlert, listAlerts } from './alerts';
import { adjustStock, changeThreshold, listLevels, transferStock } from './levels';

const levelQuery = pageQuery.shape({ productId: uuidText(), storeId: uuidText() });

export async function stockRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  const manager = { config: { access: 'manager' } } as const;

  app.get('/stock', manager, async (request) =>
    listLevels(context.db, request.user.companyId, readQuery(request, levelQuery)),
  );

  app.post('/stock/adjustments', manager, async (request) => {
    const { user } = request;
    const input = readBody(request, adjustmentSchema);
    return writeCompany(context, user.companyId, (write) => adjustStock(write, user.id, input));
  });

  app.post('/stock/transfers', manager, async (request) => {
    const { user } = request;
    const input = readBody(request, transferSchema);
    return writeCompany(context, user.companyId, (write) => transferStock(write, user.id, input));
  });

  app.put('/stock/threshold', manager, async (request) => {
    const input = readBody(request, thresholdSchema);
    return writeCompany(context, request.user.companyId, (write) => changeThreshold(write, input));
  });

  app.get('/alerts', manager, async (request) => {
    const query = readQuery(request, pageQuery);
    return readTogether(context.db, (db) => listAlerts(db, request.user.companyId, query));
  });

  app.post('/alerts/:id/acknowledge', manager, async (request) => {
    const id = readId(request, 'alert');
    return writeCompany(context, request.user.companyId, (write) => acknowledgeAlert(write, id));
  });
}
