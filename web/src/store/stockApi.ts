import type {
  AdjustmentInput,
  AlertPage,
  Page,
  Product,
  ProductInput,
  ProductListItem,
  StockAlert,
  StockLevel,
  Store,
  StoreInput,
  ThresholdInput,
  TransferInput,
  TransferReply,
} from '@jobcard/domain';
import { allPages, api, type PageArgs, type WithId } from './api';

export interface ProductFilter extends PageArgs {
  q?: string;
  low?: true;
  inactive?: true;
  storeId?: string;
  stocked?: true;
}

export const {
  useProductsQuery,
  useCreateProductMutation,
  useUpdateProductMutation,
  useAllStoresQuery,
  useCreateStoreMutation,
  useUpdateStoreMutation,
  useAdjustStockMutation,
  useTransferStockMutation,
  useSetThresholdMutation,
  useAlertsQuery,
  useAcknowledgeAlertMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    products: build.query<Page<ProductListItem>, ProductFilter>({
      query: (params) => ({ url: '/products', params }),
      providesTags: ['Product'],
    }),
    createProduct: build.mutation<Product, ProductInput>({
      query: (body) => ({ url: '/products', method: 'POST', body }),
      invalidatesTags: ['Product'],
    }),
    updateProduct: build.mutation<Product, WithId<ProductInput>>({
      query: ({ id, ...body }) => ({ url: `/products/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Product', 'Alert'],
    }),
    allStores: build.query<Store[], void>({
      async queryFn(_none, _api, _options, send) {
        const all = await allPages<Store>('/stores', send);
        // Bakkie 2 comes before Bakkie 10.
        if ('data' in all) all.data.sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
        return all;
      },
      providesTags: ['Store'],
    }),
    createStore: build.mutation<Store, StoreInput>({
      query: (body) => ({ url: '/stores', method: 'POST', body }),
      invalidatesTags: ['Store'],
    }),
    updateStore: build.mutation<Store, WithId<StoreInput>>({
      query: ({ id, ...body }) => ({ url: `/stores/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Store'],
    }),
    adjustStock: build.mutation<StockLevel, AdjustmentInput>({
      query: (body) => ({ url: '/stock/adjustments', method: 'POST', body }),
      invalidatesTags: ['Product', 'Alert'],
    }),
    transferStock: build.mutation<TransferReply, TransferInput>({
      query: (body) => ({ url: '/stock/transfers', method: 'POST', body }),
      invalidatesTags: ['Product', 'Alert'],
    }),
    setThreshold: build.mutation<StockLevel, ThresholdInput>({
      query: (body) => ({ url: '/stock/threshold', method: 'PUT', body }),
      invalidatesTags: ['Product', 'Alert'],
    }),
    alerts: build.query<AlertPage, PageArgs>({
      query: (params) => ({ url: '/alerts', params }),
      providesTags: ['Alert'],
    }),
    acknowledgeAlert: build.mutation<StockAlert, string>({
      query: (id) => ({ url: `/alerts/${id}/acknowledge`, method: 'POST' }),
      invalidatesTags: ['Alert'],
    }),
  }),
});
