import { productPatchSchema, productSchema, storeSchema, uuidText } from '@jobcard/domain';
import type { FastifyInstance } from 'fastify';
import { writeCompany } from '../db/write';
import { readBody, readId, readQuery } from '../http/input';
import { switchParam } from '../http/listQuery';
import { pageQuery } from '../http/paging';
import { createProduct, editProduct, listProducts } from './products';
import { createStore, listStores, renameStore } from './stores';

const productQuery = pageQuery.shape({
  low: switchParam(),
  inactive: switchParam(),
  stocked: switchParam(),
  storeId: uuidText(),
});

export async function catalogueRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  const manager = { config: { access: 'manager' } } as const;

  app.get('/products', manager, async (request) => {
    const { low, inactive, stocked, ...page } = readQuery(request, productQuery);
    const filters = {
      lowOnly: low === 'true',
      withInactive: inactive === 'true',
      stockedOnly: stocked === 'true',
    };
    return listProducts(context.db, request.user.companyId, { ...page, ...filters });
  });

  app.post('/products', manager, async (request) => {
    const input = readBody(request, productSchema);
    return writeCompany(context, request.user.companyId, (write) => createProduct(write, input));
  });

  app.patch('/products/:id', manager, async (request) => {
    const id = readId(request, 'product');
    const patch = readBody(request, productPatchSchema);
    return writeCompany(context, request.user.companyId, (write) => editProduct(write, id, patch));
  });

  app.get('/stores', manager, async (request) =>
    listStores(context.db, request.user.companyId, readQuery(request, pageQuery)),
  );

  app.post('/stores', manager, async (request) => {
    const input = readBody(request, storeSchema);
    return writeCompany(context, request.user.companyId, (write) => createStore(write, input));
  });

  app.patch('/stores/:id', manager, async (request) => {
    const id = readId(request, 'store');
    const { name } = readBody(request, storeSchema);
    return writeCompany(context, request.user.companyId, (write) => renameStore(write, id, name));
  });
}
